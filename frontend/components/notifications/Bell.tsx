import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/common';
import { radius, space, themed, useTheme } from '@/components/theme';
import { useUnread } from '@/hooks/inbox';

export function Bell(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useUnread() ?? 0;
  return (
    <View>
      <IconButton
        icon={count > 0 ? 'notifications' : 'notifications-none'}
        label={count > 0 ? t('inbox.bell', { count }) : t('common.shell.inbox')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="tinyLabel" color={colors.onDanger} align="center" maxFontSizeMultiplier={1.2}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themed(({ colors, tones }) => ({
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: space.page,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.bar,
    backgroundColor: tones.danger.text,
    pointerEvents: 'none',
  },
}));
