import { isDay, type Day } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fullDayText } from '@/i18n/wording';
import { useToday } from '@/store/hooks';
import { Labelled, Pill, type FieldProps } from './Labelled';

/** The browser's own date input lies unseen over our pill, which writes the day before the month. */
export function DayField({ value, onChange, ...labelled }: FieldProps<Day>) {
  const { t } = useTranslation();
  const today = useToday();
  const day = value ?? today;
  return (
    <Labelled {...labelled}>
      <View className="rounded-full outline-2 outline-ink focus-within:outline">
        <Pill text={fullDayText(t, day)} icon="calendar-outline" />
        <input
          type="date"
          aria-label={labelled.label}
          value={day}
          className="absolute inset-0 h-full w-full cursor-pointer opacity-0"
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onChange={({ target }) => isDay(target.value) && onChange(target.value)}
        />
      </View>
    </Labelled>
  );
}
