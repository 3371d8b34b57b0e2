import Big from 'big.js';
import { roundTo, type Range } from '../numbers/decimal.js';
import { decimalField } from '../validation/fields.js';

export const MILK_TYPES = ['cow', 'buffalo', 'mixed'] as const;
export type MilkType = (typeof MILK_TYPES)[number];

export function nextMilkType(milkType: MilkType): MilkType {
  return MILK_TYPES[MILK_TYPES.indexOf(milkType) + 1] ?? MILK_TYPES[0];
}

export interface Readings {
  fat: number;
  snf: number;
  clr: number;
}

export const LITRES_RANGE: Range = { min: 0.01, max: 9999 };
export const FAT_RANGE: Range = { min: 2, max: 13 };
export const SNF_RANGE: Range = { min: 6, max: 11 };
/** Holds every CLR that the allowed FAT, SNF and CLR constants can give. */
export const CLR_RANGE: Range = { min: 0, max: 45 };
export const RATE_RANGE: Range = { min: 0.01, max: 999.99 };
/** A rate outside this is allowed, but is more likely a slip than a price per litre. */
export const USUAL_RATE_RANGE: Range = { min: 15, max: 150 };

export const litresField = () => decimalField(2, LITRES_RANGE, 'litres_out_of_range');
export const fatField = () => decimalField(1, FAT_RANGE, 'fat_out_of_range');
export const snfField = () => decimalField(1, SNF_RANGE, 'snf_out_of_range');
export const clrField = () => decimalField(1, CLR_RANGE, 'clr_out_of_range');
export const rateField = () => decimalField(2, RATE_RANGE, 'rate_out_of_range');

export const KG_PER_LITRE = 1.03;

/** The weight of the fat or SNF in some milk, to the gram. */
export function kgOfSolids(litres: number, percent: number): number {
  return roundTo(Big(litres).times(KG_PER_LITRE).times(percent).div(100), 3);
}
