import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { i18n } from '@/i18n/i18n';
import { holdUnload } from '@/platform/unload';
import { useSession } from '@/session';

import { confirm, usePrompt } from './prompts';

/** Asks whether to leave unsaved changes, or a save that is under way. The question goes when that save ends. */
export function useLeaveQuestion(saving = false): () => Promise<boolean> {
  const asking = useRef(false);
  useEffect(
    () => () => {
      if (saving && asking.current) usePrompt.getState().open?.answer();
    },
    [saving],
  );
  const texts = saving ? 'common.leaveSaving' : 'common.discard';
  return async () => {
    asking.current = true;
    const agreed = await confirm({
      danger: true,
      icon: saving ? 'hourglass-top' : 'edit-off',
      title: i18n.t(`${texts}.title`),
      message: i18n.t(`${texts}.message`),
      confirmLabel: i18n.t(`${texts}.confirm`),
      cancelLabel: i18n.t(`${texts}.cancel`),
    });
    asking.current = false;
    return agreed;
  };
}

/** Asks before unsaved changes or a running save are left, by leaving the screen or closing the browser's tab. */
export function useLeaveGuard(unsaved: boolean, saving: boolean): void {
  const navigation = useNavigation();
  const mayLeave = useLeaveQuestion(saving);
  const guarded = unsaved || saving;
  usePreventRemove(guarded, ({ data }) => {
    // After a sign-out there is no form to go back to.
    const answer = useSession.getState().account ? mayLeave() : Promise.resolve(true);
    void answer.then((leave) => leave && navigation.dispatch(data.action));
  });
  useEffect(() => (guarded ? holdUnload() : undefined), [guarded]);
}
