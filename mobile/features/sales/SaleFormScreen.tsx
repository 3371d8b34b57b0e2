import {
  goodsSoldIn,
  quantityOf,
  subtract,
  totalOfLines,
  type Sale,
  type TradeWrite,
} from '@dohani/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { AddOrEdit } from '@/components/forms/AddOrEdit';
import { FormScreen } from '@/components/forms/FormScreen';
import { useGo } from '@/components/navigation/use-go';
import type { ScreenProps } from '@/constants/screens';
import { useServices } from '@/store/hooks';
import { useProducts } from '../products/queries';
import { useSaleQuery } from './queries';
import { TradeFields, useTradeForm } from './TradeFields';

export function SaleFormScreen({ route }: ScreenProps<'SaleForm'>) {
  const id = route.params?.id;
  return (
    <AddOrEdit
      id={id}
      query={useSaleQuery(id ?? skipToken)}
      form={(sale) => <SaleForm key={sale?.updatedAt} sale={sale} />}
    />
  );
}

function SaleForm({ sale }: { sale?: Sale }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const go = useGo();
  const products = useProducts();
  const { form, lines, saveLabel } = useTradeForm(sale);

  function warningFor(productId: string) {
    const stock = products.find(productId)?.stock ?? 0;
    const qty = subtract(
      stock,
      quantityOf(productId, lines),
      -quantityOf(productId, goodsSoldIn(sale)),
    );
    return qty < 0
      ? t('sales.goesNegative', { stock: products.quantityText({ productId, qty }) })
      : undefined;
  }

  async function save(trade: TradeWrite) {
    // Writing an unchanged sale would overrule what another phone has done to it meanwhile.
    if (sale && !sale.deletedAt && !form.isDirty) return;
    await sync().save('sale', { ...trade, total: totalOfLines(trade.lines), deletedAt: null });
  }

  return (
    <FormScreen
      worksOffline
      title={t(sale ? 'sales.edit' : 'sales.new')}
      saveLabel={saveLabel}
      form={form}
      onSave={save}
      onSaved={sale ? undefined : ({ id }) => go.replace('Sale', { id })}
    >
      <TradeFields form={form} kind="customer" warningFor={warningFor} />
    </FormScreen>
  );
}
