import {
  chartStart,
  formatRange,
  formatReading,
  rangeOf,
  type CellPlace,
  type ChartMode,
  type ChartSummary,
  type MilkType,
  type NoRateReason,
  type RateGrid,
  type Readings,
} from '@dohani/domain';
import type { TFunction } from 'i18next';
import { dayText, dotted } from '@/i18n/wording';

/** The reading that a chart prices by, beside FAT. */
export const secondReading = (mode: ChartMode | undefined) => (mode === 'fat_clr' ? 'clr' : 'snf');

/** FAT 4.0, SNF 8.5 */
export const cellText = (t: TFunction, { fat, col }: CellPlace, mode: ChartMode | undefined) =>
  `${t('milk.fat')} ${formatReading(fat)}, ${t(`milk.${secondReading(mode)}`)} ${formatReading(col)}`;

/** FAT 3.0–6.0 · SNF 7.5–9.5 */
export function rangesText(
  t: TFunction,
  { fatSteps, colSteps }: RateGrid,
  mode: ChartMode,
): string {
  return dotted(
    `${t('milk.fat')} ${formatRange(rangeOf(fatSteps))}`,
    `${t(`milk.${secondReading(mode)}`)} ${formatRange(rangeOf(colSteps))}`,
  );
}

/** Cow · FAT/SNF · from 1 Jan Morning */
export function chartText(t: TFunction, chart: ChartSummary): string {
  const start = chart.isDefault && chartStart(chart);
  const from =
    start &&
    t('charts.from', {
      shift: `${dayText(t, start.date)} ${t(`milk.shift.${start.shift}`).toLowerCase()}`,
    });
  return dotted(t(`milk.type.${chart.milkType}`), t(`charts.modes.${chart.mode}`), from);
}

interface Attempt {
  chart: ChartSummary | null;
  milkType: MilkType;
  readings: Readings;
}

export function noRateText(
  t: TFunction,
  reason: NoRateReason,
  { chart, milkType, readings }: Attempt,
): string {
  const cell = cellText(
    t,
    { fat: readings.fat, col: readings[secondReading(chart?.mode)] },
    chart?.mode,
  );
  return t(`charts.whyNoRate.${reason}`, {
    chart: chart?.name,
    cell,
    type: t(`milk.type.${milkType}`).toLowerCase(),
  });
}
