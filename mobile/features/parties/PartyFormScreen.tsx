import { partySchema, type Party, type PartyKind } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { oneOf } from '@/components/feedback/one-of';
import { PickerField } from '@/components/fields/PickerField';
import { SwitchField } from '@/components/fields/SwitchField';
import { SignedNumberField, TextField } from '@/components/fields/TextField';
import { AddOrEdit } from '@/components/forms/AddOrEdit';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useRecordId } from '@/components/forms/use-record-id';
import type { ScreenProps } from '@/constants/screens';
import { useRouteOptions } from '../delivery/queries';
import { useDeletePartyMutation, useParties, useSavePartyMutation } from './queries';

export function PartyFormScreen({ route }: ScreenProps<'PartyForm'>) {
  const { kind, id } = route.params;
  return (
    <AddOrEdit
      id={id}
      query={oneOf(useParties(kind).query, id)}
      form={(party) => <PartyForm kind={kind} party={party} />}
    />
  );
}

function PartyForm({ kind, party }: { kind: PartyKind; party?: Party }) {
  const { t } = useTranslation();
  const form = useCheckedForm(partySchema, { id: useRecordId(), routeId: null, ...party });
  const routes = useRouteOptions();
  const [save] = useSavePartyMutation();
  const [remove] = useDeletePartyMutation();
  return (
    <FormScreen
      title={t(`parties.${kind}.${party ? 'edit' : 'add'}`)}
      form={form}
      onSave={(valid) => save({ kind, party: valid }).unwrap()}
      remove={
        party && {
          message: t('products.deleteMessage', { name: party.name }),
          run: () => remove({ kind, id: party.id }).unwrap(),
        }
      }
    >
      <TextField {...form.field('name')} label={t('common.name')} autoCapitalize="words" />
      <TextField {...form.field('phone')} label={t('common.phone')} inputMode="tel" />
      {kind === 'customer' && (
        <PickerField<string | null>
          {...form.field('routeId')}
          label={t('delivery.route')}
          options={[{ value: null, label: t('delivery.noRoute') }, ...routes]}
        />
      )}
      <SignedNumberField
        {...form.field('openingBalance')}
        label={t('ledger.opening')}
        hint={t(`parties.${kind}.openingHint`)}
      />
      {party && (
        <SwitchField
          {...form.field('active')}
          label={t('milkmen.active')}
          hint={t('products.activeHint')}
        />
      )}
    </FormScreen>
  );
}
