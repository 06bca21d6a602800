import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTheme } from '@/components/theme';

/** What the system draws around the app follows its theme. */
export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
  const { dark, colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);
  return (
    <GestureHandlerRootView>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </GestureHandlerRootView>
  );
}
