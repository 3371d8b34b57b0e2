import { shiftKey, type DatedShift } from '../calendar/shifts.js';
import type { MilkType } from '../milk/readings.js';
import type { ChartMilkType, ChartSummary } from './chart.js';

type Scheduled = Pick<ChartSummary, 'milkType' | 'isDefault' | 'startDate' | 'startShift'>;

/** Null for a chart that has always applied. */
export function chartStart({
  startDate,
  startShift,
}: Omit<Scheduled, 'milkType'>): DatedShift | null {
  return startDate && startShift ? { date: startDate, shift: startShift } : null;
}

function startKey(chart: Scheduled): string {
  const start = chartStart(chart);
  return start ? shiftKey(start) : '';
}

/** The default chart that prices a milk type in a shift. "Any" serves only a type that has none. */
export function chartInForce<Chart extends Scheduled>(
  charts: readonly Chart[],
  milkType: MilkType,
  when: DatedShift,
): Chart | null {
  const latestFirst = charts
    .filter((chart) => chart.isDefault && startKey(chart) <= shiftKey(when))
    .sort((a, b) => (startKey(a) < startKey(b) ? 1 : -1));
  return (
    latestFirst.find((chart) => chart.milkType === milkType) ??
    latestFirst.find((chart) => chart.milkType === 'any') ??
    null
  );
}

/** A new chart applies from this shift, except a type's first, which has no start. */
export function suggestedStart(
  charts: readonly Scheduled[],
  milkType: ChartMilkType,
  now: DatedShift,
): DatedShift | null {
  return charts.some((chart) => chart.isDefault && chart.milkType === milkType) ? now : null;
}
