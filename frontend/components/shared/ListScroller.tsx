import type { ComponentType } from 'react';
import type { ScrollViewProps } from 'react-native';

/** A phone's covered screen keeps its size, so a list keeps its own scroll view. */
export const ListScroller: ComponentType<ScrollViewProps> | undefined = undefined;
