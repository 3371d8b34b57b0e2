import { formatRupees, type MilkTotals } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Figures } from '@/components/layout/Facts';
import { averageText, litresText } from '@/i18n/wording';

export function MilkTotalsBar({ totals }: { totals: MilkTotals }) {
  const { t } = useTranslation();
  return (
    <Figures
      facts={[
        {
          label: t('milk.entries', { count: totals.entries }),
          value: litresText(t, totals.litres),
        },
        { label: t('milk.averageFat'), value: averageText(totals.averageFat) },
        { label: t('milk.averageSnf'), value: averageText(totals.averageSnf) },
        { label: t('common.amount'), value: formatRupees(totals.amount) },
      ]}
    />
  );
}
