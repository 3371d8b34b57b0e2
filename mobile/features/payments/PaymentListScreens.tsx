import { formatRupees, voidSchema, type PartyType, type Payment } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { useSheet } from '@/components/dialogs/sheets';
import { Badge } from '@/components/feedback/Badge';
import { TextField } from '@/components/fields/TextField';
import { SheetForm } from '@/components/forms/SheetForm';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { dotted, fullDayText } from '@/i18n/wording';
import { useIsOffline } from '@/store/hooks';
import { usePaymentsInfiniteQuery, useVoidPaymentMutation } from './queries';
import { usePayees } from './use-payees';

export const MilkmanPaymentsScreen = () => <PaymentList partyType="milkman" />;
export const SupplierPaymentsScreen = () => <PaymentList partyType="supplier" />;
export const ReceiptsScreen = () => <PaymentList partyType="customer" />;

function PaymentList({ partyType }: { partyType: PartyType }) {
  const { t } = useTranslation();
  const go = useGo();
  const openSheet = useSheet();
  const isOffline = useIsOffline();
  const payees = usePayees(partyType);

  function row({ id, partyId, amount, mode, batchId, note, voidReason }: Payment) {
    const { label = '', code } = payees.find((payee) => payee.value === partyId) ?? {};
    const offerVoid = () =>
      openSheet(dotted(label, formatRupees(amount)), (close) => (
        <VoidSheet id={id} onVoided={() => close()} />
      ));
    return (
      <ListRow
        code={code}
        title={label}
        subtitle={dotted(
          t(`payments.modes.${mode}`),
          batchId && t('payments.bulk'),
          note,
          voidReason,
        )}
        figure={formatRupees(amount)}
        figureTone={voidReason ? 'muted' : 'ink'}
        note={voidReason ? <Badge tone="bad" label={t('payments.voided')} /> : null}
        onPress={voidReason || isOffline ? undefined : offerVoid}
      />
    );
  }

  return (
    <Screen title={t(`payments.lists.${partyType}`)}>
      <List
        query={usePaymentsInfiniteQuery({ partyType })}
        group={({ date }) => ({ title: fullDayText(t, date) })}
        row={row}
        add={{
          label: t(`payments.add.${partyType}`),
          onPress: () => go.navigate('PaymentForm', { partyType }),
        }}
        empty={{ icon: 'cash-outline', title: t('payments.empty') }}
      />
    </Screen>
  );
}

function VoidSheet({ id, onVoided }: { id: string; onVoided: () => void }) {
  const { t } = useTranslation();
  const form = useCheckedForm(voidSchema, { reason: '' });
  const [voidPayment] = useVoidPaymentMutation();
  return (
    <SheetForm
      form={form}
      action={t('payments.void')}
      onSave={({ reason }) => voidPayment({ id, reason }).unwrap().then(onVoided)}
    >
      <TextField
        {...form.field('reason')}
        label={t('payments.reason')}
        hint={t('payments.voidHint')}
      />
    </SheetForm>
  );
}
