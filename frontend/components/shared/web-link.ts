import { openBrowserAsync } from 'expo-web-browser';
import type { GestureResponderEvent } from 'react-native';

import { toast } from '@/store/toast';

interface LinkProps {
  role: 'link';
  href: string;
  onPress: (press: GestureResponderEvent) => void;
}

/** Makes a `Text` or `Touchable` a link to another site. It opens beside the app, so that a half-filled form stays. */
export const webLink = (href: string): LinkProps => ({
  role: 'link',
  // A browser answers Enter only on a link that has its address.
  href,
  onPress(press) {
    press.preventDefault();
    openBrowserAsync(href).catch(toast);
  },
});
