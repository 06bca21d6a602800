import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands in front of a PostgreSQL server. Paused, it is what a stopped process is: connected, and silent. */
export async function startPausableProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let paused = false;
  const proxy = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay());
      from.on('data', (bytes) => to.write(bytes)).on('error', () => undefined);
      from.on('close', () => sockets.delete(from) && to.end());
      if (paused) from.pause();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${(proxy.address() as AddressInfo).port}` }).href,
    pause(now: boolean) {
      paused = now;
      for (const socket of sockets) socket[now ? 'pause' : 'resume']();
    },
    close: () => void proxy.close(),
  };
}
