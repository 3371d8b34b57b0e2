import { FREQUENCIES, subscriptionSchema, type Subscription } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { oneOf } from '@/components/feedback/one-of';
import { ChoiceField } from '@/components/fields/Choices';
import { DayField } from '@/components/fields/DayField';
import { PickerField } from '@/components/fields/PickerField';
import { SwitchField } from '@/components/fields/SwitchField';
import { NumberField } from '@/components/fields/TextField';
import { AddOrEdit } from '@/components/forms/AddOrEdit';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useRecordId } from '@/components/forms/use-record-id';
import type { ScreenProps } from '@/constants/screens';
import { useToday } from '@/store/hooks';
import { useParties } from '../parties/queries';
import { useProducts } from '../products/queries';
import {
  useDeleteSubscriptionMutation,
  useSaveSubscriptionMutation,
  useSubscriptionsQuery,
} from './queries';

export function SubscriptionFormScreen({ route }: ScreenProps<'SubscriptionForm'>) {
  const id = route.params?.id;
  return (
    <AddOrEdit
      id={id}
      query={oneOf(useSubscriptionsQuery(), id)}
      form={(subscription) => <SubscriptionForm subscription={subscription} />}
    />
  );
}

function SubscriptionForm({ subscription }: { subscription?: Subscription }) {
  const { t } = useTranslation();
  const form = useCheckedForm(subscriptionSchema, {
    id: useRecordId(),
    qty: 1,
    frequency: 'daily',
    startDate: useToday(),
    ...subscription,
  });
  const [save] = useSaveSubscriptionMutation();
  const [remove] = useDeleteSubscriptionMutation();
  return (
    <FormScreen
      title={t(subscription ? 'delivery.editSubscription' : 'delivery.addSubscription')}
      form={form}
      onSave={(valid) => save(valid).unwrap()}
      remove={
        subscription && {
          message: t('delivery.deleteSubscription'),
          run: () => remove(subscription.id).unwrap(),
        }
      }
    >
      {subscription && <SwitchField {...form.field('paused')} label={t('delivery.paused')} />}
      <PickerField
        {...form.field('customerId')}
        label={t('payments.parties.customer')}
        options={useParties('customer').options(subscription?.customerId)}
      />
      <PickerField
        {...form.field('productId')}
        label={t('products.product')}
        options={useProducts().options(subscription?.productId)}
      />
      <NumberField {...form.field('qty')} label={t('sales.quantity')} />
      <ChoiceField
        {...form.field('frequency')}
        label={t('delivery.frequency')}
        options={FREQUENCIES}
        nameOf={(each) => t(`delivery.frequencies.${each}`)}
      />
      <DayField {...form.field('startDate')} label={t('delivery.startDate')} />
    </FormScreen>
  );
}
