import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** The least room above the keyboard in which the bars and a field with its error all fit. */
const ROOM = 420;

/** Whether the keyboard leaves so little room that the page's header should give way. */
export function useCramped(): boolean {
  const [cramped, setCramped] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setCramped(endCoordinates.screenY < ROOM),
      ),
      Keyboard.addListener('keyboardDidHide', () => setCramped(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return cramped;
}
