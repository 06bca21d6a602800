import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space, themed, useLayout } from '@/components/theme';

import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';

interface DialogProps {
  label: string;
  onClose: () => void;
  /** Wider, and on a phone it rises from the bottom edge. */
  sheet?: boolean;
  /** Drawn over the dialog, since on a phone nothing outside a modal can cover it. */
  above?: ReactNode;
  children: ReactNode;
}

/** The modal frame under `Sheet`, `confirm` and `chooseAction`. It is open for as long as it is rendered. */
export function Dialog({ label, above, ...box }: DialogProps): ReactNode {
  return (
    <Overlay label={label} onClose={box.onClose}>
      <DialogBox {...box} />
      {above}
    </Overlay>
  );
}

function DialogBox({ onClose, sheet, children }: Omit<DialogProps, 'label' | 'above'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const docked = useLayout().phone && sheet;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[docked ? styles.bottom : styles.middle, { paddingTop: insets.top + space.page }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <SlideIn
          onAccessibilityEscape={onClose}
          style={[
            styles.box,
            docked ? [styles.docked, { paddingBottom: insets.bottom }] : { maxWidth: sheet ? 520 : 340 },
          ]}
        >
          {children}
        </SlideIn>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed(({ colors, shadow }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.page },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  box: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: colors.card,
    borderRadius: radius.dialog,
    boxShadow: shadow.raised,
  },
  docked: { borderRadius: 0, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
}));
