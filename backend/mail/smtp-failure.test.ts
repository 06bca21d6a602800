import { expect, it } from 'vitest';

import { classifyFailure } from './smtp-failure';

const reply = (command: string, response: string) =>
  Object.assign(new Error(response), {
    code: 'EENVELOPE',
    command,
    response,
    responseCode: parseInt(response),
  });

it.each([
  [
    'refused',
    'RCPT TO',
    '550 5.1.1 <a@example.org>: Recipient address rejected: User unknown in relay recipient table',
  ],
  ['refused', 'RCPT TO', '550-5.1.1 The email account that you tried to reach does not exist.'],
  ['refused', 'RCPT TO', '550 5.4.1 Recipient address rejected: Access denied.'],
  ['refused', 'RCPT TO', '552 5.2.2 Mailbox full'],
  ['refused', 'RCPT TO', '550 Unrouteable address'],
  ['refused', 'RCPT TO', '550 <too-many.rate.relay@example.org> does not exist'],
  ['refused', 'RCPT TO', '501 Bad address syntax'],
  ['refused', 'DATA', '550 5.1.1 No such user'],

  ['throttled', 'CONN', '421 Too many connected clients, try again in a moment'],
  ['throttled', 'CONN', '554 Too many connections from your address'],
  ['throttled', 'MAIL FROM', '450 4.7.1 Error: too much mail from 192.0.2.1'],
  ['throttled', 'AUTH PLAIN', '454 4.7.0 Too many login attempts, please try again later.'],
  ['throttled', 'RCPT TO', '550 5.4.5 Daily user sending quota exceeded.'],
  ['throttled', 'RCPT TO', '554 5.7.1 Sender address rejected: Rate limit reached'],
  ['throttled', 'DATA', '454 Throttling failure: Maximum sending rate exceeded.'],
  ['throttled', 'DATA', '432 4.3.2 Concurrent connections limit exceeded'],

  ['other', 'RCPT TO', '450 4.2.0 Recipient address rejected: Greylisted'],
  ['other', 'RCPT TO', '450 4.2.1 The user is receiving mail at a rate that prevents delivery'],
  ['other', 'RCPT TO', '452 4.2.2 Over quota'],
  ['other', 'RCPT TO', '554 5.7.1 <a@example.org>: Relay access denied'],
  ['other', 'RCPT TO', '530 5.7.0 Must log in first'],
  ['other', 'RCPT TO', '553 5.7.1 <csm@example.org>: Sender address rejected: not owned by user'],
  ['other', 'RCPT TO', '550 5.1.1 <csm@example.org>: Sender address rejected: User unknown'],
  ['other', 'MAIL FROM', '550 5.1.1 User unknown'],
  ['other', 'AUTH PLAIN', '535 5.7.8 Authentication credentials invalid'],
  ['other', 'DATA', '451 Try again later'],
  ['other', 'DATA', '552 5.3.4 Message size exceeds fixed limit'],
])('%s: %s answered by %s', (expected, command, response) => {
  expect(classifyFailure(reply(command, response))).toBe(expected);
});

it.each([
  ['dropped', 'ECONNECTION'],
  ['other', 'ETIMEDOUT'],
  ['other', undefined],
])('%s: %s without a reply', (expected, code) => {
  expect(classifyFailure(Object.assign(new Error('No reply'), { code }))).toBe(expected);
});
