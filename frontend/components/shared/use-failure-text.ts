import { useTranslation } from 'react-i18next';

import { useOnline } from '@/api/use-online';

/** The text of a failure that stays on screen. "You're offline" holds only until the server answers again. */
export function useFailureText(failure?: { kind?: unknown; message?: string } | null): string | undefined {
  const { t } = useTranslation();
  const online = useOnline();
  return online && failure?.kind === 'offline' ? t('common.backOnline') : failure?.message;
}
