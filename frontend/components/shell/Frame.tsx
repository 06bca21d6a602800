import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { VerifyBanner } from '@/components/account/VerifyBanner';
import { themed, useLayout } from '@/components/theme';
import { MenuContext } from '@/navigation/menu-context';
import type { ScreenName } from '@/navigation/types';
import { useAccount, useRole } from '@/store/session';

import { DemoStrip } from './DemoStrip';
import { Header } from './Header';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

interface FrameProps {
  /** The menu entry that the open screen belongs to. */
  active: ScreenName | undefined;
  bare: boolean;
  children: ReactNode;
}

const noInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** The bars around every screen. It takes the safe-area insets, so that screens need none. */
export function Frame({ active, bare, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { desktop } = useLayout();
  const { entries } = useContext(MenuContext);
  const account = useAccount();
  const backOffice = useRole() !== null || account?.operator === true;
  const menu = bare ? 'none' : !desktop ? 'tabs' : backOffice ? 'sidebar' : 'top';
  return (
    <View
      style={[
        styles.window,
        bare && styles.bare,
        {
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <View role="banner">
        <DemoStrip />
        {!bare && <Header entries={menu === 'top' ? entries : []} active={active} />}
        {!bare && <VerifyBanner />}
      </View>
      <View style={styles.body}>
        {menu === 'sidebar' && <Sidebar active={active} />}
        <View role="main" style={styles.main}>
          <SafeAreaInsetsContext value={noInsets}>{children}</SafeAreaInsetsContext>
        </View>
      </View>
      {menu === 'tabs' && <TabBar active={active} />}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.bar },
  bare: { backgroundColor: colors.page },
  body: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, minWidth: 0, backgroundColor: colors.page },
}));
