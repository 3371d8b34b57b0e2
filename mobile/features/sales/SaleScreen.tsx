import { formatRupees, totalOfLines, type Sale } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useConfirmDelete } from '@/components/dialogs/use-confirm';
import { Body } from '@/components/layout/Body';
import { Facts } from '@/components/layout/Facts';
import { Row } from '@/components/layout/Row';
import { LoadedScreen, Screen } from '@/components/layout/Screen';
import { useGo } from '@/components/navigation/use-go';
import type { ScreenProps } from '@/constants/screens';
import { useServices } from '@/store/hooks';
import { useDocuments } from '../printing/use-documents';
import { useProducts } from '../products/queries';
import { useSaleQuery } from './queries';
import { useInvoice } from './use-invoice';

export function SaleScreen({ route }: ScreenProps<'Sale'>) {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('sales.sale')} query={useSaleQuery(route.params.id)}>
      {(sale) => <Invoice sale={sale} />}
    </LoadedScreen>
  );
}

function Invoice({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { sync, session } = useServices();
  const go = useGo();
  const confirmDelete = useConfirmDelete();
  const documents = useDocuments();
  const invoice = useInvoice(sale);
  const { goodsText } = useProducts();
  const lines = sale.lines.map((line) => ({
    label: `${goodsText([line])} × ${formatRupees(line.price)}`,
    value: formatRupees(totalOfLines([line])),
  }));

  async function remove() {
    if (!(await confirmDelete(t('sales.deleteMessage')))) return;
    await sync().save('sale', { ...sale, deletedAt: session.clock.now().toISOString() });
    go.goBack();
  }

  return (
    <Screen
      title={t('sales.sale')}
      action={<RoundButton icon="trash-outline" label={t('common.delete')} onPress={remove} />}
      footer={
        <Row>
          <Button
            inRow
            look="outline"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => go.navigate('SaleForm', { id: sale.id })}
          />
          <Button
            inRow
            icon="share-social-outline"
            label={t('sales.invoice')}
            onPress={() => documents.sharePdf(invoice.title, [invoice])}
          />
        </Row>
      }
    >
      <Body>
        <Facts facts={invoice.facts} />
        <Facts facts={[...lines, ...invoice.sums]} />
      </Body>
    </Screen>
  );
}
