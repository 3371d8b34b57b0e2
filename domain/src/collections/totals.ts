import Big from 'big.js';
import { roundTo, sum } from '../numbers/decimal.js';
import type { Collection } from './collection.js';

/** Exact sums over some entries. A database can add these up without loading the entries. */
export interface MilkSums {
  entries: number;
  litres: number;
  /** The sum of litres × FAT. */
  fatLitres: number;
  /** The sum of litres × SNF. */
  snfLitres: number;
  amount: number;
}

export interface MilkTotals {
  entries: number;
  litres: number;
  /** Weighted by litres, and null when there is no milk. */
  averageFat: number | null;
  averageSnf: number | null;
  amount: number;
}

export function totalsFromSums(sums: MilkSums): MilkTotals {
  const { entries, litres, amount } = sums;
  const average = (weighted: number) => (litres ? roundTo(Big(weighted).div(litres), 1) : null);
  return {
    entries,
    litres,
    averageFat: average(sums.fatLitres),
    averageSnf: average(sums.snfLitres),
    amount,
  };
}

type MeasuredMilk = Pick<Collection, 'qtyL' | 'fat' | 'snf' | 'amount'>;

export function totalsOf(entries: readonly MeasuredMilk[]): MilkTotals {
  const weighted = (reading: 'fat' | 'snf') =>
    sum(entries.map((entry) => Big(entry.qtyL).times(entry[reading]).toNumber()));
  return totalsFromSums({
    entries: entries.length,
    litres: sum(entries.map((entry) => entry.qtyL)),
    fatLitres: weighted('fat'),
    snfLitres: weighted('snf'),
    amount: sum(entries.map((entry) => entry.amount)),
  });
}
