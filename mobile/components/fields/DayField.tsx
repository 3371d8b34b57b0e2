import { dayOf, type Day } from '@dohani/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { fullDayText } from '@/i18n/wording';
import { useToday } from '@/store/hooks';
import { useStableHandler } from '../use-stable-handler';
import { SchemeContext } from '../theme';
import { Labelled, PillButton, type FieldProps } from './Labelled';

/** Android shows the calendar as a dialog, and iOS under the field. */
export function DayField({ value, onChange, ...labelled }: FieldProps<Day>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const day = value ?? today;

  // Given a new handler, Android's open calendar jumps back to the day that it opened on.
  const close = useCallback(() => setIsOpen(false), []);
  const change = useStableHandler(onChange);
  const pick = useCallback(
    (_event: unknown, picked: Date) => {
      close();
      change(dayOf(picked));
    },
    [change, close],
  );

  return (
    <Labelled {...labelled}>
      <PillButton
        label={labelled.label}
        text={fullDayText(t, day)}
        icon="calendar-outline"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          value={moment(day).toDate()}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={use(SchemeContext)}
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </Labelled>
  );
}
