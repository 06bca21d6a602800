import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, type FieldValues, useFormState } from 'react-hook-form';
import type { ZodType } from 'zod';

import { ApiError } from '@/api/api-error';
import type { Versioned } from '@/api/client';
import { toast } from '@/store/toast';

import { type FormHandle, useForm } from '../use-form';
import { type Change, type Merge, mergeFields, same } from './merge';

/** A record with a version, or nothing before its first save. */
type Stored = Versioned<{ id: string }> | null | undefined;

export type Refetch<Record> = UseQueryResult<Record>['refetch'];

interface EditOptions<Record extends Stored, Input extends FieldValues, Output> {
  schema: ZodType<Output, Input>;
  /** The latest that was read, and the way to read it again. */
  record: Record;
  refetch: Refetch<Record> | undefined;
  draftOf: (record: NoInfer<Record>) => NoInfer<DefaultValues<Input>>;
  /** For a form with a list in it. Other fields are merged one by one. */
  merge?: NoInfer<Merge<Input>>;
  /** Answers the saved record, or `false` after a declined question. */
  onSubmit: (values: Versioned<Output>, base: NoInfer<Record>) => Promise<NoInfer<Record> | false>;
  onSaved?: () => unknown;
}

export interface EditHandle<Record, Input extends FieldValues, Output = Input> extends FormHandle<
  Input,
  Output
> {
  /** The record that the edits started from. Show this one beside the fields. */
  base: Record;
  /** What someone else saved meanwhile, until `dismissChanges`. */
  changes: Change[] | undefined;
  dismissChanges: () => void;
  /** For another write that was sent with the version of `base`. If that was stale, this shows the newer save. */
  showChangesAfter: (error: ApiError) => Promise<void>;
}

const versionOf = (record: Stored): number => record?.version ?? 0;

/**
 * A form that edits a record which others can save too. Untouched, it follows the record. With edits, it sends the
 * version that they started from, and if that is stale it merges the newer save for `ChangesSheet` to show.
 */
export function useEditForm<Record extends Stored, Input extends FieldValues, Output>({
  schema,
  record,
  refetch,
  draftOf,
  merge = mergeFields,
  onSubmit,
  onSaved,
}: EditOptions<Record, Input, Output>): EditHandle<Record, Input, Output> {
  const [started, setStarted] = useState(record);
  const [changes, setChanges] = useState<Change[]>();
  // What no version covers, such as seats sold, comes from the latest read.
  const base = versionOf(record) === versionOf(started) ? record : started;
  const valuesOf = (stored: Record): Input => draftOf(stored) as Input;

  const form = useForm<Input, Output>({
    schema,
    defaultValues: draftOf(base),
    resetsItself: true,
    onSubmit: (values) => save(values, base),
    onSaved,
    draft: {
      name: record?.id ?? 'new',
      restore(defaults, values) {
        const found = moveOnto(record, defaults, values);
        if (found.length > 0) setChanges(found);
      },
    },
  });

  /** Makes `next` the base, and keeps the edits that lead from `before` to `mine`. */
  function moveOnto(next: Record, before: Input, mine = form.getValues()): Change[] {
    const { merged, changes: found } = merge(before, mine, valuesOf(next));
    form.reset(draftOf(next));
    if (!same(before, mine)) form.reset(merged, { keepDefaultValues: true });
    setStarted(next);
    return found;
  }

  async function save(values: Output, from: Record): Promise<boolean> {
    const sent = structuredClone(form.getValues());
    try {
      const saved = await onSubmit({ ...values, version: versionOf(from) }, from);
      if (saved !== false) moveOnto(saved, sent);
      return saved !== false;
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 409 || !refetch) throw error;
      if (error.code !== 'saved_meanwhile') {
        // A record that can no longer be edited takes its form away, and the reason with it.
        if (Object.keys(error.fields).length === 0) toast(error);
        throw error;
      }
      const theirs = (await refetch({ throwOnError: true })).data as Record;
      if (versionOf(theirs) === versionOf(from)) throw error;
      if (same(valuesOf(theirs), valuesOf(from))) return save(values, theirs);
      setChanges(moveOnto(theirs, valuesOf(from)));
      if (!form.isMounted()) throw error;
      return false;
    }
  }

  async function showChangesAfter({ code }: ApiError): Promise<void> {
    if (code !== 'saved_meanwhile') return;
    const theirs = (await refetch?.())?.data as Record;
    if (versionOf(theirs) <= versionOf(base)) return;
    const found = moveOnto(theirs, valuesOf(base));
    if (found.length > 0) setChanges(found);
  }

  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const behind = versionOf(record) > versionOf(started) && !isDirty && !isSubmitting;
  const follow = useEffectEvent(() => moveOnto(record, valuesOf(started)));
  useEffect(() => {
    if (behind) follow();
  }, [behind, record]);

  return { ...form, base, changes, dismissChanges: () => setChanges(undefined), showChangesAfter };
}
