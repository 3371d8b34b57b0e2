import { formatRupees, monthOf, type SalesSplit } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodBar } from '@/components/fields/PeriodChip';
import { Facts } from '@/components/layout/Facts';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { dotted, fullDayText } from '@/i18n/wording';
import { useToday } from '@/store/hooks';
import { DayBars } from './DayBars';
import { useSalesReportQuery } from './queries';

export function SalesReportScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(monthOf(useToday()));
  const query = useSalesReportQuery(period);
  const report = query.currentData;
  const partsOf = ({ cash, digital, credit }: SalesSplit) => [
    { label: t('payments.modes.cash'), value: formatRupees(cash) },
    { label: t('reports.digital'), value: formatRupees(digital) },
    { label: t('payments.modes.credit'), value: formatRupees(credit) },
  ];

  return (
    <Screen title={t('reports.sales')}>
      <PeriodBar value={period} onChange={setPeriod} />
      <List
        query={{ ...query, currentData: report?.days }}
        empty={{
          icon: 'bar-chart-outline',
          title: t('reports.empty'),
          hint: t('reports.emptyHint'),
        }}
        header={
          report && (
            <Toolbar>
              <DayBars
                days={report.days.map(({ date, total }) => ({ date, value: total }))}
                textOf={formatRupees}
              />
              <Facts
                facts={[
                  ...partsOf(report),
                  { label: t('common.total'), value: formatRupees(report.total), isMain: true },
                ]}
              />
            </Toolbar>
          )
        }
        row={(day) => (
          <ListRow
            title={fullDayText(t, day.date)}
            subtitle={dotted(...partsOf(day).map(({ label, value }) => `${label}\u00a0${value}`))}
            figure={formatRupees(day.total)}
          />
        )}
      />
    </Screen>
  );
}
