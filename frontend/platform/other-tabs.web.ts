/** Starts this tab afresh when another one stores a value that it cannot live with. */
export function reloadWhenStoredElsewhere(key: string, matters: (value: string | null) => boolean): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key && matters(event.newValue)) window.location.reload();
  });
}
