import {
  editText,
  emptyTyping,
  focusField,
  formatReading,
  formatRupees,
  nextMilkType,
  pressBackspace,
  pressKey,
  settledBadField,
  shiftAt,
  shownText,
  typedValues,
  withTypedReading,
  type ClrConstants,
  type EntryField,
  type MilkType,
  type RateChart,
  type TypedValues,
  type Typing,
} from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useSheet } from '@/components/dialogs/sheets';
import { Notice, ProblemNotice } from '@/components/feedback/Notice';
import { Keypad, type KeypadKey } from '@/components/keypad/Keypad';
import { KeypadField } from '@/components/keypad/KeypadField';
import { Text } from '@/components/Text';
import { dotted } from '@/i18n/wording';
import { useMember, useServices } from '@/store/hooks';
import { cellText, noRateText } from './chart-wording';
import type { ChartsInForce } from './queries';

interface Props {
  /** One chart, or the chart for each milk type. */
  source: RateChart | ChartsInForce;
  constants: ClrConstants;
}

export function useLookup() {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const { business } = useMember();
  return (source: Props['source']) =>
    openSheet(t('charts.lookup.title'), () => <Lookup source={source} constants={business} />);
}

function Lookup({ source, constants }: Props) {
  const { t } = useTranslation();
  const { clock } = useServices().session;
  const [milkType, setMilkType] = useState<MilkType>('cow');
  const [typing, setTyping] = useState(emptyTyping('fat'));
  const { typedReading } = typing;
  const other = typedReading === 'snf' ? 'clr' : 'snf';
  const isOneChart = 'id' in source;
  const chart = isOneChart ? source : source[milkType];
  const values = typedValues(typing, { ...shiftAt(clock.now()), milkType, chart, constants });
  const isNext = typing.field === 'fat' && !values.readings;

  function press(key: KeypadKey) {
    if (key === 'side') setMilkType(nextMilkType);
    else if (key === 'backspace') setTyping((now) => pressBackspace(now, 'fat'));
    else if (key !== 'main') setTyping((now) => pressKey(now, key));
    else if (!isNext) setTyping(withTypedReading(emptyTyping('fat'), typedReading));
    else if (typing.keys.fat) setTyping(focusField(typing, typedReading));
  }

  const field = (name: EntryField) => (
    <View className="flex-1">
      <KeypadField
        label={t(`milk.field.${name}`)}
        text={shownText(typing, name)}
        isActive={typing.field === name}
        onActivate={() => setTyping(focusField(typing, name))}
        onEdit={(text) => setTyping((now) => editText(now, name, text))}
        onEnter={() => press('main')}
      />
    </View>
  );

  return (
    <View className="gap-1.5 pb-2">
      <View aria-live="polite" className="min-h-20 justify-center px-3">
        <Answer {...values} typing={typing} chart={chart} milkType={milkType} />
      </View>
      <View className="flex-row items-center gap-2 px-3">
        {field('fat')}
        {field(typedReading)}
        {(chart?.mode === 'fat_clr' || other === 'snf') && (
          <RoundButton
            icon="swap-horizontal"
            label={t('collect.typeInstead', { reading: t(`milk.${other}`) })}
            onPress={() => setTyping(withTypedReading(typing, other))}
          />
        )}
      </View>
      <Keypad
        onKey={press}
        mainLabel={t(isNext ? 'common.next' : 'common.clear')}
        sideIcon={isOneChart ? 'grid-outline' : 'swap-horizontal'}
        sideLabel={t(`milk.type.${isOneChart ? source.milkType : milkType}`)}
      />
    </View>
  );
}

interface AnswerProps extends TypedValues {
  typing: Typing;
  chart: RateChart | null;
  milkType: MilkType;
}

function Answer({ typing, readings, lookup, problems, chart, milkType }: AnswerProps) {
  const { t } = useTranslation();
  const badField = settledBadField(typing, problems);
  const code = badField && problems[badField];
  if (code) return <ProblemNotice problem={{ code }} />;
  if (!readings || !lookup) {
    return (
      <Text tone="muted" className="text-center">
        {t('charts.lookup.prompt', { reading: t(`milk.${typing.typedReading}`) })}
      </Text>
    );
  }
  if (lookup.rate === null)
    return <Notice text={noRateText(t, lookup.reason, { chart, milkType, readings })} />;

  const unused = chart?.mode === 'fat_clr' ? 'snf' : 'clr';
  const cell = cellText(t, lookup.cell ?? { fat: readings.fat, col: readings.snf }, chart?.mode);
  return (
    <View className="items-center">
      <View className="flex-row items-baseline gap-2">
        <Text size="hero" bold tone="plum">
          {formatRupees(lookup.rate)}
        </Text>
        <Text tone="muted">{t('charts.lookup.perLitre')}</Text>
      </View>
      <Text size="label" tone="muted" className="text-center">
        {dotted(chart?.name, cell, `${t(`milk.${unused}`)} ${formatReading(readings[unused])}`)}
      </Text>
    </View>
  );
}
