import { formatRupees, PAYMENT_MODES } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { useConfirm } from '@/components/dialogs/use-confirm';
import { ProblemNotice } from '@/components/feedback/Notice';
import { Choices } from '@/components/fields/Choices';
import { DayField } from '@/components/fields/DayField';
import { TextBox } from '@/components/fields/TextField';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import { milkmanText } from '@/i18n/wording';
import { useIsOffline } from '@/store/hooks';
import { useMilkmanLabel } from '../milkmen/queries';
import { useBulkPayment, type Share } from './use-bulk-payment';

export function BulkPaymentScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const isOffline = useIsOffline();
  const milkmanLabel = useMilkmanLabel();
  const bulk = useBulkPayment();
  const { shares, ticked } = bulk;
  const allowLeaving = useLeaveGuard(bulk.isChanged);
  const confirm = useConfirm();
  const payLabel = t('payments.payAll', { amount: formatRupees(bulk.total), count: ticked.length });
  const allTicked = ticked.length === shares.length;

  async function pay() {
    if (
      !(await confirm({
        title: payLabel,
        message: t('payments.bulkMessage', { mode: t(`payments.modes.${bulk.mode.value}`) }),
        action: t('payments.pay'),
      }))
    )
      return;
    await bulk.pay();
    allowLeaving();
    go.replace('MilkmanPayments');
  }

  function row(share: Share) {
    const { code = null, title: name } = milkmanLabel(share.milkmanId);
    return (
      <View className="flex-row items-center pr-3">
        <View className="flex-1">
          <ListRow
            title={milkmanText({ code, name })}
            subtitle={t('payments.balanceIs', { amount: formatRupees(share.balance) })}
            isTicked={share.isTicked}
            onPress={() => bulk.choose([share], { isTicked: !share.isTicked })}
          />
        </View>
        <View className="w-32">
          {share.isTicked && (
            <TextBox
              key={share.milkmanId}
              label={`${t('common.amount')}: ${name}`}
              inputMode="decimal"
              selectTextOnFocus
              value={share.text}
              hasError={share.amount === null}
              onChange={(text) => bulk.choose([share], { text })}
            />
          )}
        </View>
      </View>
    );
  }

  const header = (
    <>
      <Toolbar>
        <Choices
          {...bulk.mode}
          label={t('payments.mode')}
          options={PAYMENT_MODES}
          nameOf={(mode) => t(`payments.modes.${mode}`)}
        />
        <DayField {...bulk.date} label={t('common.date')} />
      </Toolbar>
      <ListRow
        title={t('bills.allMilkmen')}
        isTicked={allTicked}
        onPress={() => bulk.choose(shares, { isTicked: !allTicked })}
      />
    </>
  );

  return (
    <Screen
      title={t('payments.bulk')}
      footer={
        shares.length > 0 && (
          <>
            {!bulk.isValid && ticked.length > 0 && (
              <ProblemNotice problem={{ code: 'amount_out_of_range' }} />
            )}
            <Button label={payLabel} disabled={!bulk.isValid || isOffline} onPress={pay} />
          </>
        )
      }
    >
      <List
        query={bulk.query}
        row={row}
        header={shares.length > 0 ? header : undefined}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('payments.nobodyDue'),
          hint: t('payments.nobodyDueHint'),
        }}
      />
    </Screen>
  );
}
