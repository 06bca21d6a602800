/** Over HTTP/1.1 a browser has six connections to a site, so of the hidden tabs only one keeps its stream. */
export function watchFeedDuty(changed: () => void): () => boolean {
  let chosen = false;
  document.addEventListener('visibilitychange', changed);
  // Plain http has no locks, and no system notifications that a hidden tab could show.
  if (window.isSecureContext) {
    void navigator.locks.request('live-feed', () => {
      chosen = true;
      changed();
      return new Promise(() => undefined);
    });
  }
  return () => chosen || !document.hidden;
}
