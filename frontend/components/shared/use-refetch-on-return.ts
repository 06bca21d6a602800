import { useIsFocused } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

export interface Refetchable {
  refetch: (options?: RefetchOptions) => Promise<unknown>;
  isEnabled?: boolean;
}

/** A screen that was left stays mounted, so nothing else reads its data again when someone comes back to it. */
export function useRefetchOnReturn({ refetch, isEnabled = true }: Refetchable): void {
  const focused = useIsFocused();
  const away = useRef(false);
  useEffect(() => {
    if (focused && away.current && isEnabled) void refetch({ cancelRefetch: false });
    away.current = !focused;
  }, [focused, isEnabled, refetch]);
}
