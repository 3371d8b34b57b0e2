import { monthOf } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodBar } from '@/components/fields/PeriodChip';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { shiftText } from '@/i18n/wording';
import { useToday } from '@/store/hooks';
import { useShowHistory } from './EntryHistory';
import { EntryRow } from './EntryRow';
import { useDeletedEntriesInfiniteQuery } from './queries';

export function DeletedEntriesScreen() {
  const { t } = useTranslation();
  const showHistory = useShowHistory();
  const [period, setPeriod] = useState(monthOf(useToday()));
  return (
    <Screen title={t('register.deleted')}>
      <PeriodBar value={period} onChange={setPeriod} />
      <List
        query={useDeletedEntriesInfiniteQuery({ ...period, deleted: true })}
        empty={{ icon: 'trash-outline', title: t('register.noneDeleted') }}
        group={(entry) => ({ title: shiftText(t, entry) })}
        row={(entry) => <EntryRow entry={entry} onPress={() => showHistory(entry.id)} />}
      />
    </Screen>
  );
}
