import type { KeyboardEvent, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

import { sizes } from '@/components/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** In a browser, `Pressable` answers the space bar only as a button, and not as a switch or checkbox. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** The base of every control: a button of a thumb's size that shows when it is pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...(rest.role && rest.role !== 'button' && rest.role !== 'link' && { onKeyDown: pressOnSpace })}
      style={({ pressed }) => [
        { minHeight: sizes.target, minWidth: sizes.target },
        style,
        pressed && { opacity: 0.7 },
      ]}
      {...rest}
    />
  );
}
