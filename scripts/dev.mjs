// The demo for a developer: one address, behind which the API restarts on a save and Metro serves the web app.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { freePort } from './free-port.mjs';
import { expoOffline, root } from './run.mjs';

await import('./install.mjs');
const { createProxyServer } = await import('httpxy');
const { watchServer } = await import('./watch-server.mjs');

const HOST = '127.0.0.1';

const front = createServer().listen(Number(process.env.PORT ?? 3000), HOST);
await once(front, 'listening').catch((error) => {
  console.error(`PORT ${error.port} cannot be listened on (${error.code}).`);
  process.exit(1);
});
const publicUrl = `http://${HOST}:${front.address().port}`;
const [apiPort, metroPort] = await Promise.all([freePort(), freePort()]);

const expo = createRequire(join(root, 'frontend/package.json')).resolve('expo/bin/cli');
const metro = spawn(process.execPath, [expo, 'start', '--localhost', '--port', metroPort], {
  cwd: join(root, 'frontend'),
  stdio: ['ignore', 'inherit', 'inherit'],
  // With CI set, Metro does not watch.
  env: { ...process.env, ...expoOffline, CI: undefined },
});
const metroEnded = once(metro, 'exit');

const watching = watchServer({
  DATA_DIR: join(root, 'data/dev'),
  ...process.env,
  HOST,
  PORT: apiPort,
  PUBLIC_URL: publicUrl,
});

const proxy = createProxyServer();
const toApi = { target: `http://${HOST}:${apiPort}` };
const toMetro = { target: `http://localhost:${metroPort}` };

front.on('request', async (request, response) => {
  const forApi = /^\/api(\/|\?|$)/.test(request.url);
  // A call during a restart waits for the new server, so that the app does not go offline at each save.
  if (forApi) await (await watching).settled();
  await proxy.web(request, response, forApi ? toApi : toMetro).catch(() => {
    if (response.headersSent) return response.destroy();
    response.writeHead(503, { refresh: '2' }).end('Not running yet. The terminal of npm run dev says more.');
  });
});
front.on('upgrade', (request, socket, head) =>
  proxy.ws(request, socket, toMetro, head).catch(() => socket.destroy()),
);

const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const asked = new Promise((resolve) => signals.forEach((signal) => process.on(signal, () => resolve(0))));
const exitCode = await Promise.race([asked, metroEnded.then(([code]) => code ?? 1)]);
front.close().closeAllConnections();
metro.kill();
await Promise.all([metroEnded, (await watching).stop()]);
process.exit(exitCode);
