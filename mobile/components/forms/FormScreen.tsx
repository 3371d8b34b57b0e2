import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/store/hooks';
import { Button } from '../buttons/Button';
import { RoundButton } from '../buttons/RoundButton';
import { useConfirmDelete } from '../dialogs/use-confirm';
import { Notice, ProblemNotice } from '../feedback/Notice';
import { Body } from '../layout/Body';
import { Screen } from '../layout/Screen';
import { useGo } from '../navigation/use-go';
import { useLeaveGuard } from '../navigation/use-leave-guard';
import type { CheckedForm } from './use-checked-form';

interface Props<Valid> {
  title: string;
  form: CheckedForm<Valid>;
  onSave: (valid: Valid) => Promise<unknown>;
  saveLabel?: string;
  /** Where to go once it is saved. By default, back. */
  onSaved?: (valid: Valid) => void;
  remove?: { message: string; run: () => Promise<unknown> } | false;
  worksOffline?: boolean;
  children: ReactNode;
}

/** Sits by the Save button, since the field at fault may be scrolled out of view. */
export function FormProblems({
  hasErrors,
  problem,
}: Pick<CheckedForm<unknown>, 'hasErrors' | 'problem'>) {
  const { t } = useTranslation();
  return hasErrors ? (
    <Notice tone="bad" text={t('common.checkFields')} />
  ) : (
    <ProblemNotice problem={problem} />
  );
}

export function FormScreen<Valid>({
  title,
  form,
  onSave,
  saveLabel,
  onSaved,
  remove,
  worksOffline,
  children,
}: Props<Valid>) {
  const { t } = useTranslation();
  const go = useGo();
  const confirmDelete = useConfirmDelete();
  const allowLeaving = useLeaveGuard(form.isDirty);
  const isBlocked = useIsOffline() && !worksOffline;

  async function save(valid: Valid) {
    await onSave(valid);
    allowLeaving();
    if (onSaved) onSaved(valid);
    else go.goBack();
  }

  async function confirmAndRemove() {
    if (!remove || !(await confirmDelete(remove.message))) return;
    await remove.run();
    allowLeaving();
    go.goBack();
  }

  return (
    <Screen
      title={title}
      action={
        remove && (
          <RoundButton
            icon="trash-outline"
            label={t('common.delete')}
            disabled={isBlocked}
            onPress={confirmAndRemove}
          />
        )
      }
      footer={
        <>
          <FormProblems {...form} />
          <Button
            label={saveLabel ?? t('common.save')}
            disabled={isBlocked}
            onPress={() => form.submit(save)}
          />
        </>
      }
    >
      <Body>{children}</Body>
    </Screen>
  );
}
