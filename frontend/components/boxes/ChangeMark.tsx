import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { motion, radius, space, useReducedMotion, useTheme } from '@/components/theme';

const LIT_MS = 900;
const FADE_MS = 600;

/** Lights up behind its children when `value` changes. It stays lit through a run of changes, so it never flickers. */
export function ChangeMark({ value, children }: { value: number; children: ReactNode }): ReactNode {
  const { tones } = useTheme();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));
  const marked = useRef(value);

  useEffect(() => {
    if (marked.current === value) return;
    marked.current = value;
    opacity.setValue(1);
    const fade = { toValue: 0, delay: LIT_MS, duration: still ? 0 : FADE_MS };
    Animated.timing(opacity, { ...fade, useNativeDriver: motion.nativeDriver }).start();
  }, [opacity, still, value]);
  useEffect(() => () => opacity.stopAnimation(), [opacity]);

  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.mark, { opacity, backgroundColor: tones.accent.wash }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', maxWidth: '100%' },
  mark: {
    position: 'absolute',
    top: -space.xs,
    bottom: -space.xs,
    left: -space.sm,
    right: -space.sm,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
});
