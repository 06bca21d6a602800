import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { holdUnload } from '@/platform/unload';
import { useSession } from '@/session';

import { confirm } from './prompts';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    danger: true,
    icon: 'edit-off',
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
  });

/** Asks before unsaved changes are lost by leaving the screen or closing the browser's tab. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    // After a sign-out there is no form to go back to.
    const answer = useSession.getState().account ? confirmDiscard() : Promise.resolve(true);
    void answer.then((discard) => discard && navigation.dispatch(data.action));
  });
  useEffect(() => (unsaved ? holdUnload() : undefined), [unsaved]);
}
