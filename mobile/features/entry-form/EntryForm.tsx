import {
  formatRate,
  formatReading,
  formatRupees,
  settledBadField,
  shownText,
  type EntryField,
} from '@dohani/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useIsCovered } from '@/components/dialogs/sheets';
import { Icon } from '@/components/Icon';
import { Keypad } from '@/components/keypad/Keypad';
import { KeypadField } from '@/components/keypad/KeypadField';
import { useStableHandler } from '@/components/keypad/use-stable-handler';
import { Columns, Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { readingsText } from '@/i18n/wording';
import { EntryNotice } from './EntryNotice';
import { useEntryForm, type EntryFormOptions, type EntryFormState } from './use-entry-form';

const NOTHING_YET = '—';

/** The fields and keypad for a new entry or a correction. `children` fill the space between them. */
export function EntryForm({ children, ...options }: EntryFormOptions & { children?: ReactNode }) {
  const { t } = useTranslation();
  const form = useEntryForm(options);
  const press = useStableHandler(form.press);
  const isCovered = useIsCovered();
  const takesFocus = useIsFocused() && !isCovered;
  const { view } = form;
  const { typing, showsProblem } = form.draft;

  const badField =
    showsProblem && view.problems[typing.field]
      ? typing.field
      : settledBadField(typing, view.problems);

  const field = (name: EntryField) => ({
    label: t(`milk.field.${name}`),
    text: shownText(typing, name),
    isActive: typing.field === name,
    hasError: badField === name,
    takesFocus,
    onActivate: () => form.activate(name),
    onEdit: (text: string) => form.edit(name, text),
    onEnter: () => press('main'),
  });
  const chartRate = view.lookup?.rate ? formatRate(view.lookup.rate) : '';

  return (
    <View className="flex-1">
      <View className="gap-1.5 px-3 py-1.5">
        <Row>
          <View className="w-20">
            <KeypadField {...field('code')} />
          </View>
          <MilkmanLine {...form} />
          <RoundButton
            icon="search-outline"
            label={t('collect.findMilkman')}
            onPress={form.findMilkman}
          />
        </Row>
        <Columns>
          <KeypadField {...field('litres')} />
          <KeypadField {...field('fat')} />
          <KeypadField {...field(typing.typedReading)} />
        </Columns>
        <Columns>
          <DerivedReading {...form} />
          <KeypadField
            {...field('rate')}
            icon="create-outline"
            placeholder={chartRate}
            tone={view.rateOverridden ? 'plum' : 'ink'}
            text={typing.keys.rate || (typing.field === 'rate' ? '' : chartRate)}
          />
          <View className="pl-1 pt-1">
            <Text size="label" tone="muted">
              {t('common.amount')}
            </Text>
            <Text
              bold
              size={(view.amount ?? 0) < 10_000 ? 'figure' : 'small'}
              tone="plum"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {view.amount === null ? NOTHING_YET : formatRupees(view.amount)}
            </Text>
          </View>
        </Columns>
      </View>
      <View className="flex-1 overflow-hidden">
        <View className="px-3">
          <EntryNotice {...form} problem={badField && view.problems[badField]} />
        </View>
        {children}
      </View>
      <Keypad
        onKey={press}
        sideIcon="swap-horizontal"
        sideLabel={t(`milk.type.${view.milkType}`)}
        mainLabel={t(view.missing.length === 0 ? 'collect.saveKey' : 'common.next')}
      />
    </View>
  );
}

function MilkmanLine({ view: { milkman, mayDeliver, last }, draft }: EntryFormState) {
  const { t } = useTranslation();
  const { code } = draft.typing.keys;
  if (!milkman) {
    return (
      <Text size="small" tone={code ? 'bad' : 'muted'} className="flex-1">
        {code ? t('collect.unknownCode', { code }) : t('collect.typeCode')}
      </Text>
    );
  }
  const history = last
    ? t('collect.last', { readings: readingsText(t, last) })
    : t('collect.firstEntry');
  return (
    <View aria-live="polite" className="flex-1">
      <Text size="title" bold numberOfLines={1}>
        {milkman.name}
      </Text>
      <Text size="label" tone={mayDeliver ? 'muted' : 'bad'} numberOfLines={1}>
        {mayDeliver ? history : t('collect.inactive')}
      </Text>
    </View>
  );
}

function DerivedReading({ view: { readings, chart }, draft, swapReading }: EntryFormState) {
  const { t } = useTranslation();
  const derived = draft.typing.typedReading === 'snf' ? 'clr' : 'snf';
  const canSwap = chart?.mode === 'fat_clr' || derived === 'snf';
  const name = t(`milk.${derived}`);
  return (
    <Pressable
      role={canSwap ? 'button' : undefined}
      accessibilityHint={t('collect.typeInstead', { reading: name })}
      disabled={!canSwap}
      onPress={swapReading}
      className="h-[54px] pl-3 pt-1 active:opacity-60"
    >
      <View className="flex-row items-center gap-1">
        <Text size="label" tone="muted">
          {name}
        </Text>
        {canSwap && <Icon name="create-outline" size={11} tone="muted" />}
      </View>
      <Text size="figure" bold>
        {readings ? formatReading(readings[derived]) : NOTHING_YET}
      </Text>
    </Pressable>
  );
}
