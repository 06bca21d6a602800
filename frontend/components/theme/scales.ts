import { Platform } from 'react-native';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32, huge: 40 } as const;
export type Space = keyof typeof space;

export const radius = { control: 12, card: 16, dialog: 20, sheet: 24, pill: 999 } as const;

export const sizes = { target: 44, control: 52, tabBar: 64, sidebar: 256 } as const;

/** The widest that a page's content grows. */
export const widths = { wall: 2400, browse: 1200, office: 900, narrow: 700 } as const;
export type ContentWidth = keyof typeof widths;

export const iconSizes = { small: 16, medium: 20, large: 24, huge: 32, emblem: 48 } as const;
export type IconSize = keyof typeof iconSizes;

export const motion = { fadeMs: 250, rise: 12, nativeDriver: Platform.OS !== 'web' } as const;
