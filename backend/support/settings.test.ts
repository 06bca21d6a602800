import { describe, expect, it } from 'vitest';

import { readSettings } from './settings';

const real = {
  PUBLIC_URL: 'https://tickets.example.org/',
  SMTP_URL: 'smtps://user:secret@mail.example.org',
  OPERATOR_EMAILS: ' Ann@Example.org, bo@example.org,',
  TRUST_PROXY: '1',
};

describe('settings', () => {
  it('have safe defaults', () => {
    expect(readSettings('demo', {})).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      publicUrl: 'http://127.0.0.1:3000',
      trustProxy: 0,
      demoPayMs: 2000,
    });
    expect(readSettings('serve', real)).toMatchObject({
      publicUrl: 'https://tickets.example.org',
      mailFrom: 'tickets@tickets.example.org',
      operatorEmails: ['ann@example.org', 'bo@example.org'],
      dataDir: expect.stringMatching(/data.live$/),
    });
  });

  it.each([
    ['PORT', '80a'],
    ['PORT', '70000'],
    ['HOST', 'two words'],
    ['PUBLIC_URL', 'tickets.example.org'],
    ['PUBLIC_URL', 'http://tickets.example.org'],
    ['PUBLIC_URL', 'https://example.org/tickets'],
    ['SMTP_URL', 'http://user:secret@mail.example.org'],
    ['DATABASE_URL', 'mysql://user:secret@localhost/csm'],
    ['MAIL_FROM', 'tickets'],
    ['OPERATOR_EMAILS', 'ann'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', ''],
    ['DEMO_PAY_MS', '-1'],
  ])('refuse %s=%s by name, without repeating the value', (name, value) => {
    const read = () => readSettings('serve', { ...real, [name]: value });
    expect(read).toThrow(new RegExp(`^${name} must .*$`));
    expect(read).not.toThrow(/secret/);
  });

  it('let the demo mail only to this machine', () => {
    expect(() => readSettings('demo', { SMTP_URL: 'smtp://mail.example.org' })).toThrow(
      /^SMTP_URL must be a loopback/,
    );
    expect(readSettings('demo', { SMTP_URL: 'smtp://localhost:1025' }).smtpUrl).toBe('smtp://localhost:1025');
  });
});
