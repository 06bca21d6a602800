import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

import type { Stop } from '../support/repeat';
import type { Settings } from '../support/settings';
import { StartupError } from '../support/startup-error';
import { textsIn } from '../support/texts';

const FINISH_REQUESTS_MS = 5000;

interface Listener {
  server: Server;
  routeTo(app: FastifyInstance): void;
  /** Ends unused connections at once, and the others when their request is answered. */
  close: Stop;
}

/** Takes the port before anything else starts, and answers 503 until the app is ready. */
export async function startListener({ host, port, mode }: Settings): Promise<Listener> {
  let answer: RequestListener = (_request, response) => {
    response.writeHead(503, { 'content-type': 'application/json', 'retry-after': '2' });
    response.end(
      JSON.stringify({
        status: 'starting',
        mode,
        code: 'starting',
        message: textsIn('en')('errors.starting'),
      }),
    );
  };
  // Idle connections outlive a proxy's own, so that it never reuses one that is closing.
  const server = createServer({ keepAliveTimeout: 75_000, requestTimeout: 120_000 }, (request, response) =>
    answer(request, response),
  );

  // Node counts a connection that never sent a byte as busy, and browsers open such spares.
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  await once(server.listen({ host, port, backlog: 4096 }), 'listening').catch(
    (error: NodeJS.ErrnoException) => {
      throw new StartupError(
        error.code === 'EADDRINUSE'
          ? `PORT ${port} is already in use.`
          : `HOST ${host} and PORT ${port} cannot be listened on (${error.code}).`,
      );
    },
  );

  return {
    server,
    routeTo(app) {
      answer = (request, response) => app.routing(request, response);
    },
    async close() {
      if (!server.listening) return;
      const closed = once(server.close(), 'close');
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      const cutOff = setTimeout(() => server.closeAllConnections(), FINISH_REQUESTS_MS);
      await closed;
      clearInterval(idle);
      clearTimeout(cutOff);
    },
  };
}
