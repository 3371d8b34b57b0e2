import { profileSchema } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useConfirmDelete } from '@/components/dialogs/use-confirm';
import { IfscField, TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { Row } from '@/components/layout/Row';
import { useIsOffline, useMember, useServices } from '@/store/hooks';
import { useLogo, useSaveLogoMutation, useSaveProfileMutation } from './queries';
import { StateField } from './StateField';

export function ProfileScreen() {
  const { t } = useTranslation();
  const form = useCheckedForm(profileSchema, useMember().business);
  const [save] = useSaveProfileMutation();
  return (
    <FormScreen title={t('profile.title')} form={form} onSave={(profile) => save(profile).unwrap()}>
      <LogoPicker />
      <TextField {...form.field('name')} label={t('profile.name')} autoCapitalize="words" />
      <TextField {...form.field('phone')} label={t('common.phone')} inputMode="tel" />
      <StateField {...form.field('state')} />
      <TextField
        {...form.field('upiId')}
        label={t('profile.upiId')}
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField
        {...form.field('bankAccount')}
        label={t('common.bankAccount')}
        inputMode="numeric"
      />
      <IfscField {...form.field('ifsc')} label={t('common.ifsc')} />
    </FormScreen>
  );
}

function LogoPicker() {
  const { t } = useTranslation();
  const { device } = useServices();
  const confirmDelete = useConfirmDelete();
  const isOffline = useIsOffline();
  const logo = useLogo();
  const [save] = useSaveLogoMutation();

  async function pick() {
    const dataUri = await device.pickLogo();
    if (dataUri) await save({ dataUri }).unwrap();
  }

  async function remove() {
    if (await confirmDelete(t('profile.removeLogoMessage'))) await save(null).unwrap();
  }

  return (
    <Row>
      {logo ? (
        <Image
          aria-label={t('profile.logo')}
          source={{ uri: logo }}
          resizeMode="contain"
          style={{ width: 64, height: 64 }}
        />
      ) : null}
      <Button
        inRow
        look="outline"
        icon="image-outline"
        label={t('profile.pickLogo')}
        disabled={isOffline}
        onPress={pick}
      />
      {logo ? (
        <RoundButton
          icon="trash-outline"
          label={t('profile.removeLogo')}
          disabled={isOffline}
          onPress={remove}
        />
      ) : null}
    </Row>
  );
}
