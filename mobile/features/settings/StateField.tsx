import { STATES } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/fields/Labelled';
import { PickerField } from '@/components/fields/PickerField';

export function StateField(field: Omit<FieldProps<string>, 'label'>) {
  const { t } = useTranslation();
  const options = STATES.map((state) => {
    const label = t(`states.${state}`);
    // The English name lets it be found with a Latin keyboard.
    return { value: state, label, subtitle: label === state ? null : state };
  });
  return <PickerField<string> {...field} label={t('profile.state')} options={options} />;
}
