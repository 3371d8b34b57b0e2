import { ROLES, type Teammate } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { useChoose, useMenu } from '@/components/dialogs/use-choose';
import { useConfirm } from '@/components/dialogs/use-confirm';
import { Badge } from '@/components/feedback/Badge';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { timeText } from '@/i18n/wording';
import { useIsOffline, useMember } from '@/store/hooks';
import { useChangeRoleMutation, useRemoveTeammateMutation, useTeamQuery } from './queries';

export function TeamScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const isBasic = useMember().business.plan === 'basic';
  return (
    <Screen title={t('team.title')}>
      {isBasic && (
        <Toolbar>
          <Notice tone="plum" text={t('plan.upgradeForTeam')} onPress={() => go.navigate('Plan')} />
        </Toolbar>
      )}
      <List
        query={useTeamQuery()}
        row={(teammate) => <TeammateRow {...teammate} />}
        empty={{ icon: 'people-outline', title: t('team.invite') }}
        add={!isBasic && { label: t('team.invite'), onPress: () => go.navigate('Invite') }}
      />
    </Screen>
  );
}

function TeammateRow({ id, name, email, role, status, lastSyncAt }: Teammate) {
  const { t } = useTranslation();
  const menu = useMenu();
  const choose = useChoose();
  const confirm = useConfirm();
  const [saveRole] = useChangeRoleMutation();
  const [removeTeammate] = useRemoveTeammateMutation();
  const title = name ?? email;
  const lastSync = lastSyncAt ? t('sync.last', { time: timeText(t, lastSyncAt) }) : t('sync.never');

  async function changeRole() {
    const options = ROLES.map((value) => ({
      value,
      label: t(`team.roles.${value}`),
      subtitle: t(`team.roleHints.${value}`),
    }));
    const chosen = await choose(t('team.role'), options, role);
    if (chosen) await saveRole({ id, role: chosen }).unwrap();
  }

  async function remove() {
    const message = t('team.removeMessage', { name: title, lastSync });
    if (
      await confirm({
        title: t('team.remove'),
        message,
        action: t('team.removeAction'),
        isDestructive: true,
      })
    )
      await removeTeammate(id).unwrap();
  }

  const showMenu = () =>
    menu(title, [
      { icon: 'swap-horizontal', label: t('team.changeRole'), value: changeRole },
      { icon: 'person-remove-outline', label: t('team.remove'), value: remove },
    ]);

  return (
    <ListRow
      title={title}
      subtitle={[name && email, status === 'invited' ? t('team.invited') : lastSync]
        .filter(Boolean)
        .join('\n')}
      note={
        <Badge tone={status === 'invited' ? 'caution' : 'plum'} label={t(`team.roles.${role}`)} />
      }
      onPress={useIsOffline() ? undefined : showMenu}
    />
  );
}
