import type { ReactNode } from 'react';

import type { SwipeToReadProps } from './SwipeToRead';

/** A browser has its own use for a sideways swipe, and is spared the two libraries. */
export const SwipeToRead = ({ children }: SwipeToReadProps): ReactNode => children;
