import { chartInForce, MILK_TYPES, shiftAt } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Facts } from '@/components/layout/Facts';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListHeading, ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { useIsOffline, useServices } from '@/store/hooks';
import { chartText } from './chart-wording';
import { ChartStanding } from './ChartStanding';
import { useChartsQuery } from './queries';
import { ReRateNotice } from './ReRateNotice';

export function ChartsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const isOffline = useIsOffline();
  const query = useChartsQuery();
  const charts = query.data ?? [];
  const now = shiftAt(useServices().session.clock.now());

  const inForce = (
    <View className="gap-1">
      <ListHeading title={t('charts.inForceNow')} />
      <View className="px-3">
        <Facts
          facts={MILK_TYPES.map((type) => ({
            label: t(`milk.type.${type}`),
            value: chartInForce(charts, type, now)?.name ?? t('charts.noChart'),
          }))}
        />
      </View>
      <ListHeading title={t('charts.allCharts')} />
    </View>
  );

  return (
    <Screen
      title={t('charts.title')}
      action={
        <RoundButton
          icon="options-outline"
          label={t('clr.title')}
          onPress={() => go.navigate('ClrConstants')}
        />
      }
      footer={
        <Row>
          <Button
            inRow
            look="outline"
            icon="add"
            label={t('charts.new')}
            disabled={isOffline}
            onPress={() => go.navigate('NewChart')}
          />
          <Button
            inRow
            icon="document-text-outline"
            label={t('charts.import')}
            disabled={isOffline}
            onPress={() => go.navigate('ImportChart')}
          />
        </Row>
      }
    >
      <View className="px-3">
        <ReRateNotice />
      </View>
      <List
        query={query}
        header={charts.length > 0 ? inForce : undefined}
        empty={{ icon: 'grid-outline', title: t('charts.empty'), hint: t('charts.emptyHint') }}
        row={(chart) => (
          <ListRow
            title={chart.name}
            subtitle={chartText(t, chart)}
            end={<ChartStanding chart={chart} />}
            onPress={() => go.navigate('Chart', { id: chart.id })}
          />
        )}
      />
    </Screen>
  );
}
