import {
  changedValues,
  formatReading,
  formatRupees,
  type EntryEvent,
  type EntryValues,
} from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SheetBody } from '@/components/dialogs/SheetBody';
import { useSheet } from '@/components/dialogs/sheets';
import { Loaded } from '@/components/feedback/Loaded';
import { Facts } from '@/components/layout/Facts';
import { Text } from '@/components/Text';
import { fullDayText, litresText, milkmanText, timeText } from '@/i18n/wording';
import { useMilkmanLabel } from '../milkmen/queries';
import { useEntryHistoryQuery } from './queries';

export function useShowHistory() {
  const { t } = useTranslation();
  const openSheet = useSheet();
  return (id: string) => openSheet(t('register.history'), () => <History id={id} />);
}

/** Gives each of an entry's values a label and its text. */
export function useEntryFacts() {
  const { t } = useTranslation();
  const milkmanLabel = useMilkmanLabel();
  return (
    entry: EntryValues,
  ): Record<keyof EntryValues, { label: string; value: string; isMain?: boolean }> => {
    const { code, title } = milkmanLabel(entry.milkmanId);
    return {
      milkmanId: { label: t('milk.milkman'), value: milkmanText({ code, name: title }) },
      date: { label: t('common.date'), value: fullDayText(t, entry.date) },
      shift: { label: t('milk.shiftLabel'), value: t(`milk.shift.${entry.shift}`) },
      milkType: { label: t('milk.typeLabel'), value: t(`milk.type.${entry.milkType}`) },
      qtyL: { label: t('milk.litres'), value: litresText(t, entry.qtyL) },
      fat: { label: t('milk.fat'), value: formatReading(entry.fat) },
      snf: { label: t('milk.snf'), value: formatReading(entry.snf) },
      clr: { label: t('milk.clr'), value: formatReading(entry.clr) },
      rate: { label: t('milk.rate'), value: formatRupees(entry.rate) },
      amount: { label: t('common.amount'), value: formatRupees(entry.amount), isMain: true },
    };
  };
}

function History({ id }: { id: string }) {
  return (
    <Loaded query={useEntryHistoryQuery(id)}>
      {({ items }) => (
        <SheetBody>
          {items.map((event, index) => <Event key={index} {...event} />).reverse()}
        </SheetBody>
      )}
    </Loaded>
  );
}

const MAIN_VALUES = ['qtyL', 'fat', 'snf', 'rate', 'amount'] as const;

function Event({ action, by, at, before, after }: EntryEvent) {
  const { t } = useTranslation();
  const factsOf = useEntryFacts();
  const now = factsOf(after);
  const facts = (before ? changedValues(before, after) : MAIN_VALUES).map((name) => ({
    label: now[name].label,
    value: before ? `${factsOf(before)[name].value} → ${now[name].value}` : now[name].value,
  }));
  return (
    <View className="gap-1">
      <View className="px-1">
        <Text bold>{t(`register.actions.${action}`, { by })}</Text>
        <Text size="label" tone="muted">
          {timeText(t, at)}
        </Text>
      </View>
      <Facts facts={facts} />
    </View>
  );
}
