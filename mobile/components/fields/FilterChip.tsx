import { useTranslation } from 'react-i18next';
import { Chip } from '../buttons/Chip';
import { useChoose, type Option } from '../dialogs/use-choose';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  /** Null lets everything through. */
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value> | null) => void;
}

export function FilterChip<Value>({ label, options, value, onChange }: Props<Value>) {
  const { t } = useTranslation();
  const choose = useChoose();
  const chosen = options.find((option) => option.value === value);

  async function pick() {
    const answer = await choose<Value | null>(
      label,
      [{ value: null, label: t('common.all') }, ...options],
      value,
    );
    if (answer !== undefined) onChange(answer);
  }
  return <Chip label={chosen?.label ?? label} isSet={Boolean(chosen)} onPress={pick} />;
}
