import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/components/theme';

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />;
}
