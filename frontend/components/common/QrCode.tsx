import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { fixedColors, radius, space } from '@/components/theme';

interface QrCodeProps {
  value: string;
  /** What the code is for, read by screen readers. */
  label: string;
  size?: number;
}

/** Dark on white with a quiet zone in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 200 }: QrCodeProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        alignSelf: 'center',
        padding: space.page,
        borderRadius: radius.card,
        backgroundColor: fixedColors.paper,
      }}
    >
      <QRCode value={value} size={size} ecl="M" color={fixedColors.ink} backgroundColor={fixedColors.paper} />
    </View>
  );
}
