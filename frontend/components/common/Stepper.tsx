import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { haptics } from '@/platform/haptics';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** What is counted. The buttons are named "More: label" and "Fewer: label". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

export function Stepper({ label, value, onChange, min = 0, max }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const step = (by: number): void => {
    haptics.tick();
    onChange(value + by);
  };
  return (
    <Row gap="xs" role="group" aria-label={label}>
      <IconButton
        icon="remove"
        variant="washed"
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <Text variant="section" align="center" aria-live="polite" style={{ minWidth: 28 }}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="washed"
        tone="accent"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}
