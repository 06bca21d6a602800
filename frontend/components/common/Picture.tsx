import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { fixedColors, radius, useTheme } from '@/components/theme';
import { absoluteUrl } from '@/api/api-address';

import { Icon, type IconName } from './Icon';
import { ImageLayer } from './ImageLayer';

interface PictureProps {
  /** A path from the API, or a full address. */
  uri: string | null | undefined;
  /** Leave it out when the text beside the picture says the same. */
  label?: string;
  /** Stands in while there is no picture. */
  icon?: IconName;
  /** The side of a square. Without it the picture fills the width, at `aspectRatio`. */
  size?: number;
  aspectRatio?: number;
  /** `framed` shows all of it over a blurred copy, for a poster of any shape. */
  fit?: 'cover' | 'contain' | 'framed';
  style?: StyleProp<ViewStyle>;
}

export function Picture({
  uri,
  label,
  icon = 'image',
  size,
  aspectRatio = 1,
  fit = 'cover',
  style,
}: PictureProps): ReactNode {
  const { tones } = useTheme();
  const framed = fit === 'framed';
  const shape = size ? { width: size, height: size } : { aspectRatio };
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[
        styles.frame,
        shape,
        { backgroundColor: framed ? fixedColors.forest : tones.accent.wash },
        style,
      ]}
    >
      {framed && !!uri && (
        <View style={styles.backdrop}>
          <ImageLayer url={absoluteUrl(uri)} fit="cover" blurRadius={24} />
        </View>
      )}
      {uri ? (
        <ImageLayer url={absoluteUrl(uri)} fit={fit === 'cover' ? 'cover' : 'contain'} />
      ) : (
        <Icon
          name={icon}
          tone="accent"
          color={framed ? fixedColors.forestAccent : undefined}
          size={size && size < 80 ? 'large' : 'emblem'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A blur fades out at its edges, so they are pushed out of the frame.
  backdrop: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.4 }] },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.control },
});
