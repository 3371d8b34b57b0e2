import {
  CHART_MILK_TYPES,
  CHART_MODES,
  gridFromPlan,
  gridPlanSchema,
  newChartSchema,
  NO_FORMULA,
  NO_GRID,
  type ChartWrite,
  type GridMode,
  type NewChart,
  type RateGrid,
} from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { ChoiceField } from '@/components/fields/Choices';
import { NumberField, TextField } from '@/components/fields/TextField';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useRecordId } from '@/components/forms/use-record-id';
import { Body } from '@/components/layout/Body';
import { Columns } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import { Text } from '@/components/Text';
import { secondReading } from '../chart-wording';

const UNSCHEDULED = {
  betweenSteps: 'exact',
  isDefault: true,
  startDate: null,
  startShift: null,
} as const;

export function NewChartForm({ onReady }: { onReady: (chart: ChartWrite) => void }) {
  const { t } = useTranslation();
  const id = useRecordId();
  const form = useCheckedForm(newChartSchema, { milkType: 'cow', mode: 'fat_snf' });
  const [basics, setBasics] = useState<NewChart | null>(null);
  useLeaveGuard(form.isDirty);

  const finish = (chosen: NewChart, grid: RateGrid) =>
    onReady({ id, ...UNSCHEDULED, ...NO_FORMULA, ...chosen, ...grid });
  const next = (chosen: NewChart) =>
    chosen.mode === 'formula' ? finish(chosen, NO_GRID) : setBasics(chosen);

  if (basics && basics.mode !== 'formula')
    return (
      <GridRanges title={basics.name} mode={basics.mode} onReady={(grid) => finish(basics, grid)} />
    );
  return (
    <Screen
      title={t('charts.new')}
      footer={<Button label={t('common.next')} onPress={() => form.submit(next)} />}
    >
      <Body>
        <TextField {...form.field('name')} label={t('charts.name')} />
        <ChoiceField
          {...form.field('milkType')}
          label={t('milk.typeLabel')}
          options={CHART_MILK_TYPES}
          nameOf={(type) => t(`milk.type.${type}`)}
        />
        <ChoiceField
          {...form.field('mode')}
          label={t('charts.mode')}
          options={CHART_MODES}
          nameOf={(mode) => t(`charts.modes.${mode}`)}
        />
      </Body>
    </Screen>
  );
}

const USUAL_COLUMNS = {
  fat_snf: { colFrom: '7.5', colTo: '9.5', colStep: '0.1' },
  fat_clr: { colFrom: '25', colTo: '32', colStep: '1' },
};

interface RangesProps {
  title: string;
  mode: GridMode;
  onReady: (grid: RateGrid) => void;
}

function GridRanges({ title, mode, onReady }: RangesProps) {
  const { t } = useTranslation();
  const form = useCheckedForm(gridPlanSchema(mode), {
    fatFrom: '3.0',
    fatTo: '6.0',
    fatStep: '0.1',
    ...USUAL_COLUMNS[mode],
  });
  const range = (side: 'fat' | 'col', axis: string) => (
    <Columns>
      <NumberField {...form.field(`${side}From`)} label={t('chartEditor.from', { axis })} />
      <NumberField {...form.field(`${side}To`)} label={t('chartEditor.to', { axis })} />
      <NumberField {...form.field(`${side}Step`)} label={t('chartEditor.step', { axis })} />
    </Columns>
  );
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.next')}
          onPress={() => form.submit((plan) => onReady(gridFromPlan(plan)))}
        />
      }
    >
      <Body>
        {range('fat', t('milk.fat'))}
        {range('col', t(`milk.${secondReading(mode)}`))}
        <Text size="small" className="px-1 pt-3">
          {t('chartEditor.fillHint')}
        </Text>
        <Columns>
          <NumberField {...form.field('firstRate')} label={t('chartEditor.firstRate')} />
          <NumberField {...form.field('perRow')} label={t('chartEditor.perRow')} />
          <NumberField {...form.field('perColumn')} label={t('chartEditor.perColumn')} />
        </Columns>
      </Body>
    </Screen>
  );
}
