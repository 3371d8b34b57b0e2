import {
  BETWEEN_STEPS_RULES,
  CHART_MILK_TYPES,
  chartDetailsSchema,
  chartStart,
  hasWideSteps,
  shiftAt,
  suggestedStart,
  type ChartDetails,
  type ChartWrite,
  type DatedShift,
} from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '@/components/dialogs/sheets';
import { ChoiceField } from '@/components/fields/Choices';
import { ShiftFields } from '@/components/fields/ShiftFields';
import { TextField } from '@/components/fields/TextField';
import { SheetForm } from '@/components/forms/SheetForm';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useServices } from '@/store/hooks';
import { useChartsQuery, useSaveChartMutation } from './queries';

type Schedule = Pick<ChartWrite, 'isDefault' | 'startDate' | 'startShift'>;
const USES = ['from', 'always', 'never'] as const;

const defaultFrom = (start: DatedShift | null): Schedule => ({
  isDefault: true,
  startDate: start?.date ?? null,
  startShift: start?.shift ?? null,
});

/** A chart's name, milk type, rule and start. Until the owner picks a start, it follows the type. */
export function useChartDetails(initial: Partial<ChartDetails>, initialSchedule?: Schedule) {
  const { name, milkType, betweenSteps } = initial;
  const form = useCheckedForm(chartDetailsSchema, { name, milkType, betweenSteps });
  const now = shiftAt(useServices().session.clock.now());
  const charts = useChartsQuery().data;
  const [picked, pickSchedule] = useState(initialSchedule);
  const type = form.values.milkType;
  const schedule = picked ?? defaultFrom(charts && type ? suggestedStart(charts, type, now) : now);
  return { form, now, schedule, pickSchedule };
}

type FieldsProps = ReturnType<typeof useChartDetails> & { asksRule: boolean };

export function ChartDetailsFields({ form, now, schedule, pickSchedule, asksRule }: FieldsProps) {
  const { t } = useTranslation();
  const start = chartStart(schedule);
  const schedules = {
    from: defaultFrom(start ?? now),
    always: defaultFrom(null),
    never: { ...defaultFrom(null), isDefault: false },
  };
  const asDefault = start ? 'from' : 'always';
  return (
    <>
      <ChoiceField
        {...form.field('milkType')}
        label={t('milk.typeLabel')}
        options={CHART_MILK_TYPES}
        nameOf={(type) => t(`milk.type.${type}`)}
      />
      {asksRule && (
        <ChoiceField
          {...form.field('betweenSteps')}
          label={t('charts.betweenSteps')}
          options={BETWEEN_STEPS_RULES}
          nameOf={(rule) => t(`charts.rules.${rule}`)}
        />
      )}
      <TextField {...form.field('name')} label={t('charts.name')} />
      <ChoiceField
        label={t('charts.use')}
        options={USES}
        nameOf={(use) => t(`charts.uses.${use}`)}
        value={schedule.isDefault ? asDefault : 'never'}
        onChange={(use) => pickSchedule(schedules[use])}
      />
      {schedule.isDefault && start && (
        <ShiftFields
          label={t('charts.start')}
          value={start}
          onChange={(when) => pickSchedule(defaultFrom(when))}
        />
      )}
    </>
  );
}

interface SheetProps {
  chart: ChartWrite;
  start: 'asItIs' | 'suggested';
  onSaved: () => void;
}

/** Asks for a chart's details in a sheet, and saves it. Resolves with whether it was saved. */
export function useSaveWithDetails() {
  const { t } = useTranslation();
  const openSheet = useSheet();
  return (chart: ChartWrite, start: SheetProps['start']) =>
    openSheet<true>(t('charts.details'), (close) => (
      <DetailsSheet chart={chart} start={start} onSaved={() => close(true)} />
    ));
}

function DetailsSheet({ chart, start, onSaved }: SheetProps) {
  const { t } = useTranslation();
  const { isDefault, startDate, startShift } = chart;
  const details = useChartDetails(
    chart,
    start === 'asItIs' ? { isDefault, startDate, startShift } : undefined,
  );
  const [saveChart] = useSaveChartMutation();
  return (
    <SheetForm
      form={details.form}
      action={t('common.save')}
      onSave={(valid) =>
        saveChart({ ...chart, ...valid, ...details.schedule })
          .unwrap()
          .then(onSaved)
      }
    >
      <ChartDetailsFields {...details} asksRule={hasWideSteps(chart)} />
    </SheetForm>
  );
}
