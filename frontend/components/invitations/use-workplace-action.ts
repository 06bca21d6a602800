import { useTranslation } from 'react-i18next';

import { chooseAction, confirm, type PageAction } from '@/components/shared';
import { switchWorkplace, useLeaveTeam, useWorkplaces } from '@/hooks/workplaces';
import { useWorkplace } from '@/store/workplace';

/** For someone in a team: switching to another promoter, and leaving the team. Undefined for everyone else. */
export function useWorkplaceAction(): PageAction | undefined {
  const { t } = useTranslation();
  const { current } = useWorkplace();
  const workplaces = useWorkplaces().data ?? [];
  const leave = useLeaveTeam();
  if (!current || workplaces.length < 2) return undefined;

  const askToLeave = async (): Promise<void> => {
    const question = { title: current.name, message: t('account.team.revokeOwn') };
    if (await confirm({ ...question, confirmLabel: t('account.team.leave'), danger: true }))
      leave.mutate(current.id);
  };
  const label = t('account.team.switch');
  const offer = (): Promise<void> =>
    chooseAction(
      [
        ...workplaces.map((place) => ({
          label:
            place.role === 'owner'
              ? t('account.team.ownGalas')
              : `${place.name} · ${t(`account.team.${place.role}.name`)}`,
          icon: place.id === current.id ? ('check' as const) : ('business' as const),
          onPress: () => void (place.id !== current.id && switchWorkplace(place)),
        })),
        current.role !== 'owner' && {
          label: t('account.team.leave'),
          icon: 'logout',
          writes: true,
          danger: true,
          onPress: askToLeave,
        },
      ],
      { title: label, icon: 'swap-horiz' },
    );
  return { label, icon: 'swap-horiz', onPress: offer };
}
