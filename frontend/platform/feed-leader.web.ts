/** Over HTTP/1.1 a browser has six connections to a site, so of the hidden tabs only one keeps its stream. */
export function watchFeedLeader(changed: () => void): () => boolean {
  let chosen = false;
  document.addEventListener('visibilitychange', changed);
  // Plain http and Safari's Lockdown Mode have no locks. There, only a visible tab has the stream.
  if (navigator.locks) {
    void navigator.locks.request('live-feed', () => {
      chosen = true;
      changed();
      return new Promise(() => undefined);
    });
  }
  return () => chosen || !document.hidden;
}
