import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignedOutBanner } from '@/components/account/SignedOutBanner';
import { VerifyBanner } from '@/components/account/VerifyBanner';
import { placeToastsBelow } from '@/store/toast';
import { themed, useLayout } from '@/components/theme';
import { useKeyboardRoom } from '@/platform/keyboard';
import { MenuContext } from './menu-context';
import type { ScreenName } from '@/routing/types';
import { useAccount, useRole } from '@/session';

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

/** With less room above the keyboard, as on any phone, the bars give way to the form. */
const ROOM_FOR_BARS = 640;

const noInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** The bars around every screen. It keeps clear of the safe-area insets and the keyboard, so that screens need not. */
export function Frame({ active, bare, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { desktop } = useLayout();
  const { entries } = useContext(MenuContext);
  const account = useAccount();
  const backOffice = useRole() !== null || account?.operator === true;
  const menu = bare ? 'none' : !desktop ? 'tabs' : backOffice ? 'sidebar' : 'top';
  const room = useKeyboardRoom();
  const hiddenForKeyboard = room < ROOM_FOR_BARS && styles.hidden;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <View
        style={[
          styles.window,
          bare && styles.bare,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: Number.isFinite(room) ? 0 : insets.bottom,
            paddingLeft: insets.left,
          },
        ]}
      >
        <View
          role="banner"
          style={hiddenForKeyboard}
          onLayout={({ nativeEvent }) => placeToastsBelow(nativeEvent.layout.height)}
        >
          <DemoStrip />
          {!bare && <Header entries={menu === 'top' ? entries : []} active={active} />}
          {!bare && <VerifyBanner />}
          <SignedOutBanner />
        </View>
        <View style={styles.body}>
          {menu === 'sidebar' && <Sidebar active={active} />}
          <View role="main" style={styles.main}>
            <SafeAreaInsetsContext value={noInsets}>{children}</SafeAreaInsetsContext>
          </View>
        </View>
        <View style={hiddenForKeyboard}>{menu === 'tabs' && <TabBar active={active} />}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.bar },
  bare: { backgroundColor: colors.page },
  hidden: { display: 'none' },
  body: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, minWidth: 0, backgroundColor: colors.page },
}));
