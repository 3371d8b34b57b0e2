import { isDay, type Day } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fullDayText } from '@/i18n/wording';
import { useToday } from '@/store/hooks';
import { Labelled, Pill, type FieldProps } from './Labelled';

/** The browser's own date input shows only while in use. At rest, our pill writes the day first. */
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
          className="absolute inset-0 h-full w-full cursor-pointer rounded-full bg-field px-4 text-ink opacity-0 outline-none focus-within:opacity-100"
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onChange={({ target }) => isDay(target.value) && onChange(target.value)}
        />
      </View>
    </Labelled>
  );
}
