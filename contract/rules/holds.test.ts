import { expect, it } from 'vitest';

import { networkShareOf } from './holds';
import { mailboxOf } from './mailbox';

it('a network’s share is a twentieth of all seats, and at least 30', () => {
  expect(networkShareOf([{ capacity: 100 }])).toBe(30);
  expect(networkShareOf([{ capacity: 800 }, { capacity: 119 }])).toBe(45);
});

it.each([
  ['me+1@example.org', 'me@example.org'],
  ['me+a+b@example.org', 'me@example.org'],
  ['m.e@example.org', 'm.e@example.org'],
  ['m.e+1@gmail.com', 'me@gmail.com'],
  ['m.e@googlemail.com', 'me@gmail.com'],
])('%s lands in %s', (address, mailbox) => expect(mailboxOf(address)).toBe(mailbox));
