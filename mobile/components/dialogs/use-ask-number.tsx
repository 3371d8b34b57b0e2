import { useTranslation } from 'react-i18next';
import { object, type NumberSchema } from 'yup';
import { NumberField } from '../fields/TextField';
import { SheetForm } from '../forms/SheetForm';
import { useCheckedForm } from '../forms/use-checked-form';
import { useSheet } from './sheets';

export function useAskNumber() {
  const openSheet = useSheet();
  return (title: string, label: string, rule: NumberSchema<number>) =>
    openSheet<number>(title, (close) => <NumberSheet label={label} rule={rule} onAnswer={close} />);
}

interface Props {
  label: string;
  rule: NumberSchema<number>;
  onAnswer: (value: number) => void;
}

function NumberSheet({ label, rule, onAnswer }: Props) {
  const { t } = useTranslation();
  const form = useCheckedForm(object({ value: rule }), {});
  const answer = ({ value }: { value: number }) => onAnswer(value);
  return (
    <SheetForm form={form} action={t('common.done')} onSave={answer}>
      <NumberField
        {...form.field('value')}
        label={label}
        autoFocus
        onSubmitEditing={() => void form.submit(answer)}
      />
    </SheetForm>
  );
}
