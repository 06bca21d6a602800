import type { ScanOutcome } from '@csm/contract/schemas/door';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName, Stack, Text } from '@/components/common';
import { radius, space, type Tone, useTheme } from '@/components/theme';
import { useFormat } from '@/i18n/use-format';

type Verdict = ScanOutcome['result'] | 'ready' | 'checking' | 'failed' | 'offline';

const looks: Record<Verdict, [Tone, IconName]> = {
  ready: ['neutral', 'qr-code-scanner'],
  checking: ['neutral', 'hourglass-top'],
  ok: ['accent', 'check-circle'],
  used: ['warning', 'history'],
  void: ['danger', 'block'],
  wrong_event: ['danger', 'event-busy'],
  unknown: ['danger', 'help-outline'],
  failed: ['warning', 'sync-problem'],
  offline: ['warning', 'cloud-off'],
};

interface ScanAnswerProps {
  verdict: Verdict;
  outcome?: ScanOutcome;
  /** Takes the place of the verdict's own line. */
  reason?: string;
}

/** Readable at arm's length. Only an admission is filled with colour, so it cannot be mistaken at a glance. */
export function ScanAnswer({ verdict, outcome, reason }: ScanAnswerProps): ReactNode {
  const { t } = useTranslation();
  const { venueTime } = useFormat();
  const { colors, tones } = useTheme();
  const [tone, icon] = looks[verdict];
  const [color, backgroundColor] =
    verdict === 'ok' ? [colors.onAccent, colors.accent] : [tones[tone].text, tones[tone].wash];
  const time = outcome?.scannedAtLocal ? venueTime(outcome.scannedAtLocal) : '';
  return (
    <Stack
      role="status"
      aria-label={t('door.answer')}
      aria-live="assertive"
      align="center"
      justify="center"
      gap="xs"
      style={{ minHeight: 190, padding: space.lg, borderRadius: radius.card, backgroundColor }}
    >
      <Icon name={icon} size="emblem" color={color} />
      <Text variant="hero" align="center" color={color}>
        {t(`door.verdict.${verdict}.title`)}
      </Text>
      <Text variant="card" align="center" color={color}>
        {reason ?? t(`door.verdict.${verdict}.line`, { type: outcome?.typeName, time })}
      </Text>
    </Stack>
  );
}
