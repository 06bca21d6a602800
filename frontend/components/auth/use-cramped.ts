import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const LOWEST_ROOMY_HEIGHT = 480;

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether a keyboard takes much of the screen. A browser says so only by making its window low. */
export function useCramped(): boolean {
  const keyboardOpen = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  return useWindowDimensions().height < LOWEST_ROOMY_HEIGHT || keyboardOpen;
}
