import { useTranslation } from 'react-i18next';
import { useChoose, type Option } from '../dialogs/use-choose';
import { Labelled, PillButton, type FieldProps } from './Labelled';

/** One of many options, picked in a sheet. */
export function PickerField<Value>({
  options,
  value,
  onChange,
  ...labelled
}: FieldProps<NoInfer<Value>> & { options: Option<Value>[] }) {
  const { t } = useTranslation();
  const choose = useChoose();
  const chosen = options.find((option) => option.value === value);

  async function pick() {
    const answer = await choose(labelled.label, options, chosen?.value);
    if (answer !== undefined) onChange(answer);
  }

  return (
    <Labelled {...labelled}>
      <PillButton
        label={labelled.label}
        text={chosen?.label ?? t('common.choose')}
        isBlank={!chosen}
        icon="chevron-down"
        onPress={pick}
      />
    </Labelled>
  );
}
