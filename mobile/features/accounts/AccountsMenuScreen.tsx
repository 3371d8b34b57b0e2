import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { LinkRow } from '@/components/navigation/LinkRow';

export function AccountsMenuScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('accounts.title')}>
      <LinkRow to="Dues" icon="alarm-outline" title={t('accounts.dues')} />
      <LinkRow to="Receipts" icon="download-outline" title={t('payments.lists.customer')} />
      <LinkRow to="SupplierPayments" icon="cube-outline" title={t('payments.lists.supplier')} />
      <LinkRow to="Expenses" icon="wallet-outline" title={t('accounts.expenses')} />
    </Screen>
  );
}
