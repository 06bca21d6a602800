/** A phone runs the app once, so nothing else changes its storage. */
export function reloadWhenStoredElsewhere(_key: string, _matters: (value: string | null) => boolean): void {}
