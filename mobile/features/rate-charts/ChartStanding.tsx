import {
  chartInForce,
  chartStart,
  MILK_TYPES,
  shiftAt,
  shiftKey,
  type ChartSummary,
} from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/feedback/Badge';
import { useServices } from '@/store/hooks';
import { useChartsQuery } from './queries';

const TONES = { inForce: 'plum', later: 'caution', earlier: 'muted', unused: 'muted' } as const;

export function ChartStanding({ chart }: { chart: ChartSummary }) {
  const { t } = useTranslation();
  const charts = useChartsQuery().data;
  const now = shiftAt(useServices().session.clock.now());
  if (!charts) return null;

  function standing(all: ChartSummary[]): keyof typeof TONES {
    if (!chart.isDefault) return 'unused';
    if (MILK_TYPES.some((type) => chartInForce(all, type, now)?.id === chart.id)) return 'inForce';
    const start = chartStart(chart);
    return start && shiftKey(start) > shiftKey(now) ? 'later' : 'earlier';
  }
  const state = standing(charts);
  return <Badge tone={TONES[state]} label={t(`charts.standing.${state}`)} />;
}
