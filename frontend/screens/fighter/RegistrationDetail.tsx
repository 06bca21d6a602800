import type { ReactNode } from 'react';

import { RegistrationPage } from '@/components/board/RegistrationPage';
import type { ScreenProps } from '@/routing/types';

export const RegistrationDetail = ({ route, navigation }: ScreenProps<'RegistrationDetail'>): ReactNode => (
  <RegistrationPage
    registrationId={route.params.registrationId}
    onOpenBout={(matchId) => navigation.navigate('FighterBout', { matchId })}
  />
);
