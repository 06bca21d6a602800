import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { fixedColors, radius } from '@/components/theme';
import { prepareQrDecoder } from '@/platform/qr-decoder';

import { Notice } from './Notice';

/** A camera reports a code many times a second. It counts again once it has been out of view this long. */
const SAME_CODE_MS = 2500;

/** The camera, for as long as this is rendered. Not in the barrel, which would put it in the web's first load. */
export function CodeScanner({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [permission, askPermission] = useCameraPermissions({ get: false });
  const [state, setState] = useState<'preparing' | 'ready' | 'broken'>('preparing');
  const lastSeen = useRef(new Map<string, number>());
  // In a browser the camera keeps the first handler that it was given.
  const report = useRef(onCode);

  useEffect(() => {
    report.current = onCode;
  });
  useEffect(() => {
    Promise.all([askPermission(), prepareQrDecoder()]).then(
      () => setState('ready'),
      () => setState('broken'),
    );
  }, [askPermission]);

  function see({ data: code }: { data: string }): void {
    const before = lastSeen.current.get(code) ?? 0;
    lastSeen.current.set(code, Date.now());
    if (Date.now() - before > SAME_CODE_MS) report.current(code);
  }

  if (state === 'broken')
    return <Notice tone="warning" icon="no-photography" message={t('common.camera.broken')} />;
  if (permission && !permission.granted) {
    const settings = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
    return (
      <Notice
        tone="warning"
        icon="no-photography"
        message={t('common.camera.denied')}
        action={Platform.OS === 'web' ? undefined : settings}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={t('common.camera.aim')} style={styles.window}>
      {state === 'ready' && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={see}
          onMountError={() => setState('broken')}
        />
      )}
      <View style={styles.target} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    height: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: fixedColors.ink,
  },
  target: {
    width: 200,
    height: 200,
    borderWidth: 3,
    borderRadius: radius.dialog,
    borderColor: fixedColors.forestAccent,
  },
});
