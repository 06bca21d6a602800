import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense, use, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost, ToastHost } from '@/components/shared';
import { ErrorBoundary } from './components/shell/ErrorBoundary';
import { PlatformRoot } from '@/components/shell/PlatformRoot';
import { BackgroundWork } from './background/BackgroundWork';
import { useAppFonts } from '@/components/theme';
import { checkWhileClosed } from './background/alerts';
import { startUp } from '@/background/start-up';
import { closedApp } from './push/closed-app';
import { persistOptions, queryClient } from './api/query-cache';
import { Navigator } from '@/navigation/Navigator';

void preventAutoHideAsync();
const started = startUp();
closedApp?.whenWoken(() => started.then(checkWhileClosed));

function Started(): ReactNode {
  use(started);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <Navigator onReady={hideSplash} />
      <BackgroundWork />
      <DialogHost />
      <ToastHost />
    </PersistQueryClientProvider>
  );
}

export function App(): ReactNode {
  const fontsReady = useAppFonts();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PlatformRoot>
        <ErrorBoundary>
          <Suspense>{fontsReady && <Started />}</Suspense>
        </ErrorBoundary>
      </PlatformRoot>
    </SafeAreaProvider>
  );
}
