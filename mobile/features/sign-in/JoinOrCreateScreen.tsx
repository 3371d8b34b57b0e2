import { newBusinessSchema, type Account, type Invitation, type Page } from '@dohani/domain';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Notice, ProblemNotice } from '@/components/feedback/Notice';
import { TextField } from '@/components/fields/TextField';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { Text } from '@/components/Text';
import { problemOf } from '@/services/problem-error';
import { useServices } from '@/store/hooks';
import { StateField } from '../settings/StateField';
import { Welcome } from './Welcome';

export function JoinOrCreateScreen({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const form = useCheckedForm(newBusinessSchema, { name: '', phone: '', state: '' });
  const [invitations, setInvitations] = useState<Invitation[]>([]);

  const [unsent, setUnsent] = useState(0);
  useEffect(() => void session.countUnsent().then(setUnsent), [session]);

  const loadInvitations = useCallback(
    () =>
      session.api
        .request<Page<Invitation>>({ url: '/invitations' })
        .then((page) => setInvitations(page.items)),
    [session],
  );
  // If this fails, the button below tries again and says why.
  useEffect(() => void loadInvitations().catch(() => undefined), [loadInvitations]);

  async function enter(url: string, data?: object) {
    try {
      await session.api.request({ method: 'POST', url, data });
    } catch (error) {
      // The first try may have worked, with only its answer lost.
      if (problemOf(error).code !== 'offline') await session.reloadAccount();
      if (!session.account?.business) throw error;
    }
    await session.reloadAccount();
  }

  return (
    <Welcome
      title={t(invitations.length > 0 ? 'common.appName' : 'signIn.createTitle')}
      pictureSize={72}
    >
      {unsent > 0 && <Notice text={t('signIn.stranded', { total: unsent })} />}
      {invitations.map(({ id, businessName: business, role }) => (
        <View key={id} className="mb-4 gap-2">
          <Notice
            tone="good"
            text={t('signIn.invited', { business, role: t(`team.roles.${role}`) })}
          />
          <Button
            label={t('signIn.join', { business })}
            onPress={() => enter(`/invitations/${id}/accept`)}
          />
        </View>
      ))}
      <TextField {...form.field('name')} label={t('profile.name')} autoCapitalize="words" />
      <TextField {...form.field('phone')} label={t('common.phone')} inputMode="tel" />
      <StateField {...form.field('state')} />
      <ProblemNotice problem={form.problem} />
      <Button
        look={invitations.length > 0 ? 'outline' : 'main'}
        label={t('signIn.create')}
        onPress={() => form.submit((business) => enter('/business', business))}
      />
      <Text size="small" tone="muted" className="mt-2 text-center">
        {t('signIn.joinHint', { email: account.email })}
      </Text>
      <Button look="outline" label={t('signIn.checkInvitations')} onPress={loadInvitations} />
      <Button look="outline" label={t('settings.signOut')} onPress={() => session.signOut()} />
    </Welcome>
  );
}
