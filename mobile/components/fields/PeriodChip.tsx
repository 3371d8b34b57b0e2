import { cycleBefore, cycleOf, monthOf, type Period } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { periodText } from '@/i18n/wording';
import { useToday } from '@/store/hooks';
import { Button } from '../buttons/Button';
import { Chip } from '../buttons/Chip';
import { SheetBody } from '../dialogs/SheetBody';
import { useSheet } from '../dialogs/sheets';
import { Choices } from './Choices';
import { DayField } from './DayField';

interface Props {
  value: Period;
  onChange: (period: Period) => void;
}

export function useAskPeriod() {
  const { t } = useTranslation();
  const openSheet = useSheet();
  return ({ from, to }: Period) =>
    openSheet<Period>(t('common.period.title'), (close) => (
      <PeriodSheet value={{ from, to }} onChange={close} />
    ));
}

export function PeriodChip({ value, onChange }: Props) {
  const { t } = useTranslation();
  const askPeriod = useAskPeriod();
  return (
    <Chip
      isSet
      label={periodText(t, value)}
      onPress={async () => onChange((await askPeriod(value)) ?? value)}
    />
  );
}

/** For a list whose only filter is its period. */
export const PeriodBar = (props: Props) => (
  <View className="flex-row px-3 pb-2">
    <PeriodChip {...props} />
  </View>
);

const PRESETS = ['today', 'thisCycle', 'lastCycle', 'thisMonth'] as const;

function PeriodSheet({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [{ from, to }, setPeriod] = useState(value);
  const today = useToday();
  const periods = {
    today: { from: today, to: today },
    thisCycle: cycleOf(today),
    lastCycle: cycleBefore(today),
    thisMonth: monthOf(today),
  };
  return (
    <SheetBody>
      <Choices
        label={t('common.period.title')}
        options={PRESETS}
        nameOf={(preset) => t(`common.period.${preset}`)}
        value={PRESETS.find((preset) => periods[preset].from === from && periods[preset].to === to)}
        onChange={(preset) => onChange(periods[preset])}
      />
      <DayField
        label={t('common.period.from')}
        value={from}
        onChange={(day) => setPeriod({ from: day, to })}
      />
      <DayField
        label={t('common.period.to')}
        value={to}
        onChange={(day) => setPeriod({ from, to: day })}
        error={to < from ? t('problems.period_backwards') : undefined}
      />
      <Button
        label={t('common.done')}
        disabled={to < from}
        onPress={() => onChange({ from, to })}
      />
    </SheetBody>
  );
}
