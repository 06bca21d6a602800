import { type ReactNode, useContext, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Stack } from '@/components/common';
import { type ContentWidth, space, themed } from '@/components/theme';
import { useKeyboardRoom } from '@/platform/keyboard';

import { column, PageFrameContext, PageNoticeContext, type Refresh, ScrollToContext } from './page-frame';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { PullToRefresh } from './Refresh';
import { useDocumentTitle } from './use-document-title';

/** The least room above the keyboard in which the header, the foot bar and a field with its error all fit. */
const ROOM_FOR_HEADER = 420;

export interface PageProps extends PageHeaderProps {
  /** For the browser's tab, where the heading would not tell records apart. */
  documentTitle?: string;
  width?: ContentWidth;
  /** Stays in view under the content and above the keyboard: a total, the main button, a bulk bar. */
  foot?: ReactNode;
  /** Adds pull to refresh. A `PagedList` brings its own. */
  onRefresh?: Refresh;
  /** Off when the child scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  /** No header: the screen draws its own first-level heading. */
  bare?: boolean;
  children: ReactNode;
}

/** The frame of every screen. Its children are stacked with a gap. */
export function Page({
  documentTitle,
  width = 'office',
  foot,
  onRefresh,
  scroll = true,
  bare,
  children,
  ...header
}: PageProps): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [offered, offerRefresh] = useState<{ refresh: Refresh }>();
  const notice = useContext(PageNoticeContext);
  const cramped = useKeyboardRoom((room) => room < ROOM_FOR_HEADER);
  useDocumentTitle(documentTitle ?? header.title);

  const scrollTo = (part: View): void => {
    if (!content.current) return;
    part.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y: y - space.lg }));
  };

  return (
    <View style={styles.page}>
      {!bare && !cramped && (
        <PageHeader {...header} width={width} onRefresh={onRefresh ?? offered?.refresh} />
      )}
      <PageFrameContext value={{ width, offerRefresh }}>
        {scroll ? (
          <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
            contentContainerStyle={styles.scrolled}
          >
            <View ref={content} style={[column(width), styles.content]}>
              {notice}
              <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
            </View>
          </ScrollView>
        ) : (
          <Stack gap="none" grow>
            {children}
          </Stack>
        )}
      </PageFrameContext>
      {!!foot && (
        <View style={styles.foot}>
          <Stack gap="sm" style={column(width)}>
            <PageFrameContext value={{ width, inFoot: true }}>{foot}</PageFrameContext>
          </Stack>
        </View>
      )}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.lg, paddingBottom: space.xxl },
  foot: {
    paddingVertical: space.md,
    backgroundColor: colors.bar,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
