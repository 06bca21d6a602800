import type { ReactNode } from 'react';

import { BoutPage } from '@/components/board/BoutPage';
import type { ScreenProps } from '@/routing/types';

export const FighterBout = ({ route }: ScreenProps<'FighterBout'>): ReactNode => (
  <BoutPage matchId={route.params.matchId} />
);
