import {
  formatQuantity,
  formatRate,
  formatReading,
  formatRupees,
  type BillDetail,
  type Milkman,
} from '@dohani/domain';
import type { TFunction } from 'i18next';
import moment from 'moment';
import { litresText, milkmanText, periodText } from '@/i18n/wording';
import type { Paper, PaperFact } from '../printing/paper';
import { LAYOUTS } from './bill-layouts';

/** The totals that the screen, every layout and the thermal slip all show. */
export function billSums(t: TFunction, bill: BillDetail): PaperFact[] {
  return [
    { label: t('collect.allMilk'), value: litresText(t, bill.totalQty) },
    { label: t('bills.gross'), value: formatRupees(bill.gross) },
    { label: t('bills.headLoad'), value: formatRupees(-bill.headLoad) },
    { label: t('bills.otherCharges'), value: formatRupees(-bill.otherCharges) },
    { label: t('bills.net'), value: formatRupees(bill.net), isMain: true },
    { label: t('bills.ledgerBalance'), value: formatRupees(bill.balance) },
  ];
}

export const balanceNote = (t: TFunction, { status }: BillDetail) =>
  t(status === 'final' ? 'bills.balanceIncludes' : 'bills.balanceExcludes');

function plainBill(t: TFunction, bill: BillDetail, milkman: Milkman): Paper {
  return {
    title: t('bills.paper.title'),
    mark: bill.status === 'final' ? undefined : t(`bills.statuses.${bill.status}`),
    facts: [
      { label: t('milk.milkman'), value: milkmanText(milkman) },
      { label: t('bills.number'), value: bill.number },
      { label: t('common.period.title'), value: periodText(t, bill) },
    ],
    tables: [],
    sums: billSums(t, bill),
  };
}

export function billPage(t: TFunction, bill: BillDetail, milkman: Milkman): Paper {
  const plain = plainBill(t, bill, milkman);
  const { facts = [], notes = [], ...layout } = LAYOUTS[bill.layout](t, bill.lines, milkman);
  return {
    ...plain,
    ...layout,
    facts: [...plain.facts, ...facts],
    notes: [balanceNote(t, bill), ...notes],
  };
}

/** Narrow enough for 58 mm paper, whatever the bill's layout. */
export function billSlip(t: TFunction, bill: BillDetail, milkman: Milkman): Paper {
  const headings = [
    t('common.date'),
    t('milk.litres'),
    t('milk.fat'),
    t('milk.snf'),
    t('milk.rate'),
    t('common.amount'),
  ];
  const rows = bill.lines.map((line) => [
    `${moment(line.date).format('D/M')} ${t(`bills.paper.shortShift.${line.shift}`)}`,
    formatQuantity(line.qtyL),
    formatReading(line.fat),
    formatReading(line.snf),
    formatRate(line.rate),
    formatRate(line.amount),
  ]);
  return { ...plainBill(t, bill, milkman), tables: [{ headings, rows }] };
}
