import { PACE_STEP_MINUTES, type BoxesSnapshot, type Takings } from '@csm/contract/schemas/boxes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Stack, Text } from '@/components/common';
import { radius, space, useLayout, useTheme } from '@/components/theme';
import { useFormat } from '@/i18n/use-format';

import { LiveFigure } from './LiveFigure';
import { SeatFigures } from './SeatFigures';
import { SoldFigure } from './SoldFigure';
import { useFigureScale } from './use-figure-scale';

function Period({
  caption,
  takings,
  currency,
}: {
  caption: string;
  takings: Takings;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  return (
    <Stack gap="none" style={styles.period}>
      <LiveFigure
        size={useFigureScale().period}
        caption={caption}
        value={takings.revenueCents}
        currency={currency}
      />
      <Text variant="label" tone="muted">
        {t('boxes.tickets', { count: takings.tickets, number: number(takings.tickets) })}
      </Text>
    </Stack>
  );
}

function PaceBars({ steps }: { steps: number[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const highest = Math.max(1, ...steps);
  const label = t('boxes.pace', { minutes: PACE_STEP_MINUTES });
  return (
    <Stack accessible role="img" aria-label={`${label}: ${steps.join(', ')}`} gap="xs" style={styles.pace}>
      <View style={styles.bars}>
        {steps.map((tickets, place) => (
          <View
            key={place}
            style={[
              styles.bar,
              {
                height: `${(100 * tickets) / highest}%`,
                backgroundColor: tickets > 0 ? colors.accent : colors.hairline,
              },
            ]}
          />
        ))}
      </View>
      <Row justify="between">
        <Text variant="tiny" tone="muted">
          {label}
        </Text>
        <Text variant="tiny" tone="muted">
          {t('boxes.now')}
        </Text>
      </Row>
    </Stack>
  );
}

export function Totals({
  snapshot: { totals, today, lastHour, currency },
}: {
  snapshot: BoxesSnapshot;
}): ReactNode {
  const { t } = useTranslation();
  const { lead, second, period, side } = useFigureScale();
  const { phone } = useLayout();
  return (
    <Row wrap align="stretch" gap="md">
      <Card role="group" aria-label={t('boxes.totals')} style={styles.whole}>
        <Row wrap justify="between" align="start" gap="md">
          <LiveFigure
            size={lead}
            tone="accent"
            caption={t('boxes.revenue')}
            value={totals.revenueCents}
            currency={currency}
          />
          <SoldFigure size={second} stock={totals} />
        </Row>
        <SeatFigures size={phone ? side : period} stock={totals} />
      </Card>
      <Card style={styles.recent}>
        <Row wrap align="start" gap="md">
          <Period caption={t('boxes.today')} takings={today} currency={currency} />
          <Period caption={t('boxes.lastHour')} takings={lastHour} currency={currency} />
        </Row>
        <PaceBars steps={lastHour.steps} />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  whole: { flexGrow: 5, flexShrink: 1, flexBasis: 440, justifyContent: 'space-between' },
  recent: { flexGrow: 3, flexShrink: 1, flexBasis: 320 },
  period: { flexGrow: 1, maxWidth: '100%' },
  pace: { flexGrow: 1 },
  bars: { flexGrow: 1, flexBasis: space.xxl, flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  bar: { flex: 1, minHeight: space.xs, borderRadius: radius.control / 3 },
});
