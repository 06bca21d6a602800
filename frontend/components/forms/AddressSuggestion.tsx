import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { useAnnouncement } from '@/components/shared/use-announcement';

const PAUSE_MS = 400;
const looksComplete = /@.+\.\S{2,}/;

/**
 * Offers the address that was probably meant, in a pause in the typing. On leaving the field it would come too late,
 * and move the button from under the finger.
 */
export function AddressSuggestion({
  typed,
  onAccept,
}: {
  typed: string;
  onAccept: (address: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [checked, setChecked] = useState<{ typed: string; meant?: string }>();
  useEffect(() => {
    if (!looksComplete.test(typed)) return undefined;
    const timer = setTimeout(() => {
      // A browser fetches the checker only now. Without it, the field works as before.
      import('./correct-address').then(
        ({ correctAddress }) => setChecked({ typed, meant: correctAddress(typed) }),
        () => undefined,
      );
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const email = checked?.typed === typed ? checked.meant : undefined;
  const label = email && t('auth.didYouMean', { email });
  useAnnouncement(label);
  if (!email || !label) return null;
  return <Button small variant="outline" icon="spellcheck" label={label} onPress={() => onAccept(email)} />;
}
