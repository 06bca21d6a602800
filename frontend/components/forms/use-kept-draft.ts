import { NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';

import { i18n } from '@/i18n/i18n';
import { useSession } from '@/session';
import { toast } from '@/store/toast';

export interface DraftOptions<Values> {
  /** Tells this form from the others on its screen. Without it, the values that it starts with do. */
  name?: string;
  /** Puts back `values`, which were typed over `defaults`. */
  restore?: (defaults: Values, values: Values) => void;
}

interface Draft {
  ownerId: string;
  defaults: FieldValues;
  values: FieldValues;
}

/** In memory only, since an account's records leave the device with its sign-in. */
const drafts = new Map<string, Draft>();

useSession.subscribe(({ account }) => {
  for (const [key, { ownerId }] of drafts) if (account && account.id !== ownerId) drafts.delete(key);
});

/** The sign-in ended by no choice that was made here, and the account can come back. */
function wasInterrupted(): boolean {
  const session = useSession.getState();
  return session.status !== 'signedIn' && session.notice !== null && session.notice !== 'account_deleted';
}

const withoutPasswords = (values: FieldValues): FieldValues =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, /password/i.test(name) ? '' : value]),
  );

/** Keeps what was typed when a sign-in ends under the form, and gives it back to the same account. */
export function useKeptDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { name, restore }: DraftOptions<Values> = {},
): void {
  const route = use(NavigationRouteContext);
  const { isDirty, defaultValues = {} } = useFormState({ control: form.control });
  const [key] = useState(() => JSON.stringify([route?.name, route?.params ?? {}, name ?? defaultValues]));
  const [ownerId] = useState(() => useSession.getState().account?.id);

  const takeBack = useEffectEvent(() => {
    const draft = drafts.get(key);
    if (!draft || draft.ownerId !== ownerId) return;
    drafts.delete(key);
    if (restore) restore(draft.defaults as Values, draft.values as Values);
    else form.reset(draft.values as Values, { keepDefaultValues: true });
    toast({ tone: 'info', message: i18n.t('common.draftRestored') });
  });
  const keep = useEffectEvent(() => {
    if (ownerId && isDirty && wasInterrupted())
      drafts.set(key, { ownerId, defaults: defaultValues, values: withoutPasswords(form.getValues()) });
  });
  useEffect(() => {
    takeBack();
    return () => keep();
  }, []);
}
