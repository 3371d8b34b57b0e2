import {
  formatRupees,
  type Ledger,
  type LedgerMovement,
  type Milkman,
  type Period,
} from '@dohani/domain';
import type { TFunction } from 'i18next';
import { dotted, fullDayText, milkmanText, periodText } from '@/i18n/wording';
import type { Paper } from '../printing/paper';

export const movementText = (t: TFunction, line: LedgerMovement) =>
  line.kind === 'bill'
    ? `${t('bills.bill')} ${line.number}`
    : dotted(t('payments.payment'), t(`payments.modes.${line.mode}`), line.note);

export function statementPaper(
  t: TFunction,
  milkman: Milkman,
  period: Period,
  ledger: Ledger,
): Paper {
  return {
    title: t('ledger.statement'),
    facts: [
      { label: t('milk.milkman'), value: milkmanText(milkman) },
      { label: t('common.period.title'), value: periodText(t, period) },
    ],
    tables: [
      {
        headings: [
          t('ledger.particulars'),
          t('common.date'),
          t('ledger.billed'),
          t('ledger.paid'),
          t('ledger.balance'),
        ],
        rows: [
          [t('ledger.opening'), fullDayText(t, period.from), '', '', formatRupees(ledger.opening)],
          ...ledger.lines.map((line) => {
            const amount = formatRupees(line.amount);
            return [
              movementText(t, line),
              fullDayText(t, line.date),
              ...(line.kind === 'bill' ? [amount, ''] : ['', amount]),
              formatRupees(line.balance),
            ];
          }),
        ],
      },
    ],
    sums: [{ label: t('ledger.closing'), value: formatRupees(ledger.closing), isMain: true }],
  };
}
