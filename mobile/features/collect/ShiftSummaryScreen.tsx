import { addDays, MILK_TYPES, totalsOf, type Collection } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Loaded } from '@/components/feedback/Loaded';
import { Screen } from '@/components/layout/Screen';
import { ListHeading, ListRow } from '@/components/lists/ListRow';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/constants/screens';
import { readingsText, shiftText } from '@/i18n/wording';
import { useShiftEntriesQuery } from '../entry-form/queries';
import { useMilkmanLabel } from '../milkmen/queries';
import { MilkTotalsBar } from '../register/MilkTotalsBar';

export function ShiftSummaryScreen({ route }: ScreenProps<'ShiftSummary'>) {
  const { t } = useTranslation();
  const milkmanLabel = useMilkmanLabel();
  const { date, shift } = route.params;
  const today = useShiftEntriesQuery({ date, shift });
  const yesterday = useShiftEntriesQuery({ date: addDays(date, -1), shift });

  const subtotal = (title: string, entries: Collection[], figure?: string) => (
    <View key={title}>
      <ListHeading title={title} figure={figure} />
      <View className="px-3 pt-1">
        <MilkTotalsBar totals={totalsOf(entries)} />
      </View>
    </View>
  );

  function drawAbsent(entries: Collection[], earlier: Collection[]) {
    const absent = new Map(earlier.map((entry) => [entry.milkmanId, entry]));
    entries.forEach((entry) => absent.delete(entry.milkmanId));
    if (absent.size === 0)
      return (
        <Text size="small" className="p-3">
          {t('collect.nobodyAbsent')}
        </Text>
      );
    return [...absent.values()]
      .reverse()
      .map((entry) => (
        <ListRow
          key={entry.id}
          {...milkmanLabel(entry.milkmanId)}
          subtitle={readingsText(t, entry)}
        />
      ));
  }

  return (
    <Screen title={t('collect.summary')}>
      <Loaded query={today}>
        {(entries) => (
          <ScrollView tabIndex={0}>
            {subtotal(t('collect.allMilk'), entries, shiftText(t, { date, shift }))}
            {MILK_TYPES.map((type) =>
              subtotal(
                t(`milk.type.${type}`),
                entries.filter((entry) => entry.milkType === type),
              ),
            )}
            <ListHeading title={t('collect.absent')} />
            <Loaded query={yesterday}>{(earlier) => drawAbsent(entries, earlier)}</Loaded>
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
