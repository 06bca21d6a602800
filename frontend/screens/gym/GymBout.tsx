import type { ReactNode } from 'react';

import { BoutPage } from '@/components/board/BoutPage';
import type { ScreenProps } from '@/routing/types';

export const GymBout = ({ route }: ScreenProps<'GymBout'>): ReactNode => (
  <BoutPage banner matchId={route.params.matchId} />
);
