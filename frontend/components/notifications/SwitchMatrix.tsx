import type { Channel, NotificationPref } from '@csm/contract/schemas/notifications';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, IconTile, Row, Stack, Text, Toggle } from '@/components/common';
import { useLayout } from '@/components/theme';
import { useSetPref } from '@/hooks/notification-prefs';
import { useOnline } from '@/api/use-online';

import { subjectStyles } from './subject-styles';

interface SwitchMatrixProps {
  prefs: NotificationPref[];
  columns: readonly Channel[];
}

export function SwitchMatrix({ prefs, columns }: SwitchMatrixProps): ReactNode {
  const { t } = useTranslation();
  const { phone } = useLayout();
  const online = useOnline();
  const setPref = useSetPref();
  return (
    <Card gap="sm">
      <Row justify="end" gap="xs" aria-hidden>
        {columns.map((channel) => (
          <Text key={channel} variant="tinyLabel" tone="muted" align="center" style={styles.column}>
            {t(`inbox.channel.${channel}`)}
          </Text>
        ))}
      </Row>
      {prefs.map((pref) => (
        <Fragment key={pref.subject}>
          <Divider />
          <Row gap="xs">
            <Row gap="md" grow>
              {!phone && <IconTile {...subjectStyles[pref.subject]} />}
              <Stack gap="none" grow>
                <Text variant="label">{t(`codes.subject.${pref.subject}`)}</Text>
                <Text variant="tiny" tone="muted">
                  {t(`inbox.when.${pref.subject}`)}
                </Text>
              </Stack>
            </Row>
            {columns.map((channel) => (
              <View key={channel} style={styles.column}>
                <Toggle
                  hideLabel
                  label={`${t(`codes.subject.${pref.subject}`)}: ${t(`inbox.channel.${channel}`)}`}
                  value={pref[channel]}
                  disabled={!online}
                  onChange={(value) => setPref(pref, { [channel]: value })}
                />
              </View>
            ))}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ column: { width: 60 } });
