import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useSetting = create(() => ({ reduced: false }));
const follow = (reduced: boolean): void => useSetting.setState({ reduced });

void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

export const useReducedMotion = (): boolean => useSetting((setting) => setting.reduced);
