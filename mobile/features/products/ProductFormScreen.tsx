import { productSchema, stockField, UNITS, type Product } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { useAskNumber } from '@/components/dialogs/use-ask-number';
import { oneOf } from '@/components/feedback/one-of';
import { ChoiceField } from '@/components/fields/Choices';
import { SwitchField } from '@/components/fields/SwitchField';
import { NumberField, TextField } from '@/components/fields/TextField';
import { AddOrEdit } from '@/components/forms/AddOrEdit';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useRecordId } from '@/components/forms/use-record-id';
import { Facts } from '@/components/layout/Facts';
import type { ScreenProps } from '@/constants/screens';
import { useIsOffline, useServices } from '@/store/hooks';
import {
  useCountStockMutation,
  useDeleteProductMutation,
  useProducts,
  useProductsQuery,
  useSaveProductMutation,
} from './queries';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>) {
  const id = route.params?.id;
  return (
    <AddOrEdit
      id={id}
      query={oneOf(useProductsQuery(), id)}
      form={(product) => <ProductForm product={product} />}
    />
  );
}

function ProductForm({ product }: { product?: Product }) {
  const { t } = useTranslation();
  const form = useCheckedForm(productSchema, { id: useRecordId(), unit: 'L', ...product });
  const [save] = useSaveProductMutation();
  const [remove] = useDeleteProductMutation();
  return (
    <FormScreen
      title={t(product ? 'products.edit' : 'products.add')}
      form={form}
      onSave={(valid) => save(valid).unwrap()}
      remove={
        product && {
          message: t('products.deleteMessage', { name: product.name }),
          run: () => remove(product.id).unwrap(),
        }
      }
    >
      <TextField {...form.field('name')} label={t('common.name')} autoCapitalize="words" />
      <ChoiceField
        {...form.field('unit')}
        label={t('products.unit')}
        options={UNITS}
        nameOf={(unit) => t(`products.units.${unit}`)}
      />
      <NumberField {...form.field('price')} label={t('sales.price')} />
      {product && (
        <SwitchField
          {...form.field('active')}
          label={t('milkmen.active')}
          hint={t('products.activeHint')}
        />
      )}
      {product ? (
        <Stock product={product} />
      ) : (
        <NumberField {...form.field('stock')} label={t('products.openingStock')} />
      )}
    </FormScreen>
  );
}

function Stock({ product: { id: productId, stock } }: { product: Product }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const askNumber = useAskNumber();
  const [countStock] = useCountStockMutation();

  async function count() {
    const counted = await askNumber(t('products.count'), t('products.stock'), stockField());
    if (counted !== undefined)
      await countStock({ id: device.newId(), productId, stock: counted }).unwrap();
  }

  return (
    <>
      <Facts
        facts={[
          {
            label: t('products.stock'),
            value: useProducts().quantityText({ productId, qty: stock }),
          },
        ]}
      />
      <Button
        look="outline"
        label={t('products.count')}
        disabled={useIsOffline()}
        onPress={count}
      />
    </>
  );
}
