import { inMajorUnits } from '@csm/contract/rules/money';
import type { GalaReport } from '@csm/contract/schemas/reports';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { Button, Card, Row, Text } from '@/components/common';
import { Fact } from '@/components/shared';
import { typography, useTheme } from '@/components/theme';
import { useFormat } from '@/i18n/use-format';

const SECTIONS = 4;
const AXIS_WIDTH = 56;
const HEIGHT = 180;

/** The smallest round step with which the sections reach the highest value. */
function stepFor(highest: number): number {
  const least = Math.max(1, highest / SECTIONS);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  return Math.ceil(least / magnitude) * magnitude;
}

/** The chart's own empty label is as wide as a step, which with a single day reaches past the screen. */
const noLabel = (): null => null;

function Curve({ values, width }: { values: number[]; width: number }): ReactNode {
  const { colors } = useTheme();
  const { number } = useFormat();
  const step = stepFor(Math.max(...values));
  const plot = width - AXIS_WIDTH - 8;
  return (
    <LineChart
      areaChart
      disableScroll
      data={values.map((value) => ({ value, labelComponent: noLabel }))}
      width={plot + 4}
      height={HEIGHT}
      initialSpacing={4}
      endSpacing={0}
      spacing={(plot - 4) / Math.max(1, values.length - 1)}
      maxValue={step * SECTIONS}
      noOfSections={SECTIONS}
      yAxisLabelTexts={Array.from({ length: SECTIONS + 1 }, (_, section) => number(section * step))}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisTextStyle={[typography.tiny, { color: colors.muted }]}
      yAxisThickness={0}
      xAxisColor={colors.inputBorder}
      xAxisLabelsHeight={0}
      rulesType="solid"
      rulesColor={colors.hairline}
      thickness={2.5}
      color={colors.accent}
      hideDataPoints={values.length > 1}
      dataPointsColor={colors.accent}
      startFillColor={colors.accent}
      endFillColor={colors.accent}
      startOpacity={0.3}
      endOpacity={0.02}
    />
  );
}

export function DailySales({ daily, currency }: Pick<GalaReport, 'daily' | 'currency'>): ReactNode {
  const { t } = useTranslation();
  const { money, day, shortDay } = useFormat();
  const [width, setWidth] = useState(0);
  const [listed, setListed] = useState(false);
  const ends = [...new Set([daily[0], daily.at(-1)])].map((end) => (end ? shortDay(end.date) : ''));

  return (
    <Card icon="show-chart" title={t('reports.daily.title')} subtitle={t('reports.daily.unit', { currency })}>
      <View
        accessible
        role="img"
        aria-label={t('reports.daily.chart')}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ minHeight: HEIGHT, overflow: 'hidden' }}
      >
        {width > 0 && (
          <Curve
            width={width}
            values={daily.map(({ revenueCents }) => inMajorUnits(revenueCents, currency))}
          />
        )}
        <Row justify="between" style={{ paddingLeft: AXIS_WIDTH }}>
          {ends.map((end, place) => (
            <Text key={place} variant="tiny" tone="muted">
              {end}
            </Text>
          ))}
        </Row>
      </View>
      <Button
        small
        variant="quiet"
        label={t(listed ? 'reports.daily.hide' : 'reports.daily.show')}
        onPress={() => setListed(!listed)}
      />
      {listed &&
        daily.map(({ date, tickets, revenueCents }) => (
          <Fact
            key={date}
            label={`${day(date)} · ${t('reports.tickets', { count: tickets })}`}
            value={money(revenueCents, currency)}
          />
        ))}
    </Card>
  );
}
