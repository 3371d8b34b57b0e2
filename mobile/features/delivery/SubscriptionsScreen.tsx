import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/feedback/Badge';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { useParties } from '../parties/queries';
import { useProducts } from '../products/queries';
import { useSubscriptionsQuery } from './queries';

export function SubscriptionsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const customers = useParties('customer');
  const { goodsText } = useProducts();
  return (
    <Screen title={t('delivery.subscriptions')}>
      <List
        query={useSubscriptionsQuery()}
        add={{
          label: t('delivery.addSubscription'),
          onPress: () => go.navigate('SubscriptionForm'),
        }}
        empty={{
          icon: 'repeat-outline',
          title: t('delivery.noSubscriptions'),
          hint: t('delivery.subscriptionHint'),
        }}
        row={(subscription) => (
          <ListRow
            title={customers.nameOf(subscription.customerId)}
            subtitle={goodsText([subscription])}
            note={
              subscription.paused ? (
                <Badge tone="caution" label={t('delivery.paused')} />
              ) : (
                t(`delivery.frequencies.${subscription.frequency}`)
              )
            }
            onPress={() => go.navigate('SubscriptionForm', { id: subscription.id })}
          />
        )}
      />
    </Screen>
  );
}
