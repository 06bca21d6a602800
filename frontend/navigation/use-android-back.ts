import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { currentHome, navigationRef } from '@/routing/actions';
import type { ScreenName } from '@/routing/types';

/** On a tab, Android's back button leads up to Home and then out, where a browser's retraces every tab that was opened. */
export function useAndroidBack(tab: ScreenName | undefined, underMore: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!tab || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        if (tab === currentHome()) BackHandler.exitApp();
        else navigationRef.navigate(underMore ? 'More' : currentHome());
        return true;
      });
      return () => listener.remove();
    }, [tab, underMore]),
  );
}
