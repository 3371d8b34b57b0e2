import {
  formatRupees,
  rangeOf,
  writeChartFile,
  type CellPlace,
  type RateChart,
} from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useMenu } from '@/components/dialogs/use-choose';
import { useConfirmDelete } from '@/components/dialogs/use-confirm';
import { Body } from '@/components/layout/Body';
import { Facts } from '@/components/layout/Facts';
import { Row } from '@/components/layout/Row';
import { LoadedScreen, Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { useGo } from '@/components/navigation/use-go';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/constants/screens';
import { useIsOffline, useServices } from '@/store/hooks';
import { chartText, rangesText } from './chart-wording';
import { useSaveWithDetails } from './ChartDetails';
import { ChartStanding } from './ChartStanding';
import { FORMULA_PARTS, SampleRates } from './editor/FormulaEditor';
import { RateGridView } from './grid/RateGridView';
import { useLookup } from './LookupSheet';
import { useChartQuery, useDeleteChartMutation } from './queries';

export function ChartScreen({ route }: ScreenProps<'Chart'>) {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('charts.title')} query={useChartQuery(route.params.id)}>
      {(chart) => <Chart chart={chart} />}
    </LoadedScreen>
  );
}

function Chart({ chart }: { chart: RateChart }) {
  const { t } = useTranslation();
  const go = useGo();
  const lookUp = useLookup();
  const [selected, setSelected] = useState<CellPlace | null>(null);
  const { min, max } = rangeOf(chart.cells.map((cell) => cell.rate));
  return (
    <Screen
      isWide
      title={chart.name}
      action={<ChartMenu chart={chart} />}
      footer={
        <Row>
          <Button
            inRow
            look="outline"
            icon="calculator-outline"
            label={t('charts.lookup.short')}
            onPress={() => void lookUp(chart)}
          />
          <Button
            inRow
            icon="create-outline"
            label={t('charts.editRates')}
            disabled={useIsOffline()}
            onPress={() => go.navigate('EditChart', { id: chart.id })}
          />
        </Row>
      }
    >
      <Toolbar>
        <Row>
          <ChartStanding chart={chart} />
          <Text size="small" tone="muted" className="flex-1">
            {chartText(t, chart)}
          </Text>
        </Row>
      </Toolbar>
      {chart.mode === 'formula' ? (
        <Body>
          <Facts
            facts={FORMULA_PARTS.map((part) => ({
              label: t(`charts.${part}`),
              value: String(chart[part]),
            }))}
          />
          <SampleRates chart={chart} />
        </Body>
      ) : (
        <>
          <RateGridView grid={chart} mode={chart.mode} selected={selected} onSelect={setSelected} />
          <View className="flex-row flex-wrap justify-between px-3 pt-1">
            <Text size="label" tone="muted">
              {rangesText(t, chart, chart.mode)}
            </Text>
            <Text size="label" tone="muted">
              {t('charts.rateRange', { min: formatRupees(min), max: formatRupees(max) })}
            </Text>
          </View>
        </>
      )}
    </Screen>
  );
}

function ChartMenu({ chart }: { chart: RateChart }) {
  const { t } = useTranslation();
  const { files } = useServices().device;
  const go = useGo();
  const menu = useMenu();
  const confirmDelete = useConfirmDelete();
  const saveWithDetails = useSaveWithDetails();
  const isOnline = !useIsOffline();
  const [deleteChart] = useDeleteChartMutation();

  async function remove() {
    if (!(await confirmDelete(t('charts.deleteMessage', { name: chart.name })))) return;
    await deleteChart(chart.id).unwrap();
    go.popTo('Charts');
  }

  const showMenu = () =>
    menu(chart.name, [
      {
        icon: 'share-social-outline',
        label: t('register.export'),
        value: () => files.shareCsv(chart.name, writeChartFile(chart)),
      },
      isOnline && {
        icon: 'copy-outline',
        label: t('charts.copy'),
        value: () => go.navigate('CopyChart', { id: chart.id }),
      },
      isOnline && {
        icon: 'text-outline',
        label: t('charts.rename'),
        value: () => saveWithDetails(chart, 'asItIs'),
      },
      isOnline &&
        !chart.isDefault && {
          icon: 'star-outline',
          label: t('charts.makeDefault'),
          value: () => saveWithDetails(chart, 'suggested'),
        },
      isOnline && { icon: 'trash-outline', label: t('common.delete'), value: remove },
    ]);
  return <RoundButton icon="ellipsis-vertical" label={t('common.options')} onPress={showMenu} />;
}
