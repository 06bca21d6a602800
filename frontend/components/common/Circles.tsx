import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radius } from '@/components/theme';

interface CirclesProps {
  look: ViewStyle;
  places: ({ size: number } & Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'>)[];
}

/** Decoration, clipped in a layer of its own: a browser would scroll a clipped parent to what it brings into view. */
export function Circles({ look, places }: CirclesProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {places.map(({ size, ...place }) => (
        <View key={size} style={[styles.circle, look, place, { width: size, height: size }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radius.pill },
});
