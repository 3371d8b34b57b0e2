import { addDays, MILK_TYPES, totalsOf, type Collection } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/feedback/Loaded';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListHeading, ListRow } from '@/components/lists/ListRow';
import type { ScreenProps } from '@/constants/screens';
import { readingsText, shiftText } from '@/i18n/wording';
import { useShiftEntriesQuery } from '../entry-form/queries';
import { useMilkmanLabel } from '../milkmen/queries';
import { MilkTotalsBar } from '../register/MilkTotalsBar';

/** One of yesterday's entries for each milkman who has none today. */
function absentees(today: Collection[], yesterday: Collection[]): Collection[] {
  const absent = new Map(yesterday.map((entry) => [entry.milkmanId, entry]));
  today.forEach((entry) => absent.delete(entry.milkmanId));
  return [...absent.values()].reverse();
}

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

  const header = (entries: Collection[]) => (
    <View>
      {subtotal(t('collect.allMilk'), entries, shiftText(t, { date, shift }))}
      {MILK_TYPES.map((type) =>
        subtotal(
          t(`milk.type.${type}`),
          entries.filter((entry) => entry.milkType === type),
        ),
      )}
      <ListHeading title={t('collect.absent')} />
    </View>
  );

  return (
    <Screen title={t('collect.summary')}>
      <Loaded query={today}>
        {(entries) => (
          <List
            query={{
              ...yesterday,
              currentData: yesterday.currentData && absentees(entries, yesterday.currentData),
            }}
            header={header(entries)}
            empty={{ icon: 'checkmark-done', title: t('collect.nobodyAbsent') }}
            row={(entry) => (
              <ListRow {...milkmanLabel(entry.milkmanId)} subtitle={readingsText(t, entry)} />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
