import type { ReactNode } from 'react';
import { Button } from '../buttons/Button';
import { SheetBody } from '../dialogs/SheetBody';
import { ProblemNotice } from '../feedback/Notice';
import type { CheckedForm } from './use-checked-form';

interface Props<Valid> {
  form: CheckedForm<Valid>;
  action: string;
  onSave: (valid: Valid) => unknown;
  children: ReactNode;
}

export function SheetForm<Valid>({ form, action, onSave, children }: Props<Valid>) {
  return (
    <SheetBody>
      {children}
      <ProblemNotice problem={form.problem} />
      <Button label={action} onPress={() => form.submit(onSave)} />
    </SheetBody>
  );
}
