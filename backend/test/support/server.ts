import { add, type Duration } from 'date-fns';
import { afterAll, beforeAll } from 'vitest';

import { startServer, type RunningServer } from '../../console/start-server';
import { sweeps } from '../../jobs/sweeps';
import { deliverAll } from '../../notifications/deliver';
import { readSettings, type Mode } from '../../support/settings';
import { Client, ok } from './client';
import { serverEnvironment } from './environment';
import { eventually } from './eventually';
import { startSmtpSink, type SmtpSink } from './smtp-sink';
import { storageFor } from './templates';

/** Runs on from wherever it is put. */
class MovableClock {
  private offset = 0;
  now = () => new Date(Date.now() + this.offset);
  set = (moment: Date | string) => void (this.offset = new Date(moment).getTime() - Date.now());
  advance = (duration: Duration) => this.set(add(this.now(), duration));
}

/** The real server in this process, with a real database and a real SMTP sink. */
export class TestServer {
  readonly clock = new MovableClock();
  mail!: SmtpSink;
  env!: Record<string, string>;
  private storage!: Awaited<ReturnType<typeof storageFor>>;
  private running!: RunningServer;

  constructor(
    private readonly mode: Mode = 'serve',
    private readonly extraEnv: Record<string, string> = {},
  ) {}

  get ctx() {
    return this.running.ctx;
  }

  get url() {
    return `http://127.0.0.1:${this.ctx.settings.port}`;
  }

  async open() {
    [this.mail, this.storage] = await Promise.all([startSmtpSink(), storageFor(this.mode)]);
    this.env = { ...serverEnvironment(this.mail), ...this.storage.env, ...this.extraEnv };
    await this.start();
    return this;
  }

  /** After `stop`, starts again on the same data and port. */
  async start() {
    this.running = await startServer(readSettings(this.mode, this.env), this.clock);
    this.env.PORT = String(this.ctx.settings.port);
    this.env.PUBLIC_URL = this.ctx.settings.publicUrl;
  }

  stop = () => this.running.stop();

  async close() {
    await this.stop();
    await Promise.all([this.mail.close(), this.storage.remove()]);
  }

  guest = (headers?: Record<string, string>) => new Client(this.url, headers);

  /** Does now what the clock has made due. */
  async sweep() {
    for (const { run } of sweeps) await run(this.ctx);
    await deliverAll(this.ctx);
  }

  /** Waits until the queue is empty, after which a mail that has not come never will. */
  async mailSent() {
    await deliverAll(this.ctx);
    await eventually(
      'the mail queue to empty',
      async () => (await ok(this.guest().get('/health'))).mail.waiting === 0,
    );
  }
}

/** One server for the tests of a file. */
export function useServer(mode?: Mode, env?: Record<string, string>) {
  const server = new TestServer(mode, env);
  beforeAll(async () => void (await server.open()));
  afterAll(() => server.close());
  return server;
}
