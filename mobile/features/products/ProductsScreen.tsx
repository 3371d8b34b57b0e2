import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/feedback/Badge';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { dotted } from '@/i18n/wording';
import { useProducts, useProductsQuery } from './queries';

export function ProductsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { priceText, quantityText } = useProducts();
  return (
    <Screen title={t('products.title')}>
      <List
        query={useProductsQuery()}
        add={{ label: t('products.add'), onPress: () => go.navigate('ProductForm') }}
        empty={{ icon: 'cube-outline', title: t('products.empty'), hint: t('products.emptyHint') }}
        row={(product) => (
          <ListRow
            title={product.name}
            subtitle={dotted(priceText(product), !product.active && t('common.inactive'))}
            figure={quantityText({ productId: product.id, qty: product.stock })}
            note={
              product.stock < 0 ? (
                <Badge tone="bad" icon="warning-outline" label={t('products.negative')} />
              ) : (
                t('products.inStock')
              )
            }
            onPress={() => go.navigate('ProductForm', { id: product.id })}
          />
        )}
      />
    </Screen>
  );
}
