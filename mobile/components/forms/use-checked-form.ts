import { isProblemCode, type Problem } from '@dohani/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { get, useForm, useWatch, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema, InferType } from 'yup';
import { problemOf } from '@/services/problem-error';

/** A form's values while they are being typed: anything may be missing, and a number may be text. */
export type Typed<Values> = {
  [Name in keyof Values]?: Values[Name] extends (infer Item extends object)[]
    ? Typed<Item>[]
    : number extends Values[Name]
      ? Values[Name] | string
      : Values[Name];
};

type Loose = Record<string, unknown>;

/** A form that is checked by the same schema as the server's route. */
export function useCheckedForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaults: Typed<InferType<Schema>>,
) {
  type Values = Typed<InferType<Schema>>;
  const { t } = useTranslation();
  const [problem, setProblem] = useState<Problem | null>(null);
  const { control, formState, handleSubmit, setError, setValue } = useForm<Loose>({
    resolver: yupResolver(schema),
    defaultValues: defaults,
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const values = useWatch({ control }) as Values;

  function errorAt(path: string): string | undefined {
    const code = get<typeof errors, FieldError | undefined>(errors, path)?.message;
    return code ? t(`problems.${isProblemCode(code) ? code : 'wrong_type'}`) : undefined;
  }

  /** The props that tie a field to the form. */
  function field<Name extends keyof Values & string>(name: Name) {
    const onChange = (value: Values[Name]) =>
      setValue<string>(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
    return { value: values[name], onChange, error: errorAt(name) };
  }

  /** A refusal that names a field is shown beside it. Any other becomes the form's `problem`. */
  async function submit(save: (valid: InferType<Schema>) => unknown): Promise<void> {
    if (isSubmitting) return;
    setProblem(null);
    try {
      await handleSubmit(save)();
    } catch (error) {
      const refusal = problemOf(error);
      if (refusal.field && refusal.field in values)
        setError(refusal.field, { message: refusal.code });
      else setProblem(refusal);
    }
  }

  return {
    values,
    field,
    errorAt,
    submit,
    problem,
    isDirty,
    isSubmitting,
    hasErrors: Object.keys(errors).length > 0,
  };
}

export interface CheckedForm<Valid> {
  submit: (save: (valid: Valid) => unknown) => Promise<void>;
  problem: Problem | null;
  isDirty: boolean;
  hasErrors: boolean;
}
