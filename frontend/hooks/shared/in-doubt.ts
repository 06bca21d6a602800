import type { Write } from './use-write';

/**
 * Whether the last try may count without the screen knowing. A change that shows up meanwhile may then be its own
 * doing, and a retry must send the same input to be taken for the same write.
 */
export const isInDoubt = ({ isPending, error }: Pick<Write, 'isPending' | 'error'>): boolean =>
  isPending || (error !== null && ![409, 422].includes(error.status));
