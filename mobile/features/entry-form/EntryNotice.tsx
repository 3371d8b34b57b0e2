import { formatRupees, type ProblemCode } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Notice, ProblemNotice } from '@/components/feedback/Notice';
import { Text } from '@/components/Text';
import { litresText } from '@/i18n/wording';
import { noRateText } from '../rate-charts/chart-wording';
import type { EntryFormState } from './use-entry-form';

/** There is room for one message under the fields: the most pressing. */
export function EntryNotice({
  problem,
  ...form
}: EntryFormState & { problem: ProblemCode | undefined }) {
  const { t } = useTranslation();
  const { slip } = form.draft.typing;
  const { lookup, readings, chart, milkType, rateOverridden, duplicate } = form.view;

  if (form.hasFailed) return <Notice tone="bad" text={t('collect.notSaved')} />;
  if (problem) return <ProblemNotice problem={{ code: problem }} />;
  if (slip) return <Notice tone="bad" text={t(`collect.slips.${slip}`)} />;
  if (readings && lookup?.rate === null) {
    return (
      <Notice
        text={`${t(rateOverridden ? 'collect.typedRate' : 'collect.typeRate')} ${noRateText(t, lookup.reason, { chart, milkType, readings })}`}
      />
    );
  }
  if (rateOverridden && lookup?.rate) {
    return (
      <Notice
        tone="plum"
        icon="create-outline"
        text={t('collect.useChartRate', { rate: formatRupees(lookup.rate) })}
        onPress={form.restoreChartRate}
      />
    );
  }
  if (!duplicate) return null;

  const answer = (label: string, onPress: () => void) => (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 w-[92px] justify-center rounded-xl bg-surface px-1 active:opacity-60"
    >
      <Text size="label" bold className="text-center">
        {label}
      </Text>
    </Pressable>
  );
  return (
    <View className="flex-row items-center gap-1 rounded-2xl bg-caution-tint p-1 pl-3">
      <Text role="alert" size="small" tone="caution" className="flex-1">
        {t('collect.duplicate', { litres: litresText(t, duplicate.qtyL) })}
      </Text>
      {answer(t('collect.correctThat'), () => form.correctInstead(duplicate))}
      {answer(t('collect.addAnother'), form.allowDuplicate)}
    </View>
  );
}
