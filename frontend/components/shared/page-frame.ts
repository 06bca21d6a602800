import { createContext, type ReactNode } from 'react';
import type { View, ViewStyle } from 'react-native';

import { type ContentWidth, space, widths } from '@/components/theme';

export type Refresh = () => Promise<unknown>;

interface PageFrame {
  width: ContentWidth;
  /** Inside the foot bar. */
  inFoot?: boolean;
  /** Lets a list put its refresh button in the page's header. */
  offerRefresh?: (offer: { refresh: Refresh } | undefined) => void;
}

export const PageFrameContext = createContext<PageFrame>({ width: 'office' });

/** What a wrapper puts above the content of a page that its child draws. */
export const PageNoticeContext = createContext<ReactNode>(null);

/** Scrolls the page to one of its parts. */
export const ScrollToContext = createContext<((part: View) => void) | undefined>(undefined);

/** The centred column that a page's header, content and foot bar share. */
export const column = (width: ContentWidth): ViewStyle => ({
  width: '100%',
  maxWidth: widths[width] + 2 * space.page,
  alignSelf: 'center',
  paddingHorizontal: space.page,
});
