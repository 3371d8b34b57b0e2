import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useConfirmDelete } from '@/components/dialogs/use-confirm';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { timeText } from '@/i18n/wording';
import { useIsOffline, useLanguage, useServices } from '@/store/hooks';
import { usePasskeysQuery, usePasskeyTicketMutation, useRemovePasskeyMutation } from './queries';

export function PasskeysScreen() {
  const { t } = useTranslation();
  const { device, session } = useServices();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const confirmDelete = useConfirmDelete();
  const passkeys = usePasskeysQuery();
  const [getTicket] = usePasskeyTicketMutation();
  const [removePasskey] = useRemovePasskeyMutation();

  async function add() {
    const { ticket } = await getTicket().unwrap();
    await device.passkeys.add(session.api, language, ticket);
    await passkeys.refetch();
  }

  async function remove(id: string) {
    if (await confirmDelete(t('passkeys.removeMessage'))) await removePasskey(id).unwrap();
  }

  return (
    <Screen title={t('passkeys.title')}>
      <List
        query={passkeys}
        add={{ label: t('passkeys.add'), onPress: add }}
        empty={{ icon: 'finger-print', title: t('passkeys.empty'), hint: t('passkeys.emptyHint') }}
        row={({ id, createdAt, lastUsedAt }) => (
          <ListRow
            icon="key-outline"
            title={t('passkeys.added', { time: timeText(t, createdAt) })}
            subtitle={
              lastUsedAt
                ? t('passkeys.used', { time: timeText(t, lastUsedAt) })
                : t('passkeys.unused')
            }
            end={
              <RoundButton
                icon="trash-outline"
                label={t('passkeys.remove')}
                disabled={isOffline}
                onPress={() => remove(id)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
