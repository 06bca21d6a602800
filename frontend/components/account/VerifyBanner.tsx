import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row, Text } from '@/components/common';
import { space, themed } from '@/components/theme';
import { useAccount } from '@/store/session';

import { useResendButton } from './link-actions';

/** Shows while an address waits for its link. Closing it lasts until the next start. */
export function VerifyBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useAccount();
  const resend = useResendButton();
  const [closedFor, setClosedFor] = useState<string>();
  const email = account && (account.pendingEmail ?? (account.emailVerified ? null : account.email));
  if (!email || email === closedFor) return null;
  return (
    <Row gap="none" style={styles.strip}>
      <Row wrap grow gap="none">
        <Text variant="tiny" tone="warning" style={styles.text}>
          {t('auth.verify.banner', { email })}
        </Text>
        <Button small variant="quiet" {...resend} />
      </Row>
      <IconButton
        icon="close"
        tone="warning"
        label={t('auth.verify.later')}
        onPress={() => setClosedFor(email)}
      />
    </Row>
  );
}

const useStyles = themed(({ tones }) => ({
  strip: { paddingLeft: space.lg, backgroundColor: tones.warning.wash },
  text: { flexGrow: 1, flexBasis: 180, minWidth: 0, paddingVertical: space.xs },
}));
