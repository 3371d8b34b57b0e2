import { billRunSchema, cycleBefore, type BillRun, type Period } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Labelled, PillButton } from '@/components/fields/Labelled';
import { useAskPeriod } from '@/components/fields/PeriodChip';
import { PickerField } from '@/components/fields/PickerField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useGo } from '@/components/navigation/use-go';
import { dayText, periodText } from '@/i18n/wording';
import { ProblemError } from '@/services/problem-error';
import { useCan, useToday } from '@/store/hooks';
import { milkmanOption, useMilkmenQuery } from '../milkmen/queries';
import { BillTermsFields } from './BillTermsFields';
import { useBillRunCheckQuery, useGenerateBillsMutation } from './queries';

export function GenerateBillsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const askPeriod = useAskPeriod();
  const mayReRate = useCan('editCharts');
  const lastCycle = cycleBefore(useToday());
  const form = useCheckedForm(billRunSchema, {
    ...lastCycle,
    milkmanId: null,
    layout: 1,
    headLoad: 0,
    otherCharges: 0,
  });
  const { from = lastCycle.from, to = lastCycle.to, milkmanId = null } = form.values;
  const { earlier, toReRate } = useBillRunCheckQuery({ from, to, milkmanId }).currentData ?? {};
  const milkmen = useMilkmenQuery().data ?? [];
  const [generate] = useGenerateBillsMutation();
  const earliest = earlier?.from;

  function setPeriod(period: Period = { from, to }) {
    form.field('from').onChange(period.from);
    form.field('to').onChange(period.to);
  }

  async function save(run: BillRun) {
    const { items } = await generate(run).unwrap();
    if (items.length === 0) throw new ProblemError({ code: 'nothing_to_bill' });
  }

  return (
    <FormScreen
      title={t('bills.generate')}
      saveLabel={t('bills.generate')}
      form={form}
      onSave={save}
    >
      <Labelled label={t('common.period.title')}>
        <PillButton
          label={t('common.period.title')}
          text={periodText(t, { from, to })}
          icon="calendar-outline"
          onPress={() => askPeriod({ from, to }).then(setPeriod)}
        />
      </Labelled>
      {earliest ? (
        <Notice
          text={t('bills.earlier', { count: earlier.entries, day: dayText(t, earliest) })}
          onPress={() => setPeriod({ from: earliest, to })}
        />
      ) : null}
      {toReRate ? (
        <Notice
          text={t('bills.toReRate', { count: toReRate })}
          onPress={mayReRate ? () => go.navigate('ReRate') : undefined}
        />
      ) : null}
      <PickerField<string | null>
        {...form.field('milkmanId')}
        label={t('milk.milkman')}
        options={[{ value: null, label: t('bills.allMilkmen') }, ...milkmen.map(milkmanOption)]}
      />
      <BillTermsFields
        layout={form.field('layout')}
        headLoad={form.field('headLoad')}
        otherCharges={form.field('otherCharges')}
      />
    </FormScreen>
  );
}
