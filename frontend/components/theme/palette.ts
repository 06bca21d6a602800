export type Tone = 'neutral' | 'accent' | 'danger' | 'warning' | 'info';

const light = {
  page: '#F3F7F4',
  bar: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#EFF6EE',
  hairline: '#E2E9E4',
  inputBorder: '#889189',
  text: '#16201A',
  muted: '#5B6960',
  accent: '#10B981',
  onAccent: '#07130D',
  onDanger: '#FFFFFF',
  /** A fill, for which the warning's text colour is too close to red. */
  amber: '#F59E0B',
  banner: '#10B981',
  onBanner: '#07130D',
  /** The banner's circles and round buttons. */
  bannerVeil: 'rgba(255, 255, 255, 0.22)',
  /** Decorative circles and glows on the page. */
  glow: 'rgba(16, 185, 129, 0.08)',
  halo: 'rgba(16, 185, 129, 0.22)',
  scrim: 'rgba(7, 19, 13, 0.55)',
};

type Palette = typeof light;

const dark: Palette = {
  page: '#0B1118',
  bar: '#151F2B',
  card: '#1C2635',
  inset: '#101820',
  hairline: '#2C3948',
  inputBorder: '#69736F',
  text: '#F4F7F5',
  muted: '#AAB4B0',
  accent: '#34D981',
  onAccent: '#07130D',
  onDanger: '#07130D',
  amber: '#FBBF24',
  banner: '#0F2A1A',
  onBanner: '#F4F7F5',
  bannerVeil: 'rgba(52, 217, 129, 0.12)',
  glow: 'rgba(52, 217, 129, 0.06)',
  halo: 'rgba(52, 217, 129, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The same in both themes: scanners need dark on white, and the headline panel is always dark green. */
export const fixedColors = {
  paper: '#FFFFFF',
  ink: '#07130D',
  forest: '#0A2416',
  onForest: '#F4F7F5',
  forestMuted: '#AAB4B0',
  forestAccent: '#34D981',
  forestVeil: 'rgba(52, 217, 129, 0.12)',
  redCorner: '#F87171',
  blueCorner: '#60A5FA',
} as const;

export interface Theme {
  dark: boolean;
  colors: Palette;
  /** Text and the wash behind it. Danger is also the red corner, and info the blue one. */
  tones: Record<Tone, { text: string; wash: string }>;
  /** Values for `boxShadow`. */
  shadow: { card: string; raised: string };
}

export const lightTheme: Theme = {
  dark: false,
  colors: light,
  tones: {
    neutral: { text: light.muted, wash: light.inset },
    accent: { text: '#047857', wash: '#E6F4E8' },
    danger: { text: '#C93720', wash: '#FEEBE9' },
    warning: { text: '#92400E', wash: '#FEF3C7' },
    info: { text: '#1E3A8A', wash: '#DBEAFE' },
  },
  shadow: { card: '0 2px 8px rgba(22, 32, 26, 0.05)', raised: '0 8px 28px rgba(22, 32, 26, 0.16)' },
};

export const darkTheme: Theme = {
  dark: true,
  colors: dark,
  tones: {
    neutral: { text: dark.muted, wash: dark.hairline },
    accent: { text: '#34D981', wash: '#0F2A1A' },
    danger: { text: '#F87171', wash: '#3B1A1A' },
    warning: { text: '#FBBF24', wash: '#3A2A12' },
    info: { text: '#DBEAFE', wash: '#1E3A8A' },
  },
  shadow: { card: '0 2px 8px rgba(0, 0, 0, 0.2)', raised: '0 8px 28px rgba(0, 0, 0, 0.5)' },
};
