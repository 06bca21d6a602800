import type { ReactNode } from 'react';

import type { ImageLayerProps } from './ImageLayer';

/** A browser caches, scales and blurs an image itself, so expo-image stays out of the first load. */
export function ImageLayer({ url, fit, blurRadius }: ImageLayerProps): ReactNode {
  return (
    <img
      // A list's recycled row must not show its last picture while the next one loads.
      key={url}
      src={url}
      alt=""
      loading="lazy"
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: fit,
        filter: blurRadius ? `blur(${blurRadius}px)` : undefined,
      }}
    />
  );
}
