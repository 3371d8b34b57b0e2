import { shiftAt, type DatedShift } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Chip } from '@/components/buttons/Chip';
import { SheetBody } from '@/components/dialogs/SheetBody';
import { useSheet } from '@/components/dialogs/sheets';
import { ShiftFields } from '@/components/fields/ShiftFields';
import { shiftText } from '@/i18n/wording';
import { useServices } from '@/store/hooks';

interface Props {
  value: DatedShift;
  onChange: (when: DatedShift) => void;
}

export function useAskShift({ value, onChange }: Props) {
  const { t } = useTranslation();
  const openSheet = useSheet();
  return async () => {
    const chosen = await openSheet<DatedShift>(t('collect.chooseShift'), (close) => (
      <ShiftSheet value={value} onChange={close} />
    ));
    if (chosen) onChange(chosen);
  };
}

export function ShiftChip({ isSet, ...props }: Props & { isSet?: boolean }) {
  const { t } = useTranslation();
  const { value } = props;
  return (
    <Chip
      icon={value.shift === 'AM' ? 'sunny-outline' : 'moon-outline'}
      label={shiftText(t, value)}
      isSet={isSet}
      onPress={useAskShift(props)}
    />
  );
}

function ShiftSheet({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { clock } = useServices().session;
  const [when, setWhen] = useState(value);
  const now = clock.isInDoubt() ? null : shiftAt(clock.now());
  const isFuture = now !== null && when.date > now.date;
  return (
    <SheetBody>
      <ShiftFields
        label={t('common.date')}
        value={when}
        onChange={setWhen}
        error={isFuture ? t('problems.future_date') : undefined}
      />
      <Button label={t('common.done')} disabled={isFuture} onPress={() => onChange(when)} />
      {now && (
        <Button look="outline" label={t('collect.currentShift')} onPress={() => onChange(now)} />
      )}
    </SheetBody>
  );
}
