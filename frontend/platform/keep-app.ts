/** Has a browser keep the files that it loads, for a start without a network. A phone has them all. */
export const keepAppOnDevice = async (): Promise<void> => undefined;
