import {
  asSpreadsheetText,
  formatRate,
  formatReading,
  toCsv,
  type Collection,
  type Milkman,
} from '@dohani/domain';
import type { TFunction } from 'i18next';

export function registerCsv(t: TFunction, entries: Collection[], milkmen: Milkman[]): string {
  const milkmanById = new Map(milkmen.map((milkman) => [milkman.id, milkman]));
  const shifts = t('milk.shift', { returnObjects: true });
  const types = t('milk.type', { returnObjects: true });
  const yes = t('register.yes');

  const columns: [heading: string, cell: (entry: Collection) => string | number][] = [
    // Year first is the one form that Excel reads as the same day in every country.
    [t('common.date'), (entry) => entry.date],
    [t('milk.shiftLabel'), (entry) => shifts[entry.shift]],
    [t('milk.code'), (entry) => milkmanById.get(entry.milkmanId)?.code ?? ''],
    [t('milk.milkman'), (entry) => asSpreadsheetText(milkmanById.get(entry.milkmanId)?.name ?? '')],
    [t('milk.typeLabel'), (entry) => types[entry.milkType]],
    [t('milk.litres'), (entry) => entry.qtyL],
    [t('milk.fat'), (entry) => formatReading(entry.fat)],
    [t('milk.snf'), (entry) => formatReading(entry.snf)],
    [t('milk.clr'), (entry) => formatReading(entry.clr)],
    [t('milk.rate'), (entry) => formatRate(entry.rate)],
    [t('common.amount'), (entry) => formatRate(entry.amount)],
    [t('register.only.rateOverridden'), (entry) => (entry.rateOverridden ? yes : '')],
    [t('register.only.corrected'), (entry) => (entry.corrected ? yes : '')],
    [t('register.finalBill'), (entry) => entry.finalBillNumber ?? ''],
  ];
  return toCsv([
    columns.map(([heading]) => heading),
    ...entries.map((entry) => columns.map(([, cell]) => cell(entry))),
  ]);
}
