import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, IconButton, Row, Text } from '@/components/common';

interface BulkBarProps {
  count: number;
  onClear: () => void;
  actions: ButtonProps[];
}

/** A page's `foot` while rows are selected. */
export function BulkBar({ count, onClear, actions }: BulkBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap justify="end">
      <Row gap="xs" style={{ flexGrow: 1 }}>
        <IconButton icon="close" label={t('common.clearSelection')} onPress={onClear} />
        <Text variant="card" aria-live="polite">
          {t('common.selected', { count })}
        </Text>
      </Row>
      {actions.map((action) => (
        <Button key={action.label} small {...action} />
      ))}
    </Row>
  );
}
