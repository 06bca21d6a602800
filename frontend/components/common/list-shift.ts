import { createContext, useEffect, useState } from 'react';

/** Long enough for a second tap that was already on its way. */
const SHIFT_MS = 700;

/** True while the rows of the list around have only just moved. Their buttons that write are off meanwhile. */
export const ListShiftContext = createContext(false);

/** Says for a moment that a row has taken the place of another, so that a tap meant for that one does nothing. */
export function useListShift(keys: string[]): boolean {
  const order = keys.map((key) => `${key}\n`).join('');
  const [shown, setShown] = useState({ order, shifted: false });
  // During the render, since an effect would leave the moved row open for a frame.
  if (shown.order !== order) {
    const stayed = order.startsWith(shown.order) || shown.order.startsWith(order);
    setShown({ order, shifted: shown.shifted || !stayed });
  }
  useEffect(() => {
    if (!shown.shifted) return undefined;
    const timer = setTimeout(() => setShown({ ...shown, shifted: false }), SHIFT_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown.shifted;
}
