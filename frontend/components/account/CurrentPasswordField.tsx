import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type FormBinding } from '@/components/forms';

export function CurrentPasswordField<Values extends FieldValues, Output>(
  bound: FormBinding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return <TextField {...bound} kind="password" icon="lock-outline" label={t('account.password.current')} />;
}
