import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useGo } from '@/components/navigation/use-go';
import { useCan } from '@/store/hooks';
import { useReRatingCountQuery } from './queries';

export function ReRateNotice() {
  const { t } = useTranslation();
  const go = useGo();
  const count = useReRatingCountQuery(undefined, { skip: !useCan('editCharts') }).data?.entries;
  return count ? (
    <Notice text={t('reRate.notice', { count })} onPress={() => go.navigate('ReRate')} />
  ) : null;
}
