import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Card, Circles, Heading, Icon, SlideIn, Row, Stack, Text } from '@/components/common';
import { Page } from '@/components/shared';
import { radius, space, themed, useLayout, useTheme } from '@/components/theme';
import { useKeyboardRoom } from '@/platform/keyboard';

import { AuthBar } from './AuthBar';
import { HeadlinePanel } from './HeadlinePanel';

const LOW_WINDOW = 480;
const TALL_WINDOW = 760;

const circles = [
  { size: 340, top: -130, right: -110 },
  { size: 420, bottom: -190, left: -170 },
];

interface AuthPageProps {
  title: string;
  subtitle: string;
  children?: ReactNode;
  /** The main button. It moves out of the card to stay above an open keyboard. */
  action: ReactNode;
  /** Other ways on, under the main button. */
  others?: ReactNode;
}

function Wordmark(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const tall = useWindowDimensions().height >= TALL_WINDOW;
  const Group = tall ? Stack : Row;
  return (
    <Group gap="lg" align="center" justify="center">
      <SlideIn spring style={[styles.emblem, !tall && styles.smallEmblem]}>
        <Icon name="sports-mma" size={tall ? 'huge' : 'large'} color={colors.onAccent} />
      </SlideIn>
      <Text variant={tall ? 'hero' : 'banner'} tone="accent" align="center">
        {t('codes.appName')}
      </Text>
    </Group>
  );
}

/** The frame of the screens that sign someone in. */
export function AuthPage({ title, subtitle, children, action, others }: AuthPageProps): ReactNode {
  const styles = useStyles();
  const { phone, desktop } = useLayout();
  const keyboardOpen = useKeyboardRoom(Number.isFinite);
  const cramped = useWindowDimensions().height < LOW_WINDOW || keyboardOpen;
  return (
    <Page bare scroll={false} width="narrow" title={title} foot={cramped && action}>
      <Row gap="none" align="stretch" grow>
        {desktop && <HeadlinePanel />}
        <View style={styles.side}>
          <Circles look={styles.circle} places={circles} />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
            {!cramped && <AuthBar />}
            <Stack gap="page" justify="center" style={styles.column}>
              {!cramped && <Wordmark />}
              <SlideIn>
                <Card gap="lg" style={[styles.card, !phone && styles.roomyCard]}>
                  <Stack gap="xs">
                    <Heading level={1} variant="banner">
                      {title}
                    </Heading>
                    <Text variant="small" tone="muted" aria-live="polite">
                      {subtitle}
                    </Text>
                  </Stack>
                  {children}
                  {!cramped && action}
                  {others}
                </Card>
              </SlideIn>
            </Stack>
            {cramped && <AuthBar />}
          </ScrollView>
        </View>
      </Row>
    </Page>
  );
}

const useStyles = themed(({ colors, shadow }) => ({
  side: { flex: 1 },
  circle: { backgroundColor: colors.glow },
  scrolled: { flexGrow: 1, padding: space.sm },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440 + 2 * space.md,
    alignSelf: 'center',
    padding: space.md,
  },
  emblem: {
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 8px ${colors.glow}, 0 0 32px 12px ${colors.halo}`,
  },
  smallEmblem: { padding: space.sm },
  card: { padding: space.page, borderRadius: radius.sheet, boxShadow: shadow.raised },
  roomyCard: { padding: space.xxl },
}));
