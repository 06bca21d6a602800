import { onlineManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '@/components/common';
import { Empty } from '@/components/shared';
import { useTheme } from '@/components/theme';
import { crashReports } from '@/platform/crash-reports';
import { persistOptions } from '@/api/query-cache';

/** A stored record may be what cannot be drawn, so the records go if they can be read again. */
async function restart(): Promise<void> {
  if (onlineManager.isOnline()) await persistOptions.persister.removeClient();
  await reloadAppAsync();
}

function Crashed(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack role="main" grow justify="center" style={{ backgroundColor: colors.page }}>
      <Empty
        icon="error-outline"
        tone="danger"
        title={t('common.shell.crashed')}
        message={t('common.shell.crashAdvice')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: restart }}
      />
    </Stack>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    crashReports.record(error);
    hideSplash();
  }

  override render(): ReactNode {
    return this.state.crashed ? <Crashed /> : this.props.children;
  }
}
