import type { ReactNode } from 'react';

import { RegistrationPage } from '@/components/board/RegistrationPage';
import { useEntryActions } from '@/components/board/use-entry-actions';
import type { ScreenProps } from '@/routing/types';

export function EntryDetail({ route, navigation }: ScreenProps<'EntryDetail'>): ReactNode {
  return (
    <RegistrationPage
      banner
      registrationId={route.params.registrationId}
      actionsFor={useEntryActions()}
      onOpenBout={(matchId) => navigation.navigate('GymBout', { matchId })}
    />
  );
}
