import type { BillStatus } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/feedback/Badge';

const TONES = { draft: 'caution', final: 'good', cancelled: 'bad' } as const;

export function BillStatusBadge({ status }: { status: BillStatus }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`bills.statuses.${status}`)} />;
}
