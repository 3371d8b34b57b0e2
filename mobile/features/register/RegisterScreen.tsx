import { shiftKey, totalsOf } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useMenu } from '@/components/dialogs/use-choose';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { List } from '@/components/lists/List';
import { useGo } from '@/components/navigation/use-go';
import { litresText, periodText, shiftText } from '@/i18n/wording';
import { selectRecords } from '@/services/database/records';
import { useCan, useServices, useToday } from '@/store/hooks';
import { OlderRecordsNotice } from '../sync/OlderRecordsNotice';
import { useUnsentIdsQuery } from '../sync/queries';
import { EntryRow } from './EntryRow';
import { MilkTotalsBar } from './MilkTotalsBar';
import { useRegisterInfiniteQuery, useRegisterTotalsQuery } from './queries';
import { registerCsv } from './register-csv';
import { selectEntries, type RegisterFilter } from './register-sql';
import { RegisterFilters } from './RegisterFilters';

export function RegisterScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  const [filter, setFilter] = useState<RegisterFilter>({
    from: today,
    to: today,
    shift: null,
    milkmanId: null,
    only: null,
  });
  const entries = useRegisterInfiniteQuery(filter);
  const { totals = totalsOf([]), litresByShift = {} } = useRegisterTotalsQuery(filter).data ?? {};
  const unsentIds = useUnsentIdsQuery().data;

  return (
    <Screen isWide title={t('register.title')} action={<RegisterMenu filter={filter} />}>
      <Toolbar>
        <RegisterFilters filter={filter} onChange={setFilter} />
        <OlderRecordsNotice table="collections" {...filter} />
        <MilkTotalsBar totals={totals} />
      </Toolbar>
      <List
        query={entries}
        empty={{
          icon: 'list-outline',
          title: t('register.empty'),
          hint: t('register.emptyHint'),
          children: (
            <Button
              icon="add"
              label={t('register.add')}
              onPress={() => go.popTo('Home', { screen: 'Collect' })}
            />
          ),
        }}
        group={(entry) => ({
          title: shiftText(t, entry),
          figure: litresText(t, litresByShift[shiftKey(entry)] ?? 0),
        })}
        row={(entry) => (
          <EntryRow
            entry={entry}
            isUnsent={unsentIds?.includes(entry.id)}
            onPress={() => go.navigate('Entry', { id: entry.id })}
          />
        )}
      />
    </Screen>
  );
}

function RegisterMenu({ filter }: { filter: RegisterFilter }) {
  const { t } = useTranslation();
  const { sync, device } = useServices();
  const go = useGo();
  const menu = useMenu();
  const seesDeleted = useCan('seeDeletedEntries');

  async function exportCsv() {
    // This fails offline for an older period, so that a file is never silently incomplete.
    await sync().cover('collections', filter);
    const { read } = sync().link.database;
    const csv = registerCsv(
      t,
      (await selectEntries(read, filter)).reverse(),
      await selectRecords(read, 'milkmen'),
    );
    await device.files.shareCsv(`${t('register.title')} ${periodText(t, filter)}`, csv);
  }

  const showMenu = () =>
    menu(t('register.title'), [
      { icon: 'share-social-outline', label: t('register.export'), value: exportCsv },
      seesDeleted && {
        icon: 'trash-outline',
        label: t('register.deleted'),
        value: () => go.navigate('DeletedEntries'),
      },
    ]);
  return <RoundButton icon="ellipsis-vertical" label={t('common.options')} onPress={showMenu} />;
}
