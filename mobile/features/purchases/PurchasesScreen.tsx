import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { useGo } from '@/components/navigation/use-go';
import { fullDayText } from '@/i18n/wording';
import { useParties } from '../parties/queries';
import { TradeRow } from '../sales/TradeRow';
import { usePurchasesInfiniteQuery } from './queries';

export function PurchasesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const suppliers = useParties('supplier');
  return (
    <Screen title={t('purchases.title')}>
      <List
        query={usePurchasesInfiniteQuery()}
        add={{ label: t('purchases.add'), onPress: () => go.navigate('PurchaseForm') }}
        empty={{ icon: 'cart-outline', title: t('purchases.empty') }}
        group={({ date }) => ({ title: fullDayText(t, date) })}
        row={(purchase) => (
          <TradeRow
            trade={purchase}
            partyName={
              purchase.partyId ? suppliers.nameOf(purchase.partyId) : t('purchases.noSupplier')
            }
            onPress={() => go.navigate('PurchaseForm', { id: purchase.id })}
          />
        )}
      />
    </Screen>
  );
}
