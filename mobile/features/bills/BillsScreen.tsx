import {
  BILL_STATUSES,
  cycleBefore,
  cycleOf,
  formatRupees,
  type BillStatus,
  type Day,
  type Period,
} from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { FilterChip } from '@/components/fields/FilterChip';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { itemsIn, List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { useRefetchOnReturn } from '@/components/navigation/use-refetch-on-return';
import { periodText } from '@/i18n/wording';
import { useIsOffline, useToday } from '@/store/hooks';
import { useMilkmanLabel } from '../milkmen/queries';
import { BillStatusBadge } from './BillStatusBadge';
import { useBillDetailsMutation, useBillsInfiniteQuery } from './queries';
import { useBillActions } from './use-bill-actions';

function cyclesBackFrom(cycle: Period, count: number): Period[] {
  return count === 0 ? [] : [cycle, ...cyclesBackFrom(cycleBefore(cycle.from), count - 1)];
}

const CYCLES_A_YEAR = 36;

export function BillsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const isOffline = useIsOffline();
  const milkmanLabel = useMilkmanLabel();
  const actions = useBillActions();
  const [status, setStatus] = useState<BillStatus | null>(null);
  const [cycleStart, setCycleStart] = useState<Day | null>(null);
  const query = useBillsInfiniteQuery({
    status: status ?? undefined,
    ...(cycleStart && cycleOf(cycleStart)),
  });
  useRefetchOnReturn(query);
  const [loadDetails] = useBillDetailsMutation();
  const bills = itemsIn(query.currentData);
  const drafts = bills.filter((bill) => bill.status === 'draft');
  const cycles = cyclesBackFrom(cycleOf(useToday()), CYCLES_A_YEAR);

  async function shareAll() {
    const { items } = await loadDetails(bills.map((bill) => bill.id)).unwrap();
    await actions.sharePdf(t('tabs.Bills'), items);
  }

  return (
    <Screen
      isTab
      title={t('tabs.Bills')}
      action={
        bills.length > 0 && (
          <RoundButton
            icon="share-social-outline"
            label={t('bills.shareAll', { count: bills.length })}
            disabled={isOffline}
            onPress={shareAll}
          />
        )
      }
    >
      <Toolbar>
        <Row>
          <FilterChip
            label={t('bills.status')}
            options={BILL_STATUSES.map((value) => ({ value, label: t(`bills.statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
          <FilterChip
            label={t('common.period.title')}
            options={cycles.map((cycle) => ({ value: cycle.from, label: periodText(t, cycle) }))}
            value={cycleStart}
            onChange={setCycleStart}
          />
        </Row>
        {drafts.length > 0 && (
          <Button
            look="outline"
            icon="checkmark-done"
            label={t('bills.finalizeAll', { count: drafts.length })}
            disabled={isOffline}
            onPress={() => actions.finalize(drafts)}
          />
        )}
      </Toolbar>
      <List
        // Drafts come first, since they are waiting for someone.
        query={{
          ...query,
          currentData: query.currentData && [
            ...drafts,
            ...bills.filter((bill) => bill.status !== 'draft'),
          ],
        }}
        add={{ label: t('bills.generate'), onPress: () => go.navigate('GenerateBills') }}
        empty={{ icon: 'receipt-outline', title: t('bills.empty'), hint: t('bills.emptyHint') }}
        group={(bill) => ({ title: periodText(t, bill) })}
        row={(bill) => (
          <ListRow
            {...milkmanLabel(bill.milkmanId)}
            subtitle={bill.number}
            figure={formatRupees(bill.net)}
            note={<BillStatusBadge status={bill.status} />}
            onPress={() => go.navigate('Bill', { id: bill.id })}
          />
        )}
      />
    </Screen>
  );
}
