import { formatRupees, PAYMENT_MODES, paymentSchema } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/fields/Choices';
import { DayField } from '@/components/fields/DayField';
import { PickerField } from '@/components/fields/PickerField';
import { NumberField, TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useRecordId } from '@/components/forms/use-record-id';
import type { ScreenProps } from '@/constants/screens';
import { useToday } from '@/store/hooks';
import { usePayMutation } from './queries';
import { useBalanceOf, usePayees } from './use-payees';

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>) {
  const { t } = useTranslation();
  const { partyType, partyId } = route.params;
  const form = useCheckedForm(paymentSchema, {
    id: useRecordId(),
    partyType,
    partyId,
    mode: 'cash',
    date: useToday(),
  });
  const balance = useBalanceOf(partyType, form.values.partyId);
  const [pay] = usePayMutation();
  return (
    <FormScreen
      title={t(`payments.add.${partyType}`)}
      form={form}
      onSave={(payment) => pay(payment).unwrap()}
    >
      <PickerField
        {...form.field('partyId')}
        label={t(`payments.parties.${partyType}`)}
        options={usePayees(partyType)}
        hint={
          balance === undefined
            ? undefined
            : t('payments.balanceIs', { amount: formatRupees(balance) })
        }
      />
      <NumberField {...form.field('amount')} label={t('common.amount')} />
      <ChoiceField
        {...form.field('mode')}
        label={t('payments.mode')}
        options={PAYMENT_MODES}
        nameOf={(mode) => t(`payments.modes.${mode}`)}
      />
      <DayField {...form.field('date')} label={t('common.date')} />
      <TextField {...form.field('note')} label={t('payments.note')} />
    </FormScreen>
  );
}
