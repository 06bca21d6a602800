import { CommonActions, useLinkProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { radius, sizes, space, themed } from '@/components/theme';
import { haptics } from '@/platform/haptics';
import type { MenuEntry } from './menu-context';

interface MenuLinkProps {
  entry: MenuEntry;
  place: 'tab' | 'top' | 'side';
  active?: boolean;
}

export function MenuLink({ entry, place, active = false }: MenuLinkProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onPress, ...link } = useLinkProps({ href: entry.href, action: CommonActions.navigate(entry.name) });
  const tab = place === 'tab';
  return (
    <Touchable
      {...link}
      {...Platform.select({ web: { 'aria-current': active ? 'page' : undefined }, default: {} })}
      accessibilityState={{ selected: active }}
      aria-label={t(entry.label)}
      onPress={(event) => {
        haptics.tick();
        onPress(event);
      }}
      style={[styles[place], active && styles[`${place}Active`]]}
    >
      <Icon name={entry.icon} size={tab ? 'large' : 'medium'} tone={active ? 'accent' : 'neutral'} />
      <Text
        variant={tab ? (active ? 'tinyLabel' : 'tiny') : active ? 'label' : 'small'}
        tone={active ? 'accent' : 'muted'}
        numberOfLines={tab ? 1 : undefined}
        adjustsFontSizeToFit={tab}
      >
        {t(entry.label)}
      </Text>
    </Touchable>
  );
}

const useStyles = themed(({ colors, tones }) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.tabBar,
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  tabActive: { borderColor: colors.accent },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  topActive: { borderColor: colors.accent },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  sideActive: { backgroundColor: tones.accent.wash },
}));
