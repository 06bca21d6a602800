import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, SlideIn, Row, Stack, Text } from '@/components/common';
import { useCategoryOptions } from '@/components/events/categories';
import { fixedColors, radius, space } from '@/components/theme';

import { Ring } from './Ring';

const { forest, onForest, forestMuted, forestAccent, forestVeil } = fixedColors;

/** The left half of the sign-in screens in a wide window. */
export function HeadlinePanel(): ReactNode {
  const { t } = useTranslation();
  const categories = useCategoryOptions();
  return (
    <Stack gap="xl" grow justify="center" style={styles.panel}>
      <View aria-hidden style={styles.ring}>
        <Ring />
      </View>
      <SlideIn style={styles.words}>
        <Text variant="display" color={onForest}>
          {`${t('auth.panel.headline')}\n`}
          <Text variant="display" color={forestAccent}>
            {t('auth.panel.punchline')}
          </Text>
        </Text>
        <Text color={forestMuted}>{t('auth.panel.text')}</Text>
        <Row wrap>
          {categories.map(({ value, label, icon }) => (
            <Row key={value} gap="xs" style={styles.pill}>
              {icon && <Icon name={icon} size="small" color={forestAccent} />}
              <Text variant="tinyLabel" color={onForest}>
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      </SlideIn>
    </Stack>
  );
}

const column = { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: space.huge } as const;

const styles = StyleSheet.create({
  panel: { backgroundColor: forest, paddingVertical: space.huge, overflow: 'hidden' },
  ring: { ...column, flexBasis: 340, flexShrink: 1, minHeight: 0 },
  words: { ...column, gap: space.page },
  pill: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: forestVeil,
  },
});
