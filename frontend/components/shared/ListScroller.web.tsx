import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/**
 * react-native-web reports the offset once more, 100 ms after the last scroll. A screen that was covered meanwhile has
 * no size and reads 0. The browser later restores the offset without an event, so the list would draw the wrong rows.
 */
export function ListScroller({ onScroll, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      scrollEventThrottle={1}
      {...props}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}
