import {
  dayOf,
  formatQuantity,
  formatReading,
  type Collection,
  type DatedShift,
  type Day,
  type Period,
  type Problem,
} from '@dohani/domain';
import type { TFunction } from 'i18next';
import moment from 'moment';

export const problemText = (t: TFunction, { code, details }: Problem) =>
  t(`problems.${code}`, { replace: details });

// Month names are ours, because moment's Hindi locale turns every digit into Devanagari.
const monthName = (t: TFunction, day: Day) => t('common.months').split(' ')[moment(day).month()];

/** 7 Jan */
export const dayText = (t: TFunction, day: Day) => `${moment(day).date()} ${monthName(t, day)}`;

/** 7 Jan 2027 */
export const fullDayText = (t: TFunction, day: Day) => `${dayText(t, day)} ${moment(day).year()}`;

/** 1–10 Jan 2027 */
export function periodText(t: TFunction, { from, to }: Period): string {
  if (from === to) return fullDayText(t, to);
  if (moment(from).isSame(to, 'month')) return `${moment(from).date()}–${fullDayText(t, to)}`;
  const start = moment(from).isSame(to, 'year') ? dayText(t, from) : fullDayText(t, from);
  return `${start} – ${fullDayText(t, to)}`;
}

/** 7 Jan · Morning */
export const shiftText = (t: TFunction, { date, shift }: DatedShift) =>
  dotted(dayText(t, date), t(`milk.shift.${shift}`));

/** 7 Jan 2027, 18:05 */
export const timeText = (t: TFunction, instant: string) =>
  `${fullDayText(t, dayOf(new Date(instant)))}, ${moment(instant).format('HH:mm')}`;

export const litresText = (t: TFunction, litres: number) =>
  t('milk.inLitres', { litres: formatQuantity(litres) });

/** 9.5 L · 4.1 · 8.5 */
export const readingsText = (
  t: TFunction,
  { qtyL, fat, snf }: Pick<Collection, 'qtyL' | 'fat' | 'snf'>,
) => dotted(litresText(t, qtyL), formatReading(fat), formatReading(snf));

/** Joins the parts that are there. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export const averageText = (average: number | null) =>
  average === null ? '—' : formatReading(average);

/** 12 Ramesh Yadav */
export const milkmanText = ({ code, name }: { code?: number | null; name: string }) =>
  code ? `${code} ${name}` : name;
