import {
  formatQuantity,
  formatRate,
  formatReading,
  formatRupees,
  groupBy,
  KG_PER_LITRE,
  kgOfSolids,
  MILK_TYPES,
  SHIFTS,
  sum,
  totalsOf,
  type BillLayout,
  type BillLine,
  type Milkman,
} from '@dohani/domain';
import type { TFunction } from 'i18next';
import { averageText, dayText } from '@/i18n/wording';
import type { Paper, PaperTable } from '../printing/paper';

/** A layout adds only these. The totals under them are the same for all seven. */
type Layout = (
  t: TFunction,
  lines: BillLine[],
  milkman: Milkman,
) => Partial<Pick<Paper, 'title' | 'facts' | 'tables' | 'notes' | 'signatures'>>;

const byDay = (lines: BillLine[]) => [...groupBy(lines, (line) => line.date)];
const amountOf = (lines: BillLine[]) => formatRupees(sum(lines.map((line) => line.amount)));
const milkHeadings = (t: TFunction) => [t('milk.litres'), t('milk.fat'), t('milk.snf')];

/** Litres, then FAT and SNF weighted by litres. */
function milkCells(lines: BillLine[]): string[] {
  const { litres, averageFat, averageSnf } = totalsOf(lines);
  return [formatQuantity(litres), averageText(averageFat), averageText(averageSnf)];
}

function entryTable(t: TFunction, lines: BillLine[]): PaperTable {
  return {
    headings: [
      t('common.date'),
      t('milk.shiftLabel'),
      t('milk.typeLabel'),
      ...milkHeadings(t),
      t('milk.rate'),
      t('common.amount'),
    ],
    rows: lines.map((line) => [
      dayText(t, line.date),
      t(`milk.shift.${line.shift}`),
      t(`milk.type.${line.milkType}`),
      ...milkCells([line]),
      formatRate(line.rate),
      amountOf([line]),
    ]),
    totals: [t('common.total'), '', '', ...milkCells(lines), '', amountOf(lines)],
  };
}

const itemised: Layout = (t, lines) => ({ tables: [entryTable(t, lines)] });

const morningAndEvening: Layout = (t, lines) => {
  const cells = (some: BillLine[]) => [
    ...SHIFTS.map((shift) => some.filter((line) => line.shift === shift)).flatMap((inShift) => [
      ...milkCells(inShift),
      amountOf(inShift),
    ]),
    amountOf(some),
  ];
  const headings = SHIFTS.flatMap((shift) =>
    [...milkHeadings(t), t('common.amount')].map(
      (heading) => `${t(`milk.shift.${shift}`)}\n${heading}`,
    ),
  );
  return {
    tables: [
      {
        headings: [t('common.date'), ...headings, t('common.total')],
        rows: byDay(lines).map(([date, ofDay]) => [dayText(t, date), ...cells(ofDay)]),
        totals: [t('common.total'), ...cells(lines)],
      },
    ],
  };
};

const byMilkType: Layout = (t, lines) => ({
  tables: MILK_TYPES.flatMap((type) => {
    const ofType = lines.filter((line) => line.milkType === type);
    return ofType.length > 0 ? [{ caption: t(`milk.type.${type}`), ...entryTable(t, ofType) }] : [];
  }),
});

const quality: Layout = (t, lines) => {
  const kilos = (some: BillLine[]) =>
    (['fat', 'snf'] as const).map((solid) =>
      sum(some.map((line) => kgOfSolids(line.qtyL, line[solid]))).toFixed(3),
    );
  return {
    tables: [
      {
        headings: [
          t('common.date'),
          t('milk.shiftLabel'),
          ...milkHeadings(t),
          t('milk.clr'),
          t('bills.paper.kgFat'),
          t('bills.paper.kgSnf'),
          t('milk.rate'),
          t('common.amount'),
        ],
        rows: lines.map((line) => [
          dayText(t, line.date),
          t(`milk.shift.${line.shift}`),
          ...milkCells([line]),
          formatReading(line.clr),
          ...kilos([line]),
          formatRate(line.rate),
          amountOf([line]),
        ]),
        totals: [
          t('common.total'),
          '',
          ...milkCells(lines),
          '',
          ...kilos(lines),
          '',
          amountOf(lines),
        ],
      },
    ],
    notes: [t('bills.paper.density', { kg: KG_PER_LITRE })],
  };
};

const passbook: Layout = (t, lines) => ({
  tables: [
    {
      headings: [
        t('common.date'),
        ...milkHeadings(t),
        t('common.amount'),
        t('bills.paper.running'),
      ],
      rows: byDay(lines).map(([date, ofDay]) => [
        dayText(t, date),
        ...milkCells(ofDay),
        amountOf(ofDay),
        amountOf(lines.filter((line) => line.date <= date)),
      ]),
    },
  ],
});

const voucher: Layout = (t) => ({
  title: t('bills.layouts.layout6'),
  signatures: [t('bills.paper.milkmanSigns'), t('bills.paper.dairySigns')],
});

const bankAdvice: Layout = (t, _, { bankAccount, ifsc }) => ({
  title: t('bills.layouts.layout7'),
  facts: [
    {
      label: t('common.bankAccount'),
      value: bankAccount?.slice(-4).padStart(bankAccount.length, 'X') ?? t('bills.paper.notGiven'),
    },
    { label: t('common.ifsc'), value: ifsc ?? t('bills.paper.notGiven') },
  ],
});

export const LAYOUTS: Record<BillLayout, Layout> = {
  1: itemised,
  2: morningAndEvening,
  3: byMilkType,
  4: quality,
  5: passbook,
  6: voucher,
  7: bankAdvice,
};
