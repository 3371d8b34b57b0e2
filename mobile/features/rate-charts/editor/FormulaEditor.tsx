import { formatRupees, formulaSchema, lookUpRate, type ChartRates } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { ProblemNotice } from '@/components/feedback/Notice';
import { Labelled } from '@/components/fields/Labelled';
import { SignedNumberField } from '@/components/fields/TextField';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { Body } from '@/components/layout/Body';
import { Facts } from '@/components/layout/Facts';
import { Columns } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { cellText } from '../chart-wording';
import { useFinishEditing, type EditorProps } from './use-finish-editing';

export const FORMULA_PARTS = ['baseRate', 'fatFactor', 'snfFactor'] as const;

export function FormulaEditor(props: EditorProps) {
  const { t } = useTranslation();
  const { chart } = props;
  const form = useCheckedForm(formulaSchema, {
    baseRate: chart.baseRate ?? 0,
    fatFactor: chart.fatFactor ?? 0,
    snfFactor: chart.snfFactor ?? 0,
  });
  const finish = useFinishEditing(props, form.isDirty);
  const formula = formulaSchema.isValidSync(form.values) ? formulaSchema.cast(form.values) : null;
  const paysNothing = formula !== null && Object.values(formula).every((part) => part <= 0);
  return (
    <Screen
      title={chart.name}
      footer={
        <Button
          label={t('common.save')}
          disabled={paysNothing}
          onPress={() => form.submit(finish)}
        />
      }
    >
      <Body>
        <Text size="small" className="px-1">
          {t('charts.formulaHint')}
        </Text>
        <Columns>
          {FORMULA_PARTS.map((part) => (
            <SignedNumberField key={part} {...form.field(part)} label={t(`charts.${part}`)} />
          ))}
        </Columns>
        {formula && <SampleRates chart={{ ...chart, ...formula }} />}
        <ProblemNotice problem={form.problem} />
      </Body>
    </Screen>
  );
}

const SAMPLES = [
  { fat: 3.5, snf: 8.5 },
  { fat: 4, snf: 8.5 },
  { fat: 6, snf: 9 },
  { fat: 7.5, snf: 9 },
];

export function SampleRates({ chart }: { chart: ChartRates }) {
  const { t } = useTranslation();
  const facts = SAMPLES.map(({ fat, snf }) => {
    // A formula takes no notice of CLR.
    const { rate } = lookUpRate(chart, { fat, snf, clr: 0 });
    return {
      label: cellText(t, { fat, col: snf }, 'formula'),
      value: rate ? formatRupees(rate) : t('charts.noRate'),
    };
  });
  return (
    <Labelled label={t('charts.samples')}>
      <Facts facts={facts} />
    </Labelled>
  );
}
