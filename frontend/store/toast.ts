import type { Subject } from '@csm/contract/schemas/codes';
import { create } from 'zustand';

interface Toast {
  message: string;
  title?: string;
  /** Without one, it reports success. */
  tone?: 'info' | 'warning' | 'danger';
  /** Gives it the icon and the tone of a notification. */
  subject?: Subject;
  /** Makes the toast a button, which also keeps it longer. */
  onPress?: () => void;
}

export const useShownToast = create<{ shown?: Toast; barsHeight: number }>(() => ({ barsHeight: 0 }));

export const placeToastsBelow = (barsHeight: number): void => useShownToast.setState({ barsHeight });

/** Shows a short message in place of the last one. A bare text reports success, and an error its message. */
export function toast(content: string | Error | Toast): void {
  const shown: Toast =
    typeof content === 'string'
      ? { message: content }
      : content instanceof Error
        ? { message: content.message, tone: 'danger' }
        : content;
  useShownToast.setState({ shown });
}
