import type { Notification } from '@csm/contract/schemas/notifications';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconTile } from '@/components/common';
import { motion, space } from '@/components/theme';

export interface SwipeToReadProps {
  message: Notification;
  onRead: (seq: number) => void;
  children: ReactNode;
}

const farEnough = 72;
const settling = { duration: motion.fadeMs };

/** Dragging an unread message to the left marks it read without opening it. To the right is iOS's way back. */
export function SwipeToRead({ message: { seq, readAt }, onRead, children }: SwipeToReadProps): ReactNode {
  const pulled = useSharedValue(0);
  const drag = Gesture.Pan()
    .withTestId(`swipe-${seq}`)
    .enabled(!readAt)
    .activeOffsetX(-space.lg)
    .failOffsetY([-space.md, space.md])
    .onUpdate(({ translationX }) => {
      'worklet';
      pulled.set(clamp(-translationX, 0, farEnough));
    })
    .onEnd(({ translationX }, released) => {
      'worklet';
      if (released && -translationX >= farEnough) scheduleOnRN(onRead, seq);
      pulled.set(withTiming(0, settling));
    });
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: -pulled.get() }] }));
  const appearing = useAnimatedStyle(() => ({ opacity: pulled.get() / farEnough }));
  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.beneath, appearing]}>
        <IconTile icon="done-all" />
      </Animated.View>
      <GestureDetector gesture={drag}>
        <Animated.View style={following}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  beneath: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.md },
});
