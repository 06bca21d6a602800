import type { ReactNode } from 'react';

import { Button, IconButton, Row, Text, type ButtonProps } from '@/components/common';
import { space, themed } from '@/components/theme';

interface WarningStripProps {
  message: string;
  /** Screen readers read it out when it appears. */
  announced?: boolean;
  action?: ButtonProps;
  closeLabel: string;
  onClose: () => void;
}

/** A line about the account, under the header of every screen. */
export function WarningStrip({
  message,
  announced,
  action,
  closeLabel,
  onClose,
}: WarningStripProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.strip} role={announced ? 'alert' : undefined}>
      <Row wrap grow gap="none">
        <Text variant="tiny" tone="warning" style={styles.text}>
          {message}
        </Text>
        {action && <Button small variant="quiet" {...action} />}
      </Row>
      <IconButton icon="close" tone="warning" label={closeLabel} onPress={onClose} />
    </Row>
  );
}

const useStyles = themed(({ tones }) => ({
  strip: { paddingLeft: space.lg, backgroundColor: tones.warning.wash },
  text: { flexGrow: 1, flexBasis: 180, minWidth: 0, paddingVertical: space.xs },
}));
