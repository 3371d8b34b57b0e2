import { billTermsSchema, formatRupees, type BillDetail } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useSheet } from '@/components/dialogs/sheets';
import { useMenu } from '@/components/dialogs/use-choose';
import { useConfirm, useConfirmDelete } from '@/components/dialogs/use-confirm';
import { SheetForm } from '@/components/forms/SheetForm';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { Facts } from '@/components/layout/Facts';
import { Row } from '@/components/layout/Row';
import { LoadedScreen, Screen } from '@/components/layout/Screen';
import { ListHeading, ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/constants/screens';
import { dotted, periodText, readingsText, shiftText } from '@/i18n/wording';
import { useIsOffline } from '@/store/hooks';
import { useMilkmanLabel } from '../milkmen/queries';
import { balanceNote, billSums } from './bill-paper';
import { BillStatusBadge } from './BillStatusBadge';
import { BillTermsFields } from './BillTermsFields';
import {
  useBillQuery,
  useCancelBillMutation,
  useDeleteBillMutation,
  useSaveBillTermsMutation,
} from './queries';
import { useBillActions } from './use-bill-actions';

export function BillScreen({ route }: ScreenProps<'Bill'>) {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('bills.bill')} query={useBillQuery(route.params.id)}>
      {(bill) => <Breakdown bill={bill} />}
    </LoadedScreen>
  );
}

function Breakdown({ bill }: { bill: BillDetail }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const actions = useBillActions();
  const title = `${t('bills.bill')} ${bill.number}`;
  return (
    <Screen
      title={title}
      action={bill.status !== 'cancelled' && <BillMenu bill={bill} />}
      footer={
        <>
          <Row>
            <Button
              inRow
              look="outline"
              icon="share-social-outline"
              label={t('printers.sharePdf')}
              onPress={() => actions.sharePdf(title, [bill])}
            />
            <Button
              inRow
              look="outline"
              icon="print-outline"
              label={t('printers.print')}
              onPress={() => actions.print(bill)}
            />
          </Row>
          {bill.status === 'draft' && (
            <Button
              label={t('bills.finalize')}
              disabled={isOffline}
              onPress={() => actions.finalize([bill])}
            />
          )}
        </>
      }
    >
      <ScrollView tabIndex={0}>
        <ListRow
          {...useMilkmanLabel()(bill.milkmanId)}
          subtitle={periodText(t, bill)}
          end={<BillStatusBadge status={bill.status} />}
        />
        <View className="gap-1 px-3 pt-3">
          <Facts facts={billSums(t, bill)} />
          <Text size="label" tone="muted" className="px-1">
            {balanceNote(t, bill)}
          </Text>
        </View>
        <ListHeading title={t('milk.entries', { count: bill.lines.length })} />
        {bill.lines.map((line, index) => (
          <ListRow
            key={index}
            title={shiftText(t, line)}
            subtitle={dotted(t(`milk.type.${line.milkType}`), readingsText(t, line))}
            figure={formatRupees(line.amount)}
            note={t('milk.perLitre', { rate: formatRupees(line.rate) })}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

function BillMenu({ bill }: { bill: BillDetail }) {
  const { t } = useTranslation();
  const go = useGo();
  const menu = useMenu();
  const openSheet = useSheet();
  const confirm = useConfirm();
  const confirmDelete = useConfirmDelete();
  const [cancelBill] = useCancelBillMutation();
  const [deleteBill] = useDeleteBillMutation();
  const isDraft = bill.status === 'draft';

  async function cancel() {
    const action = t('bills.cancel');
    if (
      await confirm({
        title: action,
        message: t('bills.cancelMessage', { net: formatRupees(bill.net) }),
        action,
        isDestructive: true,
      })
    )
      await cancelBill(bill.id).unwrap();
  }

  async function remove() {
    if (!(await confirmDelete(t('bills.deleteMessage')))) return;
    await deleteBill(bill.id).unwrap();
    go.goBack();
  }

  const showMenu = () =>
    menu(bill.number, [
      isDraft && {
        icon: 'create-outline',
        label: t('bills.editTerms'),
        value: () =>
          openSheet(t('bills.editTerms'), (close) => (
            <TermsSheet bill={bill} onSaved={() => close()} />
          )),
      },
      isDraft && { icon: 'trash-outline', label: t('common.delete'), value: remove },
      !isDraft && { icon: 'close-circle-outline', label: t('bills.cancel'), value: cancel },
    ]);
  return (
    <RoundButton
      icon="ellipsis-vertical"
      label={t('common.options')}
      disabled={useIsOffline()}
      onPress={showMenu}
    />
  );
}

function TermsSheet({
  bill: { id, layout, headLoad, otherCharges },
  onSaved,
}: {
  bill: BillDetail;
  onSaved: () => void;
}) {
  const { t } = useTranslation();
  const form = useCheckedForm(billTermsSchema, { layout, headLoad, otherCharges });
  const [save] = useSaveBillTermsMutation();
  return (
    <SheetForm
      form={form}
      action={t('common.save')}
      onSave={(terms) =>
        save({ id, ...terms })
          .unwrap()
          .then(onSaved)
      }
    >
      <BillTermsFields
        layout={form.field('layout')}
        headLoad={form.field('headLoad')}
        otherCharges={form.field('otherCharges')}
      />
    </SheetForm>
  );
}
