import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { LinkRow } from '@/components/navigation/LinkRow';

export function ReportsMenuScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('reports.title')}>
      <LinkRow to="CollectionReport" icon="water-outline" title={t('reports.collection')} />
      <LinkRow to="SalesReport" icon="bag-handle-outline" title={t('reports.sales')} />
    </Screen>
  );
}
