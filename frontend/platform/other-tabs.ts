/** Hears what another tab stores or removes. `reload` starts this tab afresh. */
export type StorageListener = (key: string, value: string | null, reload: () => void) => void;

/** A phone runs the app once, so nothing else changes its storage. */
export function onStoredElsewhere(_listener: StorageListener): void {}
