import { join, resolve } from 'node:path';

import { emailAddress } from '@csm/contract/schemas/common';
import { z } from 'zod';

import { isLoopback } from './network-address';
import { StartupError } from './startup-error';

export type Mode = 'demo' | 'serve';

export interface StorageSettings {
  dataDir: string;
  databaseUrl: string | undefined;
}

export interface Settings extends StorageSettings {
  mode: Mode;
  host: string;
  port: number;
  /** An origin, without a closing slash. */
  publicUrl: string;
  privacyUrl: string | undefined;
  backupDir: string;
  smtpUrl: string | undefined;
  mailFrom: string;
  operatorEmails: string[];
  trustProxy: number;
  demoPayMs: number;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

const wholeUpTo = (max: number): z.ZodType<number> =>
  z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(max));

const webAddress = z.url({ protocol: /^https?$/, abort: true }).transform((text) => new URL(text));
const publicUrl = webAddress.refine(
  (url) => url.href === `${url.origin}/` && (url.protocol === 'https:' || isLoopback(url.hostname)),
);
const addressList = z
  .string()
  .transform((text) => text.split(/[,;\s]+/).filter(Boolean))
  .pipe(z.array(emailAddress).min(1));

function read<Value>(
  env: Environment,
  name: string,
  shape: z.ZodType<Value>,
  expected: string,
): Value | undefined {
  const text = env[name]?.trim();
  if (!text) return undefined;
  const parsed = shape.safeParse(text);
  // The value stays out of the message, since it may hold a password.
  if (!parsed.success) throw new StartupError(`${name} must be ${expected}.`);
  return parsed.data;
}

export function readStorageSettings(mode: Mode, env: Environment): StorageSettings {
  return {
    dataDir: resolve(env.DATA_DIR?.trim() || (mode === 'demo' ? 'data/demo' : 'data/live')),
    databaseUrl: read(env, 'DATABASE_URL', z.string().regex(/^postgres(ql)?:\/\//), 'a postgres:// address'),
  };
}

export function readSettings(mode: Mode, env: Environment): Settings {
  const missing = ['PUBLIC_URL', 'SMTP_URL', 'OPERATOR_EMAILS'].filter((name) => !env[name]?.trim());
  if (mode === 'serve' && missing.length > 0)
    throw new StartupError(`csm serve needs ${missing.join(', ')}.`);

  const host =
    read(env, 'HOST', z.union([z.ipv6(), z.hostname()]), 'an IP address or a host name') ?? '127.0.0.1';
  const port = read(env, 'PORT', wholeUpTo(65535), 'a number from 0 to 65535') ?? 3000;
  const url =
    read(env, 'PUBLIC_URL', publicUrl, 'an https address without a path (http only on loopback)') ??
    new URL(`http://${host.includes(':') ? `[${host}]` : host}:${port}`);
  const smtpUrl = read(
    env,
    'SMTP_URL',
    z.url({ protocol: /^smtps?$/, hostname: /./ }),
    'an smtp:// or smtps:// address',
  );
  const trustProxy = read(env, 'TRUST_PROXY', wholeUpTo(10), 'the number of proxies in front, from 0 to 10');

  if (mode === 'demo' && smtpUrl && !isLoopback(new URL(smtpUrl).hostname)) {
    throw new StartupError('SMTP_URL must be a loopback address under csm demo, which mails nobody outside.');
  }
  if (url.protocol === 'https:' && trustProxy === undefined) {
    throw new StartupError(
      'TRUST_PROXY must be set to the number of proxies in front, since PUBLIC_URL is https.',
    );
  }

  const storage = readStorageSettings(mode, env);
  return {
    ...storage,
    backupDir: resolve(env.BACKUP_DIR?.trim() || join(storage.dataDir, 'backups')),
    mode,
    host,
    port,
    publicUrl: url.origin,
    privacyUrl: read(env, 'PRIVACY_URL', webAddress, 'an http or https address')?.href,
    smtpUrl,
    mailFrom:
      read(
        env,
        'MAIL_FROM',
        z.string().regex(/^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/),
        'an e-mail address',
      ) ?? `tickets@${isLoopback(url.hostname) ? 'localhost' : url.hostname}`,
    operatorEmails: read(env, 'OPERATOR_EMAILS', addressList, 'e-mail addresses, separated by commas') ?? [],
    trustProxy: trustProxy ?? 0,
    demoPayMs:
      read(env, 'DEMO_PAY_MS', wholeUpTo(86_400_000), 'a number of milliseconds, up to a day') ?? 2000,
    logLevel:
      read(env, 'LOG_LEVEL', z.enum(['info', 'warn', 'error', 'silent']), 'info, warn, error or silent') ??
      (mode === 'demo' ? 'warn' : 'info'),
  };
}
