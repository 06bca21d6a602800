// Runs a command with TEST_DATABASE_URL set: to the given one, or to a throwaway PostgreSQL server on loopback.
// With --no-fsync before the command, that server never waits for the disk: right for tests, wrong for benchmarks.
import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import { freePort } from './free-port.mjs';

// Debian keeps PostgreSQL's programs, and nginx, off a user's PATH.
const DEBIAN = '/usr/lib/postgresql';
const debianBins = existsSync(DEBIAN)
  ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin'))
  : [];
const env = { ...process.env, PATH: [...debianBins, process.env.PATH, '/usr/sbin'].join(delimiter) };

const durable = process.argv[2] !== '--no-fsync';
const [command, ...commandArgs] = process.argv.slice(durable ? 2 : 3);
const runCommand = () => spawnSync(command, commandArgs, { stdio: 'inherit', env }).status ?? 1;

if (env.TEST_DATABASE_URL) process.exit(runCommand());

const data = mkdtempSync(join(tmpdir(), 'csm-postgres-'));
// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
if (user.uid) chownSync(data, user.uid, user.gid);
const postgres = (program, ...args) =>
  execFileSync(program, ['-D', data, ...args], { ...user, cwd: data, env });

const port = await freePort();
postgres('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
const options = `-p ${port} -h 127.0.0.1 -k ${data} -N 200 ${durable ? '' : '-F -c full_page_writes=off'}`;
postgres('pg_ctl', 'start', '-w', '-l', join(data, 'log'), '-o', options);
// Ctrl-C reaches the command; this process stays to stop the server.
process.on('SIGINT', () => undefined);
try {
  env.TEST_DATABASE_URL = `postgres://postgres@127.0.0.1:${port}/postgres`;
  process.exitCode = runCommand();
} finally {
  postgres('pg_ctl', 'stop', '-m', 'immediate');
  rmSync(data, { recursive: true });
}
