import { formatRupees, PLAN_LIMITS, sum, type RemindedDue } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { itemsIn, List } from '@/components/lists/List';
import { useGo } from '@/components/navigation/use-go';
import { Text } from '@/components/Text';
import { dotted, timeText } from '@/i18n/wording';
import { ProblemError } from '@/services/problem-error';
import { useCan, useIsOffline, useLanguage, useMember } from '@/store/hooks';
import { useDuesQuery, useRemindMutation } from './queries';
export function DuesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const hasSms = PLAN_LIMITS[useMember().business.plan].sms;
  const mayUpgrade = useCan('manageBusiness');
  const query = useDuesQuery();
  const totalOf = (kind: string) =>
    sum(itemsIn(query.currentData).flatMap((party) => (party.kind === kind ? party.due : [])));
  return (
    <Screen title={t('accounts.dues')}>
      {!hasSms && (
        <Toolbar>
          <Notice
            tone="plum"
            text={t('accounts.upgradeForSms')}
            onPress={mayUpgrade ? () => go.navigate('Plan') : undefined}
          />
        </Toolbar>
      )}
      <List
        query={query}
        group={({ kind }) => ({
          title: t(`accounts.owes.${kind}`),
          figure: formatRupees(totalOf(kind)),
        })}
        row={(party) => <DueRow key={party.partyId} {...party} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('accounts.noDues'),
          hint: t('accounts.noDuesHint'),
        }}
      />
    </Screen>
  );
}

function DueRow({ partyId, name, due, lastReminder }: RemindedDue) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const [remind] = useRemindMutation();

  async function sendSms() {
    const { failure } = await remind({ partyId, dueAmount: due, language }).unwrap();
    if (failure) throw new ProblemError({ code: failure });
  }

  return (
    <View className="mx-3 flex-row items-center gap-2 border-b border-line py-2">
      <View className="flex-1">
        <Text bold numberOfLines={2}>
          {name}
        </Text>
        <Text bold tone="plum">
          {dotted(formatRupees(due), due < 0 && t('ledger.advance'))}
        </Text>
        <Text size="label" tone={lastReminder?.status === 'failed' ? 'bad' : 'muted'}>
          {lastReminder
            ? dotted(t(`accounts.sms.${lastReminder.status}`), timeText(t, lastReminder.sentAt))
            : t('accounts.noReminder')}
        </Text>
      </View>
      {due > 0 && (
        <Button
          look="outline"
          icon="chatbubble-outline"
          label={t('accounts.sendSms')}
          disabled={isOffline}
          onPress={sendSms}
        />
      )}
    </View>
  );
}
