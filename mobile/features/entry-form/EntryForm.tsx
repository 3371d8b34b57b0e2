import { formatRate, settledBadField, shownText, type EntryField } from '@dohani/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCovered } from '@/components/dialogs/sheets';
import { Keypad } from '@/components/keypad/Keypad';
import { KeypadField } from '@/components/keypad/KeypadField';
import { useStableHandler } from '@/components/use-stable-handler';
import { Columns, Row } from '@/components/layout/Row';
import { Amount, DerivedReading, MilkmanLine } from './EntryFigures';
import { EntryNotice } from './EntryNotice';
import { useEntryForm, type EntryFormOptions } from './use-entry-form';

/** The fields and keypad for a new entry or a correction. `children` fill the space between them. */
export function EntryForm({ children, ...options }: EntryFormOptions & { children?: ReactNode }) {
  const { t } = useTranslation();
  const form = useEntryForm(options);
  const press = useStableHandler(form.press);
  const findMilkman = useStableHandler(form.findMilkman);
  const swapReading = useStableHandler(form.swapReading);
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
  const derived = typing.typedReading === 'snf' ? 'clr' : 'snf';
  const chartRate = view.lookup?.rate ? formatRate(view.lookup.rate) : '';

  return (
    <View className="flex-1">
      <View className="gap-1.5 px-3 py-1.5">
        <Row>
          <View className="w-20">
            <KeypadField {...field('code')} />
          </View>
          <MilkmanLine
            code={typing.keys.code}
            milkman={view.milkman}
            last={view.last}
            mayDeliver={view.mayDeliver}
            onFind={findMilkman}
          />
        </Row>
        <Columns>
          <KeypadField {...field('litres')} />
          <KeypadField {...field('fat')} />
          <KeypadField {...field(typing.typedReading)} />
        </Columns>
        <Columns>
          <DerivedReading
            name={derived}
            value={view.readings?.[derived]}
            onSwap={view.chart?.mode === 'fat_clr' || derived === 'snf' ? swapReading : undefined}
          />
          <KeypadField
            {...field('rate')}
            icon="create-outline"
            placeholder={chartRate}
            tone={view.rateOverridden ? 'plum' : 'ink'}
            text={typing.keys.rate || (typing.field === 'rate' ? '' : chartRate)}
          />
          <Amount amount={view.amount} />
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
