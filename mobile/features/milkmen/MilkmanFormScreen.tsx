import { milkmanDetailsSchema, type Milkman, type MilkmanDetails } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { oneOf } from '@/components/feedback/one-of';
import { SwitchField } from '@/components/fields/SwitchField';
import { IfscField, TextField } from '@/components/fields/TextField';
import { AddOrEdit } from '@/components/forms/AddOrEdit';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useRecordId } from '@/components/forms/use-record-id';
import type { ScreenProps } from '@/constants/screens';
import { useCan, useServices } from '@/store/hooks';
import { useMilkmenQuery } from './queries';

export function MilkmanFormScreen({ route }: ScreenProps<'MilkmanForm'>) {
  const id = route.params?.id;
  return (
    <AddOrEdit
      id={id}
      query={oneOf(useMilkmenQuery(), id)}
      form={(milkman) => <MilkmanForm key={milkman?.updatedAt} milkman={milkman} />}
    />
  );
}

function MilkmanForm({ milkman }: { milkman?: Milkman }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const isOwner = useCan('editMilkmen');
  const id = useRecordId(milkman);
  const form = useCheckedForm(milkmanDetailsSchema, milkman ?? {});
  const code = milkman?.code ?? null;

  async function save(details: MilkmanDetails) {
    if (form.isDirty) await sync().save('milkman', { ...details, id, code, deletedAt: null });
  }

  return (
    <FormScreen
      worksOffline
      title={t(milkman ? 'milkmen.edit' : 'milkmen.add')}
      form={form}
      onSave={save}
    >
      <Notice
        tone="muted"
        text={code ? t('milkmen.hasCode', { code }) : t('milkmen.codeIsAutomatic')}
      />
      <TextField {...form.field('name')} label={t('common.name')} autoCapitalize="words" />
      <TextField {...form.field('phone')} label={t('common.phone')} inputMode="tel" />
      <TextField {...form.field('address')} label={t('milkmen.address')} autoCapitalize="words" />
      {isOwner && (
        <>
          <TextField
            {...form.field('bankAccount')}
            label={t('common.bankAccount')}
            inputMode="numeric"
          />
          <IfscField {...form.field('ifsc')} label={t('common.ifsc')} />
          {milkman && (
            <SwitchField
              {...form.field('active')}
              label={t('milkmen.active')}
              hint={t('milkmen.activeHint')}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
