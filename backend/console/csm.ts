#!/usr/bin/env node
import { version } from '../../package.json';
import { outageOf } from '../database/outage';
import { StartupError } from '../support/startup-error';
import { runBackup, runRestore } from './run-backup';
import { runServer } from './run-server';

const USAGE = `Usage: csm COMMAND

  demo           the server with sample data, simulated payments and a mailbox page
  serve          the real server; needs PUBLIC_URL, SMTP_URL and OPERATOR_EMAILS
  backup FILE    write all data and uploads to FILE
  restore FILE   read FILE into an empty database

Settings are environment variables, described in docs/server.md: HOST, PORT, PUBLIC_URL, DATA_DIR,
DATABASE_URL, BACKUP_DIR, SMTP_URL, MAIL_FROM, OPERATOR_EMAILS, TRUST_PROXY, PRIVACY_URL, LOG_LEVEL
and DEMO_PAY_MS.`;

async function run(words: string[]): Promise<void> {
  const [command, ...rest] = words;
  if (command === 'help' || words.includes('--help') || words.includes('-h')) return console.log(USAGE);
  if ((command === 'demo' || command === 'serve') && rest.length === 0) return runServer(command);
  if (command === 'backup' && rest[0] && rest.length === 1) return runBackup(rest[0]);
  if (command === 'restore' && rest[0] && rest.length === 1) return runRestore(rest[0]);
  if (command === '--version') return console.log(version);
  console.error(USAGE);
  process.exitCode = 2;
}

await run(process.argv.slice(2)).catch((error: unknown) => {
  const explained = error instanceof StartupError || (error instanceof Error && outageOf(error));
  console.error(explained ? error.message : error);
  process.exit(1);
});
