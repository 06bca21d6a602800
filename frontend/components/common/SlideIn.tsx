import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';

import { motion, useReducedMotion } from '@/components/theme';

/** Content rises into place when it first appears. With `spring` it pops up instead. */
export function SlideIn({ spring, style, ...rest }: ViewProps & { spring?: boolean }): ReactNode {
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(still ? 1 : 0));

  useEffect(() => {
    if (still) return progress.setValue(1);
    const shared = { toValue: 1, useNativeDriver: motion.nativeDriver };
    const entrance = spring
      ? Animated.spring(progress, { ...shared, friction: 5 })
      : Animated.timing(progress, { ...shared, duration: motion.fadeMs, easing: Easing.out(Easing.cubic) });
    entrance.start();
    return entrance.stop;
  }, [progress, spring, still]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [motion.rise, 0] });
  const transform = spring ? [{ scale: progress }] : [{ translateY }];
  return <Animated.View style={[style, { opacity: progress, transform }]} {...rest} />;
}
