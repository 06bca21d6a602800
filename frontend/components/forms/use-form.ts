import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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
import { toast } from '@/store/toast';

import { schemaResolver } from './resolver';
import { type DraftOptions, useKeptDraft } from './use-kept-draft';

interface FormOptions<Input extends FieldValues, Output> {
  schema: ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** What it throws is shown on the form. Return `false` when nothing was saved, as after a declined question. */
  onSubmit: (values: Output) => unknown;
  /** Runs after a save if the form is still on screen. A guarded form leaves from here, when the guard is down. */
  onSaved?: () => unknown;
  /** `onSubmit` sets the values that count as saved. Otherwise those in the form do. */
  resetsItself?: boolean;
  draft?: NoInfer<DraftOptions<Input>>;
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
  /** A save can outlast its form. */
  isMounted: () => boolean;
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
  onSaved,
  resetsItself,
  draft,
  alwaysShown = [],
}: FormOptions<Input, Output>): FormHandle<Input, Output> {
  const form = useHookForm<Input, unknown, Output>({ defaultValues, resolver: schemaResolver(schema) });
  const running = useRef(false);
  useKeptDraft(form, draft);

  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  const [saves, setSaves] = useState(0);
  const afterSave = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (saves > 0) afterSave();
  }, [saves]);

  function showFailure(failure: unknown): void {
    haptics.error();
    const fields = Object.entries(failure instanceof ApiError ? failure.fields : {});
    fields.forEach(([name, message], place) =>
      form.setError(name as FieldPath<Input>, { type: 'server', message }, { shouldFocus: place === 0 }),
    );
    const message = failure instanceof Error ? failure.message : String(failure);
    if (!mounted.current) return toast({ tone: 'danger', title: i18n.t('common.notSaved'), message });
    const shownUnderField = fields.some(
      ([name, text]) => text === message && alwaysShown.includes(name as FieldPath<Input>),
    );
    if (!shownUnderField)
      form.setError('root', { type: failure instanceof ApiError ? failure.kind : undefined, message });
  }

  async function save(values: Output): Promise<boolean> {
    if (!onlineManager.isOnline()) throw offlineError();
    if (isUploadingPicture()) throw new Error(i18n.t('common.picture.uploading'));
    if ((await onSubmit(values)) === false) return false;
    if (!resetsItself) form.reset(form.getValues(), { keepValues: true });
    return true;
  }

  async function submit(): Promise<void> {
    if (running.current) return;
    running.current = true;
    let saved = false;
    await form.handleSubmit(async (values) => {
      saved = !!(await save(values).catch(showFailure));
    }, haptics.error)();
    running.current = false;
    if (saved) setSaves((count) => count + 1);
  }

  return { ...form, submit, alwaysShown, isMounted: () => mounted.current };
}
