import { readSettings, type Mode } from '../support/settings';
import { startServer } from './start-server';

const EXIT_WITHIN_MS = 9000;

export async function runServer(mode: Mode): Promise<void> {
  const { ctx, demo, stop } = await startServer(readSettings(mode, process.env));
  console.log(
    [`Combat Sports Management is ready at ${ctx.settings.publicUrl}`, ...(demo?.welcome ?? [])].join('\n'),
  );

  let stopping: Promise<void> | undefined;
  const shutDown = (): void => {
    // A mail server that hangs must not keep the process. Its mail is still queued.
    setTimeout(() => process.exit(0), EXIT_WITHIN_MS);
    stopping ??= stop().then(() => process.exit(0));
  };
  process.on('SIGTERM', shutDown).on('SIGINT', shutDown);
}
