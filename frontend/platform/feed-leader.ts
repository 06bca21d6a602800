/** Calls `changed` when the answer may have changed, and gives the question: should the live feed be open here? */
export const watchFeedLeader =
  (_changed: () => void): (() => boolean) =>
  () =>
    true;
