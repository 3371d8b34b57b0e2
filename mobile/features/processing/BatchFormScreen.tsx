import { processingSchema, type ProcessingBatch } from '@dohani/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { DayField } from '@/components/fields/DayField';
import { NumberField } from '@/components/fields/TextField';
import { AddOrEdit } from '@/components/forms/AddOrEdit';
import { FormScreen } from '@/components/forms/FormScreen';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useRecordId } from '@/components/forms/use-record-id';
import type { ScreenProps } from '@/constants/screens';
import { useToday } from '@/store/hooks';
import { LinesField } from '../products/LinesField';
import { useBatchQuery, useDeleteBatchMutation, useSaveBatchMutation } from './queries';

export function BatchFormScreen({ route }: ScreenProps<'BatchForm'>) {
  const id = route.params?.id;
  return (
    <AddOrEdit
      id={id}
      query={useBatchQuery(id ?? skipToken)}
      form={(batch) => <BatchForm batch={batch} />}
    />
  );
}

function BatchForm({ batch }: { batch?: ProcessingBatch }) {
  const { t } = useTranslation();
  const form = useCheckedForm(processingSchema, {
    id: useRecordId(),
    date: useToday(),
    outputs: [],
    ...batch,
  });
  const [save] = useSaveBatchMutation();
  const [remove] = useDeleteBatchMutation();
  return (
    <FormScreen
      title={t(batch ? 'processing.edit' : 'processing.add')}
      form={form}
      onSave={(valid) => save(valid).unwrap()}
      remove={
        batch && { message: t('processing.deleteMessage'), run: () => remove(batch.id).unwrap() }
      }
    >
      <DayField {...form.field('date')} label={t('common.date')} />
      <NumberField {...form.field('milkInL')} label={t('processing.milkIn')} />
      <LinesField {...form.field('outputs')} errorAt={(path) => form.errorAt(`outputs.${path}`)} />
    </FormScreen>
  );
}
