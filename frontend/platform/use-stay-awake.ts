import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';

// A device may refuse, as in battery saving. The screen then sleeps as usual.
const ignore = (): void => undefined;

/** Keeps the display on while this screen is in front. */
export function useStayAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(ignore);
      let held = hold();
      // A browser drops the lock whenever its tab is hidden.
      const returning = AppState.addEventListener('change', (state) => {
        if (state === 'active') held = hold();
      });
      return () => {
        returning.remove();
        held.then(() => deactivateKeepAwake(tag)).catch(ignore);
      };
    }, [tag]),
  );
}
