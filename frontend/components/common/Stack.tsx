import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { type Space, space } from '@/components/theme';

const positions = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  between: 'space-between',
} as const;

interface StackProps extends ViewProps {
  gap?: Space;
  align?: 'start' | 'center' | 'end' | 'stretch';
  justify?: 'start' | 'center' | 'end' | 'between';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children under each other. */
export function Stack({
  gap = 'md',
  align = 'stretch',
  justify = 'start',
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  return (
    <View
      style={[
        { gap: space[gap], alignItems: positions[align], justifyContent: positions[justify] },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

/** Children beside each other. */
export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}

interface GridProps {
  /** Cells wrap when they would get narrower than this. */
  minWidth?: number;
  gap?: Space;
  children: ReactNode;
}

/** Equal cells that share a row where they fit, and stack where they do not. */
export function Grid({ minWidth = 240, gap = 'md', children }: GridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(children, (child) =>
        child ? (
          <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale }}>{child}</View>
        ) : null,
      )}
    </Row>
  );
}
