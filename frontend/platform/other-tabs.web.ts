import type { StorageListener } from './other-tabs';

export function onStoredElsewhere(listener: StorageListener): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key !== null) listener(key, newValue, () => window.location.reload());
  });
}
