import { cycleBefore, formatRupees, monthOf, type Milkman } from '@dohani/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { useAskPeriod } from '@/components/fields/PeriodChip';
import { Figures } from '@/components/layout/Facts';
import { Row } from '@/components/layout/Row';
import { Toolbar } from '@/components/layout/Toolbar';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { fullDayText } from '@/i18n/wording';
import { useIsOffline, useToday } from '@/store/hooks';
import { useDocuments } from '../printing/use-documents';
import { useLazyLedgerQuery, useLedgerQuery } from './queries';
import { movementText, statementPaper } from './statement-paper';

const TOTALS = ['billed', 'paid', 'balance'] as const;

/** `children` scroll along above the ledger's lines. */
export function MilkmanLedger({ milkman, children }: { milkman: Milkman; children: ReactNode }) {
  const { t } = useTranslation();
  const go = useGo();
  const query = useLedgerQuery({ id: milkman.id });
  const ledger = query.currentData;
  const header = (
    <Toolbar>
      {ledger && (
        <Figures
          facts={TOTALS.map((name) => ({
            label: t(`ledger.${name}`),
            value: formatRupees(ledger[name]),
            isMain: name === 'balance',
          }))}
        />
      )}
      {children}
    </Toolbar>
  );
  return (
    <>
      {!ledger && header}
      <List
        query={{ ...query, currentData: ledger && [...ledger.lines].reverse() }}
        header={header}
        empty={{ icon: 'book-outline', title: t('ledger.empty') }}
        row={(line) => (
          <ListRow
            title={movementText(t, line)}
            subtitle={fullDayText(t, line.date)}
            figure={formatRupees(line.kind === 'bill' ? line.amount : -line.amount)}
            note={t('payments.balanceIs', { amount: formatRupees(line.balance) })}
            onPress={line.kind === 'bill' ? () => go.navigate('Bill', { id: line.id }) : undefined}
          />
        )}
      />
    </>
  );
}

export function LedgerButtons({ milkman }: { milkman: Milkman }) {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  const askPeriod = useAskPeriod();
  const documents = useDocuments();
  const isOffline = useIsOffline();
  const lastDate = useLedgerQuery({ id: milkman.id }).data?.lines.at(-1)?.date ?? today;
  const [loadLedger] = useLazyLedgerQuery();

  async function shareStatement() {
    // A bill is dated by its period's last day, which may still lie ahead.
    const period = await askPeriod({
      from: monthOf(cycleBefore(today).from).from,
      to: lastDate > today ? lastDate : today,
    });
    if (!period) return;
    const ledger = await loadLedger({ id: milkman.id, ...period }).unwrap();
    await documents.sharePdf(`${t('ledger.statement')} ${milkman.name}`, [
      statementPaper(t, milkman, period, ledger),
    ]);
  }

  return (
    <Row>
      <Button
        inRow
        look="outline"
        icon="document-text-outline"
        label={t('ledger.statement')}
        disabled={isOffline}
        onPress={shareStatement}
      />
      <Button
        inRow
        label={t('payments.pay')}
        disabled={isOffline}
        onPress={() => go.navigate('PaymentForm', { partyType: 'milkman', partyId: milkman.id })}
      />
    </Row>
  );
}
