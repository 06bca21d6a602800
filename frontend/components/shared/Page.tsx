import { type ReactNode, useContext, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { Stack } from '@/components/common';
import { type ContentWidth, space, themed } from '@/components/theme';

import { column, PageFrameContext, PageNoticeContext, type Refresh } from './page-frame';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { PullToRefresh } from './Refresh';
import { useCramped } from './use-cramped';
import { useDocumentTitle } from './use-document-title';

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
  const frame = useRef<View>(null);
  // The keyboard's height is measured from the window, so it must know what lies above this page.
  const [top, setTop] = useState(0);
  const [offered, offerRefresh] = useState<{ refresh: Refresh }>();
  const notice = useContext(PageNoticeContext);
  const cramped = useCramped();
  useDocumentTitle(documentTitle ?? header.title);

  return (
    <View
      ref={frame}
      style={styles.page}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.page}>
        {!bare && !cramped && (
          <PageHeader {...header} width={width} onRefresh={onRefresh ?? offered?.refresh} />
        )}
        <PageFrameContext value={{ width, offerRefresh }}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
              contentContainerStyle={[column(width), styles.content]}
            >
              {notice}
              {children}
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
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.lg, paddingBottom: space.xxl },
  foot: {
    paddingVertical: space.md,
    backgroundColor: colors.bar,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
