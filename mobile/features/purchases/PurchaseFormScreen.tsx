import type { Trade } from '@dohani/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { AddOrEdit } from '@/components/forms/AddOrEdit';
import { FormScreen } from '@/components/forms/FormScreen';
import type { ScreenProps } from '@/constants/screens';
import { TradeFields, useTradeForm } from '../sales/TradeFields';
import { useDeletePurchaseMutation, usePurchaseQuery, useSavePurchaseMutation } from './queries';

export function PurchaseFormScreen({ route }: ScreenProps<'PurchaseForm'>) {
  const id = route.params?.id;
  return (
    <AddOrEdit
      id={id}
      query={usePurchaseQuery(id ?? skipToken)}
      form={(purchase) => <PurchaseForm purchase={purchase} />}
    />
  );
}

function PurchaseForm({ purchase }: { purchase?: Trade }) {
  const { t } = useTranslation();
  const { form, saveLabel } = useTradeForm(purchase);
  const [save] = useSavePurchaseMutation();
  const [remove] = useDeletePurchaseMutation();
  return (
    <FormScreen
      title={t(purchase ? 'purchases.edit' : 'purchases.add')}
      saveLabel={saveLabel}
      form={form}
      onSave={(valid) => save(valid).unwrap()}
      remove={
        purchase && { message: t('sales.deleteMessage'), run: () => remove(purchase.id).unwrap() }
      }
    >
      <TradeFields form={form} kind="supplier" />
    </FormScreen>
  );
}
