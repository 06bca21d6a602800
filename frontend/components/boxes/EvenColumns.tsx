import { Children, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { space } from '@/components/theme';

/** Cells of one width, in rows that are as full as each other: four cells make two rows of two, not three and one. */
export function EvenColumns({ minWidth, children }: { minWidth: number; children: ReactNode }): ReactNode {
  const [width, setWidth] = useState(0);
  const count = Math.max(1, Children.count(children));
  const fitting = Math.max(1, Math.floor(width / (minWidth + space.md)));
  const columns = Math.ceil(count / Math.ceil(count / fitting));
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 }}
    >
      {Children.map(children, (child) => (
        <View style={{ width: `${Math.floor(10_000 / columns) / 100}%`, padding: space.md / 2 }}>
          {child}
        </View>
      ))}
    </View>
  );
}
