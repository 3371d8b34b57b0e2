import {
  formatQuantity,
  formatRupees,
  goodsSoldIn,
  quantityOf,
  sum,
  type Goods,
  type Product,
  type ProductWrite,
  type Sale,
  type StockCount,
} from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { selectByName } from '@/services/database/records';
import { selectUnsent } from '@/services/sync/outbox';
import { deviceData } from '@/store/device-data';
import { deleting, saving, serverData, writing } from '@/store/server-data';

export const { useProductsQuery } = deviceData.injectEndpoints({
  endpoints: (build) => ({
    /** The stock allows for sales that the server has not heard of yet. */
    products: build.query<Product[], void>({
      providesTags: ['products', 'sales'],
      query:
        () =>
        async (sql, { link }) => {
          const unsent = await selectUnsent(sql, link.owner, "AND kind = 'sale'");
          const sold = unsent.flatMap(({ record }) => goodsSoldIn(record as Sale));
          const counted = unsent.flatMap(({ serverRecord }) =>
            goodsSoldIn(serverRecord as Sale | null),
          );
          return (await selectByName(sql, 'products')).map((product) => ({
            ...product,
            stock: sum([
              product.stock,
              quantityOf(product.id, counted),
              -quantityOf(product.id, sold),
            ]),
          }));
        },
    }),
  }),
});

export const { useSaveProductMutation, useDeleteProductMutation, useCountStockMutation } =
  serverData.injectEndpoints({
    endpoints: (build) => ({
      saveProduct: build.mutation<Product, ProductWrite>(saving('/products', { thenPull: true })),
      deleteProduct: build.mutation<Product, string>(deleting('/products', { thenPull: true })),
      countStock: build.mutation<Product, StockCount>(
        writing((data) => ({ method: 'POST', url: '/products/counts', data, thenPull: true })),
      ),
    }),
  });

/** The products on the device, and the ways a screen names them. */
export function useProducts() {
  const { t } = useTranslation();
  const all = useProductsQuery().data ?? [];
  const find = (id: string | undefined) => all.find((product) => product.id === id);
  const unitOf = (id: string | undefined) => t(`products.units.${find(id)?.unit ?? 'pc'}`);
  const nameOf = (id: string | undefined) => find(id)?.name ?? t('products.product');
  const quantityText = ({ productId, qty }: Goods) => `${formatQuantity(qty)} ${unitOf(productId)}`;
  const priceText = ({ id, price }: Product) => `${formatRupees(price)}/${unitOf(id)}`;
  return {
    find,
    nameOf,
    unitOf,
    quantityText,
    priceText,
    /** Paneer 2 kg, Curd 1 kg */
    goodsText: (goods: Goods[]) =>
      goods.map((each) => `${nameOf(each.productId)} ${quantityText(each)}`).join(', '),
    /** The active ones, and the one that is already chosen. */
    options: (chosenId?: string) =>
      all
        .filter(({ id, active }) => active || id === chosenId)
        .map((product) => ({
          value: product.id,
          label: product.name,
          subtitle: priceText(product),
        })),
  };
}
