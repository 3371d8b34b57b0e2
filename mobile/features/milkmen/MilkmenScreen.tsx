import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/feedback/Badge';
import { matchesSearch, SearchField } from '@/components/fields/SearchField';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { dotted } from '@/i18n/wording';
import { useUnsentIdsQuery } from '../sync/queries';
import { useMilkmenQuery } from './queries';

/** Fewer digits than this are taken for a code, or `12` would find half of all phone numbers. */
const SHORTEST_PHONE_SEARCH = 4;

export function MilkmenScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const [search, setSearch] = useState('');
  const unsentIds = useUnsentIdsQuery().data;
  return (
    <Screen isTab title={t('tabs.Milkmen')}>
      <SearchField label={t('milkmen.search')} value={search} onChange={setSearch} />
      <List
        query={useMilkmenQuery()}
        keep={({ name, code, phone }) =>
          matchesSearch(search, name, code, search.length >= SHORTEST_PHONE_SEARCH ? phone : null)
        }
        add={{ label: t('milkmen.add'), onPress: () => go.navigate('MilkmanForm') }}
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
            end={unsentIds?.includes(id) && <Badge tone="caution" label={t('common.notSent')} />}
            onPress={() => go.navigate('Milkman', { id })}
          />
        )}
      />
    </Screen>
  );
}
