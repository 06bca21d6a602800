import type { Notification } from '@csm/contract/schemas/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, IconTile, Row, Stack, Text } from '@/components/common';
import { radius, space, themed } from '@/components/theme';
import { openMessage } from '@/hooks/inbox';
import { useFormat } from '@/i18n/use-format';

import { subjectStyles } from './subject-styles';

export function InboxRow({ message, now }: { message: Notification; now: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { subject, title, body, createdAt, readAt } = message;
  const age = now - Date.parse(createdAt) < 60_000 ? t('inbox.justNow') : format.relative(createdAt, now);
  return (
    <Card onPress={() => openMessage(message)} style={!readAt && styles.unread}>
      <Row gap="md" align="start">
        <IconTile {...subjectStyles[subject]} />
        <Stack gap="xs" grow>
          <Row justify="between">
            <Text variant="card">{title}</Text>
            {readAt ? (
              <Icon name="chevron-right" />
            ) : (
              <View role="img" aria-label={t('inbox.unread')} style={styles.dot} />
            )}
          </Row>
          <Text variant="small" tone={readAt ? 'muted' : undefined}>
            {body}
          </Text>
          <Text variant="tiny" tone="muted">
            {age}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = themed(({ colors, tones }) => ({
  unread: { backgroundColor: colors.inset, borderColor: colors.accent },
  dot: {
    width: space.md,
    height: space.md,
    margin: space.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.accent.text,
  },
}));
