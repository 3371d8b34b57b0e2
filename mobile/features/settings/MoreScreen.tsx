import { can, tabsFor } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { useConfirm } from '@/components/dialogs/use-confirm';
import { ChoiceField } from '@/components/fields/Choices';
import { Screen } from '@/components/layout/Screen';
import { ListHeading } from '@/components/lists/ListRow';
import { LinkRow } from '@/components/navigation/LinkRow';
import { useGo } from '@/components/navigation/use-go';
import { Text } from '@/components/Text';
import { dotted } from '@/i18n/wording';
import { useMember, useServices, useSetting } from '@/store/hooks';
import { THEMES } from '@/store/settings';
import { useUnsentCountsQuery } from '../sync/queries';
import { LanguageField } from './LanguageField';

export function MoreScreen() {
  const { t } = useTranslation();
  const { business, role, email } = useMember();
  const [theme, setTheme] = useSetting('theme');
  return (
    <Screen isTab title={t('tabs.More')}>
      <ScrollView>
        <View className="mx-3 rounded-2xl bg-cream p-3">
          <Text size="title" bold numberOfLines={2}>
            {business.name}
          </Text>
          <Text size="small" tone="muted">
            {dotted(t(`team.roles.${role}`), email)}
          </Text>
        </View>
        {can(role, 'editCharts') && (
          <LinkRow to="Charts" icon="grid-outline" title={t('charts.title')} />
        )}
        {can(role, 'pay') && (
          <LinkRow to="PaymentsMenu" icon="cash-outline" title={t('payments.title')} />
        )}
        {can(role, 'keepAccounts') && (
          <LinkRow to="AccountsMenu" icon="wallet-outline" title={t('accounts.title')} />
        )}
        {can(role, 'readReports') && (
          <LinkRow to="ReportsMenu" icon="bar-chart-outline" title={t('reports.title')} />
        )}
        {can(role, 'manageBusiness') && (
          <>
            <ListHeading title={t('settings.business')} />
            <LinkRow to="Profile" icon="storefront-outline" title={t('profile.title')} />
            <LinkRow to="Team" icon="people-outline" title={t('team.title')} />
            <LinkRow
              to="Plan"
              icon="ribbon-outline"
              title={t('plan.title')}
              subtitle={t(`plan.names.${business.plan}`)}
            />
          </>
        )}
        <ListHeading title={t('settings.device')} />
        <LinkRow to="Printers" icon="print-outline" title={t('printers.title')} />
        <LinkRow to="Sync" icon="cloud-upload-outline" title={t('sync.title')} />
        <LinkRow to="AppLock" icon="lock-closed-outline" title={t('lock.title')} />
        <LinkRow to="Passkeys" icon="finger-print" title={t('passkeys.title')} />
        <View className="gap-4 p-3">
          <LanguageField />
          <ChoiceField
            label={t('settings.theme')}
            options={THEMES}
            nameOf={(each) => t(`settings.themes.${each}`)}
            value={theme}
            onChange={setTheme}
          />
          <SignOutButton />
        </View>
      </ScrollView>
    </Screen>
  );
}

function SignOutButton() {
  const { t } = useTranslation();
  const { session } = useServices();
  const go = useGo();
  const confirm = useConfirm();
  const [firstTab = 'More'] = tabsFor(useMember().role);
  const count = useUnsentCountsQuery().data?.unsent ?? 0;

  async function signOut() {
    const message = count > 0 ? t('settings.unsent', { count }) : t('settings.signOutMessage');
    const question = { title: t('settings.signOutTitle'), message, action: t('settings.signOut') };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    // The web version keeps its address, and the next sign-in should not start on More.
    go.navigate('Home', { screen: firstTab });
    await session.signOut();
  }
  return (
    <Button look="danger" icon="log-out-outline" label={t('settings.signOut')} onPress={signOut} />
  );
}
