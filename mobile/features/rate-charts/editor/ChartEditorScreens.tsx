import type { ChartWrite } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordId } from '@/components/forms/use-record-id';
import { LoadedScreen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/constants/screens';
import { useChartQuery } from '../queries';
import { FormulaEditor } from './FormulaEditor';
import { GridEditor } from './GridEditor';
import { NewChartForm } from './NewChartForm';
import type { EditorProps } from './use-finish-editing';

function Editor({ chart, isNew }: EditorProps) {
  return chart.mode === 'formula' ? (
    <FormulaEditor chart={chart} isNew={isNew} />
  ) : (
    <GridEditor chart={chart} isNew={isNew} mode={chart.mode} />
  );
}

export function NewChartScreen() {
  const [chart, setChart] = useState<ChartWrite | null>(null);
  return chart ? <Editor isNew chart={chart} /> : <NewChartForm onReady={setChart} />;
}

export function EditChartScreen({ route }: ScreenProps<'EditChart'>) {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('charts.editRates')} query={useChartQuery(route.params.id)}>
      {(chart) => <Editor isNew={false} chart={chart} />}
    </LoadedScreen>
  );
}

export function CopyChartScreen({ route }: ScreenProps<'CopyChart'>) {
  const { t } = useTranslation();
  const id = useRecordId();
  return (
    <LoadedScreen title={t('charts.copy')} query={useChartQuery(route.params.id)}>
      {(chart) => (
        <Editor isNew chart={{ ...chart, id, name: t('charts.copyName', { name: chart.name }) }} />
      )}
    </LoadedScreen>
  );
}
