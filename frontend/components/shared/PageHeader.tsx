import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Circles, Heading, IconButton, type IconName, Row, Stack, Text } from '@/components/common';
import { type ContentWidth, space, themed, useLayout, useTheme } from '@/components/theme';
import { useBack } from '@/routing/use-back';

import { column, type Refresh } from './page-frame';
import { RefreshButton } from './Refresh';

const circles = [
  { size: 140, left: -48, top: -76 },
  { size: 200, right: -56, bottom: -132 },
];

/** A round button on a phone, and a labelled one on wider screens. */
export interface PageAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  writes?: boolean;
}

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** The accent band of the promoter's, gym's and matchmaker's pages. */
  banner?: boolean;
  actions?: (PageAction | false | undefined)[];
}

export function PageHeader({
  title,
  subtitle,
  banner,
  actions = [],
  width,
  onRefresh,
}: PageHeaderProps & { width: ContentWidth; onRefresh?: Refresh }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { phone } = useLayout();
  const styles = useStyles();
  const back = useBack();
  const round = banner ? 'banner' : 'card';
  return (
    <View style={banner ? styles.banner : styles.plain}>
      {banner && <Circles look={styles.circle} places={circles} />}
      <Row style={[column(width), styles.row, !phone && styles.roomy]}>
        {back && <IconButton icon="arrow-back" label={t('common.back')} variant={round} onPress={back} />}
        <Stack gap="none" grow style={back && styles.afterBack}>
          <Heading
            level={1}
            variant={banner || (phone && back) ? 'banner' : 'page'}
            color={banner ? colors.onBanner : colors.text}
            numberOfLines={2}
          >
            {title}
          </Heading>
          {!!subtitle && (
            <Text
              variant="small"
              color={banner ? colors.onBanner : colors.muted}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions.map(
          (action) =>
            action &&
            (phone ? (
              <IconButton key={action.label} variant={round} {...action} />
            ) : (
              <Button key={action.label} small variant="outline" {...action} />
            )),
        )}
        {onRefresh && <RefreshButton variant={round} onRefresh={onRefresh} />}
      </Row>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  plain: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  banner: { backgroundColor: colors.banner },
  circle: { backgroundColor: colors.bannerVeil, opacity: 0.6 },
  row: { minHeight: 68, paddingVertical: space.md },
  roomy: { paddingVertical: space.lg },
  afterBack: { marginLeft: space.xs },
}));
