/** The first screen and its pictures go first. */
const HEAD_START_MS = 3000;

export async function keepAppOnDevice(): Promise<void> {
  // Browsers have none on plain http, and the development server does not build it.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  const keep = (urlsToCache: string[]): void =>
    active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });

  // What came before the worker was there. It takes those from the browser's own cache.
  const unseen = new PerformanceObserver((list) =>
    keep(
      (list.getEntries() as PerformanceResourceTiming[])
        .filter(({ workerStart }) => workerStart === 0)
        .map(({ entryType, name }) => (entryType === 'navigation' ? '/' : name)),
    ),
  );
  for (const type of ['navigation', 'resource']) unseen.observe({ type, buffered: true });
}
