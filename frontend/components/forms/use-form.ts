import { onlineManager } from '@tanstack/react-query';
import { useRef } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm as useHookForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { isUploadingPicture } from '@/hooks/pictures';
import { ApiError } from '@/api/api-error';
import { offlineError } from '@/api/transport';
import { haptics } from '@/platform/haptics';
import { i18n } from '@/i18n/i18n';

import { schemaResolver } from './resolver';

interface FormOptions<Input extends FieldValues, Output> {
  schema: ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** What it throws is shown on the form. Return `false` when nothing was saved, as after a declined question. */
  onSubmit: (values: Output) => unknown;
  /** Fields that a short form keeps in view. An error under one of them is not repeated above the button. */
  alwaysShown?: NoInfer<FieldPath<Input>>[];
}

/** Read its state with `useWatch` and `useFormState`: the React Compiler cannot see `watch()` change. */
export interface FormHandle<Input extends FieldValues, Output = Input> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: () => Promise<void>;
  alwaysShown: string[];
}

/** Ties a field to its place in a form. */
export interface FormBinding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function useForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  alwaysShown = [],
}: FormOptions<Input, Output>): FormHandle<Input, Output> {
  const form = useHookForm<Input, unknown, Output>({ defaultValues, resolver: schemaResolver(schema) });
  const running = useRef(false);

  function showFailure(failure: unknown): void {
    haptics.error();
    const fields = Object.entries(failure instanceof ApiError ? failure.fields : {});
    fields.forEach(([name, message], place) =>
      form.setError(name as FieldPath<Input>, { type: 'server', message }, { shouldFocus: place === 0 }),
    );
    const message = failure instanceof Error ? failure.message : String(failure);
    const shownUnderField = fields.some(
      ([name, text]) => text === message && alwaysShown.includes(name as FieldPath<Input>),
    );
    if (!shownUnderField)
      form.setError('root', { type: failure instanceof ApiError ? failure.kind : undefined, message });
  }

  async function save(values: Output): Promise<void> {
    if (!onlineManager.isOnline()) throw offlineError();
    if (isUploadingPicture()) throw new Error(i18n.t('common.picture.uploading'));
    if ((await onSubmit(values)) !== false) form.reset(form.getValues(), { keepValues: true });
  }

  async function submit(): Promise<void> {
    if (running.current) return;
    running.current = true;
    await form.handleSubmit((values) => save(values).catch(showFailure), haptics.error)();
    running.current = false;
  }

  return { ...form, submit, alwaysShown };
}
