import { formatRupees, monthOf, type CollectionReport } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/fields/Choices';
import { PeriodBar } from '@/components/fields/PeriodChip';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { averageText, dotted, fullDayText, litresText } from '@/i18n/wording';
import { useToday } from '@/store/hooks';
import { useMilkmanLabel } from '../milkmen/queries';
import { MilkTotalsBar } from '../register/MilkTotalsBar';
import { DayBars } from './DayBars';
import { useCollectionReportQuery } from './queries';

const GROUPINGS = ['days', 'milkmen'] as const;
type Grouping = (typeof GROUPINGS)[number];

export function CollectionReportScreen() {
  const { t } = useTranslation();
  const milkmanLabel = useMilkmanLabel();
  const [period, setPeriod] = useState(monthOf(useToday()));
  const [grouping, setGrouping] = useState<Grouping>('days');
  const query = useCollectionReportQuery(period);
  const report = query.currentData;

  return (
    <Screen title={t('reports.collection')}>
      <PeriodBar value={period} onChange={setPeriod} />
      <List<CollectionReport[Grouping][number]>
        query={{ ...query, currentData: report?.[grouping] }}
        empty={{
          icon: 'bar-chart-outline',
          title: t('reports.empty'),
          hint: t('reports.emptyHint'),
        }}
        header={
          report && (
            <Toolbar>
              <DayBars
                days={report.days.map(({ date, litres }) => ({ date, value: litres }))}
                textOf={(litres) => litresText(t, litres)}
              />
              <MilkTotalsBar totals={report} />
              <Choices
                label={t('register.show')}
                options={GROUPINGS}
                nameOf={(each) => t(`reports.by.${each}`)}
                value={grouping}
                onChange={setGrouping}
              />
            </Toolbar>
          )
        }
        row={(milk) => (
          <ListRow
            {...('date' in milk
              ? { title: fullDayText(t, milk.date) }
              : milkmanLabel(milk.milkmanId))}
            figure={formatRupees(milk.amount)}
            note={litresText(t, milk.litres)}
            subtitle={dotted(
              `${t('milk.fat')} ${averageText(milk.averageFat)}`,
              `${t('milk.snf')} ${averageText(milk.averageSnf)}`,
            )}
          />
        )}
      />
    </Screen>
  );
}
