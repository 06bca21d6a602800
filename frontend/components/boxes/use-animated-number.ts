import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '@/components/theme';

const ANIMATION_MS = 400;

/** A whole number that counts from where it stands to its new value. */
export function useAnimatedNumber(value: number): number {
  const still = useReducedMotion();
  const [moving] = useState(() => new Animated.Value(value));
  const [shown, setShown] = useState(value);

  useEffect(() => {
    const listener = moving.addListener((step) => setShown(Math.round(step.value)));
    return () => moving.removeListener(listener);
  }, [moving]);

  useEffect(() => {
    if (still) return moving.setValue(value);
    const glide = Animated.timing(moving, {
      toValue: value,
      duration: ANIMATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    glide.start();
    return glide.stop;
  }, [moving, still, value]);

  return still ? value : shown;
}
