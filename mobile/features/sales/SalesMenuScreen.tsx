import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Screen } from '@/components/layout/Screen';
import { ListHeading } from '@/components/lists/ListRow';
import { LinkRow } from '@/components/navigation/LinkRow';
import { useGo } from '@/components/navigation/use-go';
import { SyncBadge } from '../sync/SyncBadge';

export function SalesMenuScreen() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Screen
      isTab
      title={t('tabs.Sales')}
      action={<SyncBadge />}
      footer={<Button icon="add" label={t('sales.new')} onPress={() => go.navigate('SaleForm')} />}
    >
      <ScrollView>
        <LinkRow to="SaleList" icon="list-outline" title={t('sales.list')} />
        <LinkRow to="Deliveries" icon="bicycle-outline" title={t('delivery.list')} />
        <ListHeading title={t('sales.stockAndMaking')} />
        <LinkRow to="Products" icon="cube-outline" title={t('products.title')} />
        <LinkRow to="Purchases" icon="cart-outline" title={t('purchases.title')} />
        <LinkRow to="Processing" icon="flame-outline" title={t('processing.title')} />
        <LinkRow to="Suppliers" icon="business-outline" title={t('parties.supplier.title')} />
        <ListHeading title={t('sales.doorstep')} />
        <LinkRow to="Customers" icon="person-outline" title={t('parties.customer.title')} />
        <LinkRow to="Subscriptions" icon="repeat-outline" title={t('delivery.subscriptions')} />
        <LinkRow to="Routes" icon="trail-sign-outline" title={t('delivery.routes')} />
      </ScrollView>
    </Screen>
  );
}
