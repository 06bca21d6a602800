import type { Board } from '@csm/contract/schemas/board';
import type { Bout } from '@csm/contract/schemas/matches';
import type { Entrant } from '@csm/contract/schemas/registrations';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/common';
import { chooseAction, confirm } from '@/components/shared';
import { toast } from '@/store/toast';
import { useMailFightersWanted } from '@/hooks/board';
import { useCancelMatch, useConfirmMatch } from '@/hooks/matches';
import { useRegistrationAction } from '@/hooks/registrations';
import { useFormat } from '@/i18n/use-format';

import { useBoardLabels } from './use-board-labels';

/** Opens the list behind a fighter's Actions button. */
export function useFighterActions(eventId: string): (entrant: Entrant) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useBoardLabels();
  const remove = useRegistrationAction('remove');

  async function askToRemove(entrant: Entrant): Promise<void> {
    const agreed = await confirm({
      danger: true,
      icon: 'person-remove',
      title: t('board.remove.question', { name: words.name(entrant) }),
      message: t(entrant.matchId ? 'board.boutFalls' : 'board.remove.effect'),
      confirmLabel: t('common.remove'),
    });
    if (agreed) remove.mutate(entrant);
  }

  return (entrant) => {
    const { id, matchId, eligible } = entrant;
    return chooseAction(
      [
        {
          label: t('common.edit'),
          icon: 'edit',
          onPress: () => navigation.navigate('RegistrationEdit', { eventId, registrationId: id }),
        },
        {
          label: t(matchId ? 'board.openBout' : 'board.pair'),
          icon: 'sports-mma',
          disabled: !matchId && !eligible,
          onPress: () =>
            navigation.navigate('MatchEdit', matchId ? { eventId, matchId } : { eventId, redRegId: id }),
        },
        {
          label: t('common.remove'),
          icon: 'person-remove',
          danger: true,
          writes: true,
          onPress: () => askToRemove(entrant),
        },
      ],
      { title: words.name(entrant), message: eligible ? words.build(entrant) : t('board.notEligible') },
    );
  };
}

/** Confirm and Cancel, as far as the bout's status allows them. */
export function useBoutActions(): (bout: Bout) => (ButtonProps | false)[] {
  const { t } = useTranslation();
  const words = useBoardLabels();
  const confirmBout = useConfirmMatch();
  const cancelBout = useCancelMatch();

  return (bout) => {
    const names = t('board.versus', { red: words.name(bout.red), blue: words.name(bout.blue) });
    const button = (deed: 'confirm' | 'cancel', write: typeof confirmBout): ButtonProps => {
      const label = t(`board.${deed}.action`);
      const danger = deed === 'cancel';
      const message = `${words.division(bout)} · ${words.terms(bout)}\n\n${t(`board.${deed}.effect`)}`;
      const question = { title: names, message, confirmLabel: label, danger };
      return {
        label,
        'aria-label': `${label}: ${names}`,
        variant: danger ? 'danger' : 'filled',
        writes: true,
        busy: write.isPending && write.variables.id === bout.id,
        onPress: async () =>
          (await confirm({ ...question, cancelLabel: t('common.back') })) && write.mutate(bout),
      };
    };
    return [
      bout.status !== 'cancelled' && button('cancel', cancelBout),
      bout.status === 'proposed' && button('confirm', confirmBout),
    ];
  };
}

export function useAskToMailGyms(): (board: Board) => Promise<void> {
  const { t } = useTranslation();
  const { deviceTime } = useFormat();
  const mail = useMailFightersWanted();
  return async ({ event, nextWantedMailAt }) => {
    if (nextWantedMailAt)
      return toast({ tone: 'info', message: t('board.mail.wait', { time: deviceTime(nextWantedMailAt) }) });
    const question = { title: t('board.mail.question'), message: t('board.mail.effect') };
    if (await confirm({ ...question, icon: 'campaign', confirmLabel: t('board.mail.send') }))
      mail.mutate(event.id);
  };
}
