import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { useRoutesQuery } from './queries';

export function RoutesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Screen title={t('delivery.routes')}>
      <List
        query={useRoutesQuery()}
        add={{ label: t('delivery.addRoute'), onPress: () => go.navigate('RouteForm') }}
        empty={{
          icon: 'trail-sign-outline',
          title: t('delivery.noRoutes'),
          hint: t('delivery.routeHint'),
        }}
        row={({ id, name, stopOrder }) => (
          <ListRow
            icon="trail-sign-outline"
            title={name}
            subtitle={t('delivery.stops', { count: stopOrder.length })}
            onPress={() => go.navigate('RouteForm', { id })}
          />
        )}
      />
    </Screen>
  );
}
