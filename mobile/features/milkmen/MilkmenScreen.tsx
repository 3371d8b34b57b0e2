import { formatRupees } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/feedback/Badge';
import { matchesSearch, SearchField } from '@/components/fields/SearchField';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListRow, type ListRowProps } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { useRefetchOnReturn } from '@/components/navigation/use-refetch-on-return';
import { dotted } from '@/i18n/wording';
import { useCan } from '@/store/hooks';
import { useBalancesQuery } from '../ledgers/queries';
import { useUnsentIdsQuery } from '../sync/queries';
import { useMilkmenQuery } from './queries';

export function MilkmenScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.Milkmen')}>
      <MilkmenList />
    </Screen>
  );
}

/** The same list, for the accountant, who has no Milkmen tab. */
export function LedgersScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('ledger.title')}>
      <MilkmenList />
    </Screen>
  );
}

/** Fewer digits than this are taken for a code, or `12` would find half of all phone numbers. */
const SHORTEST_PHONE_SEARCH = 4;

function MilkmenList() {
  const { t } = useTranslation();
  const go = useGo();
  const [search, setSearch] = useState('');
  const unsentIds = useUnsentIdsQuery().data;
  const balances = useBalancesQuery(undefined, { skip: !useCan('readLedgers') });
  useRefetchOnReturn(balances);

  function standingOf(id: string): Partial<ListRowProps> {
    if (unsentIds?.includes(id))
      return { end: <Badge tone="caution" label={t('common.notSent')} /> };
    const balance = balances.data?.items.find(({ milkmanId }) => milkmanId === id)?.balance;
    if (balance === undefined) return {};
    return {
      figure: formatRupees(balance),
      figureTone: balance < 0 ? 'bad' : 'ink',
      note: t(balance < 0 ? 'ledger.advance' : 'ledger.toPay'),
    };
  }

  return (
    <>
      <SearchField label={t('milkmen.search')} value={search} onChange={setSearch} />
      <List
        query={useMilkmenQuery()}
        keep={({ name, code, phone }) =>
          matchesSearch(search, name, code, search.length >= SHORTEST_PHONE_SEARCH ? phone : null)
        }
        add={
          useCan('addMilkmen') && {
            label: t('milkmen.add'),
            onPress: () => go.navigate('MilkmanForm'),
          }
        }
        empty={
          search
            ? { icon: 'search-outline', title: t('milkmen.noMatch') }
            : { icon: 'people-outline', title: t('milkmen.empty'), hint: t('milkmen.emptyHint') }
        }
        row={({ id, name, code, address, active }) => (
          <ListRow
            code={code}
            icon="time-outline"
            title={name}
            subtitle={dotted(
              !code && t('milkmen.codePending'),
              !active && t('common.inactive'),
              address,
            )}
            {...standingOf(id)}
            onPress={() => go.navigate('Milkman', { id })}
          />
        )}
      />
    </>
  );
}
