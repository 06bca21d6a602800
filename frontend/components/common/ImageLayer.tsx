import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface ImageLayerProps {
  url: string;
  fit: 'cover' | 'contain';
  blurRadius?: number;
}

/** An image that fills its parent. The parent names it for screen readers. */
export function ImageLayer({ url, fit, blurRadius }: ImageLayerProps): ReactNode {
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessibilityLabel=""
      contentFit={fit}
      blurRadius={blurRadius}
      style={StyleSheet.absoluteFill}
    />
  );
}
