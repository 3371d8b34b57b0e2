import {
  codeAnswerSchema,
  codeRequestSchema,
  type CodeAnswer,
  type CodeRequest,
  type Language,
  type Tokens,
} from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { ProblemNotice } from '@/components/feedback/Notice';
import { TextField } from '@/components/fields/TextField';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useServices } from '@/store/hooks';
import { LanguageField } from '../settings/LanguageField';
import { Welcome } from './Welcome';

export function SignInScreen({ language }: { language: Language }) {
  const { t } = useTranslation();
  const [{ email, isSent }, setProgress] = useState({ email: '', isSent: false });
  return (
    <Welcome title={t('common.appName')} subtitle={t('signIn.tagline')}>
      {isSent ? (
        <CodeStep email={email} onStartAgain={() => setProgress({ email, isSent: false })} />
      ) : (
        <EmailStep
          email={email}
          language={language}
          onSent={(to) => setProgress({ email: to, isSent: true })}
        />
      )}
    </Welcome>
  );
}

function EmailStep({ email, language, onSent }: CodeRequest & { onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { session, device } = useServices();
  const form = useCheckedForm(codeRequestSchema, { email });

  async function requestCode(request: CodeRequest) {
    await session.api.send({
      method: 'POST',
      url: '/auth/email/request',
      data: { ...request, language },
    });
    onSent(request.email);
  }

  async function signInWithPasskey() {
    const data = await device.passkeys.signIn(session.api, language);
    if (data)
      await session.signIn(
        await session.api.send<Tokens>({ method: 'POST', url: '/auth/passkey/verify', data }),
      );
  }

  return (
    <>
      <TextField
        {...form.field('email')}
        label={t('common.email')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        onSubmitEditing={() => void form.submit(requestCode)}
      />
      <ProblemNotice problem={form.problem} />
      <Button
        label={t(form.problem ? 'common.retry' : 'signIn.sendCode')}
        isWorking={form.isSubmitting}
        onPress={() => form.submit(requestCode)}
      />
      <Button
        look="outline"
        icon="finger-print"
        label={t('signIn.withPasskey')}
        onPress={signInWithPasskey}
      />
      <LanguageField />
    </>
  );
}

function CodeStep({ email, onStartAgain }: { email: string; onStartAgain: () => void }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const form = useCheckedForm(codeAnswerSchema, { email, code: '' });
  // A code works once, so a retry goes on with the tokens that it has already bought.
  const [tokens, setTokens] = useState<Tokens | null>(null);

  async function signIn(data: CodeAnswer) {
    const bought =
      tokens ??
      (await session.api.send<Tokens>({ method: 'POST', url: '/auth/email/verify', data }));
    setTokens(bought);
    await session.signIn(bought);
  }

  return (
    <>
      <TextField
        {...form.field('code')}
        label={t('signIn.code')}
        hint={t('signIn.codeHint', { email })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void form.submit(signIn)}
      />
      <ProblemNotice problem={form.problem} />
      <Button
        label={t(form.problem ? 'common.retry' : 'signIn.title')}
        isWorking={form.isSubmitting}
        onPress={() => form.submit(signIn)}
      />
      <Button look="outline" label={t('signIn.startAgain')} onPress={onStartAgain} />
    </>
  );
}
