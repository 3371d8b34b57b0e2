import type { Collection } from '../collections/collection.js';
import { shiftKey } from '../calendar/shifts.js';
import { chartInForce } from './chart-in-force.js';
import type { RateChart } from './chart.js';
import { lookUpRate } from './rate-lookup.js';

export interface MilkmanReRating {
  milkmanId: string;
  entries: number;
  oldAmount: number;
  newAmount: number;
}

/** Entries whose rate differs from the chart now in force for their shift. */
export interface ReRatingPreview {
  /** How many would change. The other counts are of entries that are left alone. */
  entries: number;
  milkmen: MilkmanReRating[];
  typedRates: number;
  inFinalBills: number;
  withoutRate: number;
}

/** Prices many entries by the charts in force. Their shifts and readings repeat, so it remembers. */
export function chartPricer(charts: readonly RateChart[]) {
  const chartByShift = new Map<string, RateChart | null>();
  const rateByReadings = new Map<string, number | null>();
  return (entry: Collection) => {
    const chart = remembered(chartByShift, `${shiftKey(entry)} ${entry.milkType}`, () =>
      chartInForce(charts, entry.milkType, entry),
    );
    const readings = `${chart?.id} ${entry.fat} ${entry.snf} ${entry.clr}`;
    return {
      chart,
      rate: remembered(rateByReadings, readings, () => lookUpRate(chart, entry).rate),
    };
  };
}

function remembered<Value>(
  known: Map<string, Value | null>,
  key: string,
  find: () => Value | null,
) {
  if (!known.has(key)) known.set(key, find());
  return known.get(key) ?? null;
}
