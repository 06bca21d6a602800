import type { TillSnapshot } from '@csm/contract/schemas/boxes';
import { MAX_PER_TYPE_AT_BOX_OFFICE } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconButton, Row, Stack, Text, Touchable } from '@/components/common';
import { radius, space, themed } from '@/components/theme';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';

interface TypeTileProps {
  box: TillSnapshot['boxes'][number];
  currency: string;
  qty: number;
  onChange: (qty: number) => void;
}

/** The whole tile adds a ticket, so a cashier need not aim. */
export function TypeTile({ box, currency, qty, onChange }: TypeTileProps): ReactNode {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  const styles = useStyles();
  const full = qty >= Math.min(box.remaining, MAX_PER_TYPE_AT_BOX_OFFICE);
  const price = money(box.priceCents, currency);
  const left =
    box.remaining > 0
      ? t('events.left', { count: box.remaining, seats: number(box.remaining) })
      : t(box.held > 0 ? 'boxes.state.allHeld' : 'events.soldOut');
  return (
    <Row gap="none" style={[styles.tile, qty > 0 && styles.chosen]}>
      <Touchable
        aria-label={`${t('common.more', { label: box.name })}, ${price}, ${left}`}
        disabled={full}
        onPress={() => {
          haptics.tick();
          onChange(qty + 1);
        }}
        style={styles.adder}
      >
        <Stack gap="none" grow>
          <Text variant="section">{box.name}</Text>
          <Row wrap style={{ rowGap: 0 }}>
            <Text variant="card" tone="accent">
              {price}
            </Text>
            <Text variant="small" tone={box.remaining > 0 ? 'muted' : 'danger'}>
              {left}
            </Text>
          </Row>
        </Stack>
        {qty > 0 ? (
          <Text variant="page">{qty}</Text>
        ) : (
          !full && <Icon name="add" size="large" tone="accent" />
        )}
      </Touchable>
      {qty > 0 && (
        <IconButton
          icon="remove"
          variant="card"
          label={t('common.fewer', { label: box.name })}
          onPress={() => onChange(qty - 1)}
        />
      )}
    </Row>
  );
}

const useStyles = themed(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    paddingRight: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: tones.accent.wash },
  adder: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingRight: space.md,
  },
}));
