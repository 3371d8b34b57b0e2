import type { PartyKind } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/feedback/Badge';
import { matchesSearch, SearchField } from '@/components/fields/SearchField';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { useParties } from './queries';

export const CustomersScreen = () => <PartyList kind="customer" />;
export const SuppliersScreen = () => <PartyList kind="supplier" />;

function PartyList({ kind }: { kind: PartyKind }) {
  const { t } = useTranslation();
  const go = useGo();
  const [search, setSearch] = useState('');
  return (
    <Screen title={t(`parties.${kind}.title`)}>
      <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      <List
        query={useParties(kind).query}
        keep={({ name, phone }) => matchesSearch(search, name, phone)}
        add={{ label: t(`parties.${kind}.add`), onPress: () => go.navigate('PartyForm', { kind }) }}
        empty={{
          icon: 'person-outline',
          title: t(search ? 'common.noMatch' : `parties.${kind}.empty`),
        }}
        row={({ id, name, phone, active }) => (
          <ListRow
            icon="person-outline"
            title={name}
            subtitle={phone}
            end={!active && <Badge tone="muted" label={t('common.inactive')} />}
            onPress={() => go.navigate('PartyForm', { kind, id })}
          />
        )}
      />
    </Screen>
  );
}
