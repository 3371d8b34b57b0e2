import { SHIFTS, type DatedShift } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Choices } from './Choices';
import { DayField } from './DayField';
import type { FieldProps } from './Labelled';

export function ShiftFields({
  value,
  onChange,
  ...labelled
}: FieldProps<DatedShift> & { value: DatedShift }) {
  const { t } = useTranslation();
  return (
    <>
      <DayField
        {...labelled}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
      />
      <Choices
        label={t('milk.shiftLabel')}
        options={SHIFTS}
        nameOf={(shift) => t(`milk.shift.${shift}`)}
        value={value.shift}
        onChange={(shift) => onChange({ ...value, shift })}
      />
    </>
  );
}
