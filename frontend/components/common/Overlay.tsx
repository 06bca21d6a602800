import { createContext, type ReactNode, use, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface OverlayProps {
  label: string;
  /** Android's back button, or Escape in a browser. */
  onClose: () => void;
  children: ReactNode;
}

type Layers = Record<string, ReactNode>;
type SetLayers = (change: (layers: Layers) => Layers) => void;

const OpenModalContext = createContext<SetLayers | undefined>(undefined);

/**
 * Covers the whole window for as long as it is rendered. On iOS, one that opens inside another becomes a layer of the
 * same modal. Dismissing a modal that presents a second one closes only the second, so closing both together can leave
 * an empty modal that swallows every touch.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const setLayers = use(OpenModalContext);
  return setLayers && Platform.OS === 'ios' ? (
    <Layer setLayers={setLayers}>{props.children}</Layer>
  ) : (
    <LayeredModal {...props} />
  );
}

function LayeredModal({ label, onClose, children }: OverlayProps): ReactNode {
  const [layers, setLayers] = useState<Layers>({});
  const stack = Object.entries({ base: children, ...layers });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Without it, an iPhone turns to portrait.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* The screen beneath has no insets, since its frame keeps clear of them. A modal must measure its own. */}
      <SafeAreaProvider>
        <OpenModalContext value={setLayers}>
          {stack.map(([id, layer], place) => (
            <View
              key={id}
              collapsable={false}
              aria-hidden={place < stack.length - 1}
              style={StyleSheet.absoluteFill}
            >
              {layer}
            </View>
          ))}
        </OpenModalContext>
      </SafeAreaProvider>
    </Modal>
  );
}

/** Draws its children at the top of the open modal, where they see that modal's contexts and not their own. */
function Layer({ setLayers, children }: { setLayers: SetLayers; children: ReactNode }): ReactNode {
  const id = useId();
  useLayoutEffect(() => setLayers((layers) => ({ ...layers, [id]: children })), [setLayers, id, children]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers(({ [id]: _closed, ...others }) => others);
  }, [setLayers, id]);
  return null;
}
