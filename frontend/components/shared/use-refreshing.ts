import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

import type { Refresh } from './page-frame';

/** Spins only for a refresh that the user asked for, not for those in the background. */
export function useRefreshing(onRefresh: Refresh): [refreshing: boolean, start: () => void] {
  const [refreshing, setRefreshing] = useState(false);
  const start = (): void => {
    // Offline the read waits for the network, and the spinner would never stop.
    setRefreshing(onlineManager.isOnline());
    void onRefresh().finally(() => setRefreshing(false));
  };
  return [refreshing, start];
}
