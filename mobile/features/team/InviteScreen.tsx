import { inviteSchema, ROLES } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/fields/Choices';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useInviteMutation } from './queries';

export function InviteScreen() {
  const { t } = useTranslation();
  const form = useCheckedForm(inviteSchema, { name: '', email: '', role: 'collector' });
  const [invite] = useInviteMutation();
  const { role } = form.values;
  return (
    <FormScreen
      title={t('team.invite')}
      saveLabel={t('team.send')}
      form={form}
      onSave={(valid) => invite(valid).unwrap()}
    >
      <TextField {...form.field('name')} label={t('common.name')} autoCapitalize="words" />
      <TextField
        {...form.field('email')}
        label={t('common.email')}
        hint={t('team.inviteHint')}
        inputMode="email"
        autoCapitalize="none"
      />
      <ChoiceField
        {...form.field('role')}
        label={t('team.role')}
        hint={role && t(`team.roleHints.${role}`)}
        options={ROLES}
        nameOf={(each) => t(`team.roles.${each}`)}
      />
    </FormScreen>
  );
}
