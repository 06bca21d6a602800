import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
import { useFonts } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';

import regular from '@/assets/fonts/PlusJakartaSans_400Regular.ttf';
import bold from '@/assets/fonts/PlusJakartaSans_700Bold.ttf';
import heavy from '@/assets/fonts/PlusJakartaSans_800ExtraBold.ttf';

export const ICON_FAMILY = 'MaterialIcons';

const faces = { JakartaRegular: regular, JakartaBold: bold, JakartaHeavy: heavy, [ICON_FAMILY]: iconFont };

/** True once text can be drawn. Fonts that fail to load leave the system's face, not a blank app. */
export function useAppFonts(): boolean {
  const [loaded, failure] = useFonts(faces);
  return loaded || failure !== null;
}

const type = (face: keyof typeof faces, fontSize: number, lineHeight: number): TextStyle => ({
  // A browser would draw names in other scripts with a serif.
  fontFamily: Platform.select({ web: `${face}, system-ui, sans-serif`, default: face }),
  fontSize,
  lineHeight,
});

export const typography = {
  /** Figures to be read across a room. */
  wall: { ...type('JakartaHeavy', 72, 80), letterSpacing: -1.5 },
  display: { ...type('JakartaHeavy', 48, 56), letterSpacing: -1 },
  hero: { ...type('JakartaHeavy', 32, 38), letterSpacing: -0.5 },
  page: { ...type('JakartaHeavy', 28, 34), letterSpacing: -0.4 },
  banner: type('JakartaHeavy', 22, 28),
  section: type('JakartaBold', 18, 24),
  card: type('JakartaBold', 16, 22),
  body: type('JakartaRegular', 16, 24),
  small: type('JakartaRegular', 14, 20),
  tiny: { ...type('JakartaRegular', 12, 16), letterSpacing: 0.2 },
  label: type('JakartaBold', 14, 18),
  tinyLabel: type('JakartaBold', 12, 16),
  button: type('JakartaHeavy', 16, 20),
  caption: { ...type('JakartaBold', 12, 16), letterSpacing: 0.8, textTransform: 'uppercase' },
  farCaption: { ...type('JakartaBold', 16, 22), letterSpacing: 1, textTransform: 'uppercase' },
  code: { ...type('JakartaHeavy', 22, 28), letterSpacing: 2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text follows the phone's size setting to double. Headlines stop at 36 points, past which one word outgrows a line. */
export const maxScale = (variant: TextVariant): number =>
  Math.max(1, Math.min(2, 36 / (typography[variant].fontSize ?? 1)));
