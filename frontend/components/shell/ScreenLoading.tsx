import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Stack } from '@/components/common';
import { NotOnDevice } from '@/components/shared';
import { useTheme } from '@/components/theme';
import { useOnline } from '@/api/use-online';

/** Shown while a browser fetches a screen's code. */
export function ScreenLoading(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!useOnline()) return <NotOnDevice />;
  return (
    <Stack grow align="center" justify="center">
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.shell.opening')} />
    </Stack>
  );
}
