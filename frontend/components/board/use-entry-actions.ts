import { mayMove } from '@csm/contract/rules/registration-states';
import type { Registration } from '@csm/contract/schemas/registrations';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/common';
import { confirm } from '@/components/shared';
import { useRegistrationAction } from '@/hooks/registrations';

import { useBoardLabels } from './use-board-labels';

/** What a coach can do with an entry in its present state. */
export function useEntryActions(): (entry: Registration) => (ButtonProps | false)[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useBoardLabels();
  const withdraw = useRegistrationAction('withdraw');
  const restore = useRegistrationAction('restore');

  return (entry) => {
    const { id, state, event, gymId, fighterId } = entry;
    if (event.status !== 'published' || !fighterId) return [];
    const name = words.name(entry);
    const button = (label: string) => ({ label, 'aria-label': `${label}: ${name}`, writes: true });

    // Restore undoes a plain withdrawal, but it does not bring a bout back.
    const agreed = async (): Promise<boolean> =>
      !entry.matchId ||
      confirm({
        danger: true,
        title: t('board.withdraw.question', { name }),
        message: t('board.boutFalls'),
        confirmLabel: t('board.withdraw.action'),
      });

    return [
      mayMove(state, 'withdraw') && {
        ...button(t('board.withdraw.action')),
        variant: 'danger',
        busy: withdraw.isPending && withdraw.variables.id === id,
        onPress: async () => (await agreed()) && withdraw.mutate(entry),
      },
      mayMove(state, 'restore') &&
        !event.past && {
          ...button(t('board.restore.action')),
          variant: 'outline',
          icon: 'restore',
          busy: restore.isPending && restore.variables.id === id,
          onPress: () => restore.mutate(entry),
        },
      state === 'cancelled' &&
        !event.past && {
          ...button(t('board.entries.again')),
          variant: 'outline',
          onPress: () => navigation.navigate('EnterFighters', { gymId, eventId: event.id, fighterId }),
        },
    ];
  };
}
