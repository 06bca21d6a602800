import { useWindowDimensions } from 'react-native';

import { useLayout } from '@/components/theme';

const scales = {
  hand: {
    lead: 'hero',
    second: 'banner',
    period: 'banner',
    side: 'card',
    name: 'section',
    bar: 10,
    boxWidth: 290,
    far: false,
  },
  desk: {
    lead: 'display',
    second: 'hero',
    period: 'banner',
    side: 'card',
    name: 'section',
    bar: 14,
    boxWidth: 255,
    far: false,
  },
  wall: {
    lead: 'wall',
    second: 'display',
    period: 'hero',
    side: 'hero',
    name: 'page',
    bar: 20,
    boxWidth: 380,
    far: true,
  },
} as const;

const WALL_WIDTH = 1700;

/** The wider the screen, the further away it is read. */
export function useFigureScale(): (typeof scales)[keyof typeof scales] {
  const { width } = useWindowDimensions();
  const { desktop } = useLayout();
  return scales[width >= WALL_WIDTH ? 'wall' : desktop ? 'desk' : 'hand'];
}
