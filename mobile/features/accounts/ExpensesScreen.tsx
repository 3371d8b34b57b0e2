import { formatRupees, monthOf, sum } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodBar } from '@/components/fields/PeriodChip';
import { Facts } from '@/components/layout/Facts';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { itemsIn, List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { dotted, fullDayText } from '@/i18n/wording';
import { useToday } from '@/store/hooks';
import { useExpensesInfiniteQuery, useExpenseTotalsQuery } from './queries';
import { useCategories } from './use-categories';

export function ExpensesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const [period, setPeriod] = useState(monthOf(useToday()));
  const categories = useCategories();
  const totals = itemsIn(useExpenseTotalsQuery(period).currentData);
  const facts = [
    ...totals.map(({ category, amount }) => ({
      label: categories.shown(category),
      value: formatRupees(amount),
    })),
    {
      label: t('common.total'),
      value: totals.length > 0 && formatRupees(sum(totals.map(({ amount }) => amount))),
      isMain: true,
    },
  ];
  return (
    <Screen title={t('accounts.expenses')}>
      <PeriodBar value={period} onChange={setPeriod} />
      <List
        query={useExpensesInfiniteQuery(period)}
        header={
          <Toolbar>
            <Facts facts={facts} />
          </Toolbar>
        }
        add={{ label: t('accounts.addExpense'), onPress: () => go.navigate('ExpenseForm') }}
        empty={{ icon: 'wallet-outline', title: t('accounts.noExpenses') }}
        row={({ id, date, category, amount, note }) => (
          <ListRow
            title={categories.shown(category)}
            subtitle={dotted(fullDayText(t, date), note)}
            figure={formatRupees(amount)}
            onPress={() => go.navigate('ExpenseForm', { id })}
          />
        )}
      />
    </Screen>
  );
}
