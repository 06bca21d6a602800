import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { breakable, IconButton, Row, Stack, Text } from '@/components/common';
import type { Tone } from '@/components/theme';
import { copyText } from '@/platform/clipboard';
import { haptics } from '@/platform/haptics';

import { toast } from '@/store/toast';

/** Named "Copy label". */
export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const copy = async (): Promise<void> => {
    if (!(await copyText(text))) return toast({ tone: 'danger', message: t('common.copyFailed') });
    haptics.tick();
    toast(t('common.copied'));
  };
  return <IconButton icon="content-copy" tone="accent" label={t('common.copy', { label })} onPress={copy} />;
}

interface FactProps {
  label: string;
  value: string | number;
  tone?: Tone;
  /** The closing line of a sum. */
  total?: boolean;
  /** Adds a button that copies the value, or this text in its place. */
  copy?: boolean | string;
}

/** A label with its value. */
export function Fact({ label, value, tone, total, copy }: FactProps): ReactNode {
  const name = (
    <Text variant={total ? 'card' : 'small'} tone={total ? undefined : 'muted'} style={breakable}>
      {label}
    </Text>
  );
  if (copy) {
    return (
      <Row>
        <Stack gap="none" grow>
          {name}
          <Text selectable variant="card" tone={tone}>
            {value}
          </Text>
        </Stack>
        <CopyButton label={label} text={copy === true ? String(value) : copy} />
      </Row>
    );
  }
  return (
    <Row wrap justify="between" gap="xs">
      {name}
      <Text selectable variant={total ? 'section' : 'label'} tone={tone} style={breakable}>
        {value}
      </Text>
    </Row>
  );
}
