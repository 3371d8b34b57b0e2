import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { LinkRow } from '@/components/navigation/LinkRow';

export function PaymentsMenuScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('payments.title')}>
      <LinkRow to="BulkPayment" icon="people-outline" title={t('payments.bulk')} />
      <LinkRow to="MilkmanPayments" icon="cash-outline" title={t('payments.lists.milkman')} />
      <LinkRow to="SupplierPayments" icon="cube-outline" title={t('payments.lists.supplier')} />
      <LinkRow to="Ledgers" icon="book-outline" title={t('ledger.title')} />
    </Screen>
  );
}
