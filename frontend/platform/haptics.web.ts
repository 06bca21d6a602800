import type { haptics as phoneHaptics } from './haptics';

const still = (): void => undefined;

export const haptics: typeof phoneHaptics = { tick: still, success: still, error: still };
