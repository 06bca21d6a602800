import tls from 'node:tls';

import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { smtpMailer, tlsRulesFor } from '../../mail/smtp';
import { newAddress, PASSWORD } from '../support/accounts';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { makeGala, makePromoter } from '../support/galas';
import { openOrder, orderFields, placeOrder } from '../support/orders';
import { useServer } from '../support/server';
import { LOGIN, startSmtpProvider, withLogin } from '../support/smtp-provider';
import { startSmtpSink } from '../support/smtp-sink';

let provider: Awaited<ReturnType<typeof startSmtpProvider>>;
let promoter: Awaited<ReturnType<typeof makePromoter>>;
let gala: Awaited<ReturnType<typeof makeGala>>;
let releaseHeld = () => {};
const env = { SMTP_URL: '', LOG_LEVEL: 'silent' };

beforeAll(async () => {
  provider = await startSmtpProvider();
  env.SMTP_URL = withLogin(provider.url);
  // What NODE_EXTRA_CA_CERTS does for a new process.
  const { createSecureContext } = tls;
  vi.spyOn(tls, 'createSecureContext').mockImplementation((options) =>
    createSecureContext({ ...options, ca: provider.certificate }),
  );
});
afterAll(async () => {
  vi.restoreAllMocks();
  await provider.close();
});

const server = useServer('serve', env);

beforeAll(async () => {
  await server.mail.close();
  server.mail = provider;
  promoter = await makePromoter(server);
  gala = await makeGala(server, promoter);
});

afterEach(async () => {
  Object.assign(provider.rules, { maxConnections: Infinity, onSender() {}, onRecipient() {} });
  provider.state.holdUp = () => undefined;
  releaseHeld();
  await skipWaits();
  await server.mailSent();
});

const skipWaits = () =>
  sql`update pgboss.job set start_after = now() where start_after > now()`.execute(server.ctx.db);
const health = async () => (await ok(server.guest().get('/health'))).mail;
const asPromoter = ({ id }: { id: string }) => ok(promoter.get(`/orders/${id}`));
const refusedOrders = async () => (await ok(promoter.get(`/orders?mail=refused`))).items;
const stepsOf = ({ history }: { history: { step: string }[] }) => history.map(({ step }) => step);

const refuse = (refused: string, reply = '550 5.1.1 No such user') =>
  (provider.rules.onRecipient = (address) => (address === refused ? reply : undefined));

async function sell(buyerEmail = newAddress()) {
  const { lines } = orderFields(gala, { qty: 1 });
  return ok(promoter.post(`/galas/${gala.id}/sales`, { lines, method: 'cash', buyerEmail }));
}

/** `payAll` queues their tickets in one go. No connection is left open, so a limit that is set next applies to all. */
async function unpaidOrders(count: number) {
  const orders: { id: string; buyerEmail: string }[] = await Promise.all(
    Array.from({ length: count }, () => placeOrder(server, gala, { qty: 1 })),
  );
  await server.mailSent();
  provider.hangUp();
  await eventually('the connections to close', () => provider.open.size === 0);
  return {
    payAll: () => ok(promoter.post('/orders/payments', { orderIds: orders.map(({ id }) => id) })),
    ticketMails: () => orders.map(({ buyerEmail }) => provider.to(buyerEmail).filter(isTicketMail).length),
  };
}

const isTicketMail = ({ subject }: { subject?: string }) => subject?.startsWith('Your tickets');

/** Lets every ticket mail hang, and answers how many have. */
function hangTickets(): () => number {
  let held = 0;
  const gate = new Promise<void>((resolve) => (releaseHeld = resolve));
  provider.state.holdUp = (mail) => (isTicketMail(mail) && ++held ? gate : undefined);
  return () => held;
}

async function signUp(): Promise<string> {
  const email = newAddress();
  await ok(server.guest().post('/auth/signup', { email, password: PASSWORD }));
  return email;
}

describe('a provider with STARTTLS and a login', () => {
  const sendThrough = async (url: string) => {
    const mailer = smtpMailer(url);
    const mail = { from: LOGIN.username, to: { name: '', address: newAddress() }, subject: 'Hi', text: 'Hi' };
    await mailer.send(mail).finally(() => mailer.close());
  };

  it('gets the password only over TLS, and delivers tickets whole', async () => {
    const { buyerEmail, tickets } = await sell();
    const { text, attachments } = await provider.waitFor(buyerEmail);

    expect([text, attachments.length]).toEqual([expect.stringContaining(tickets[0].shortCode), 1]);
    expect(new Set(provider.logins.map(({ secure }) => secure))).toEqual(new Set([true]));
  });

  it.each([
    ['smtp://csm:secret@mail.example.org:587', { ignoreTLS: false, requireTLS: true }],
    ['smtp://mail.example.org', { ignoreTLS: false, requireTLS: false }],
    ['smtp://csm:secret@localhost', { ignoreTLS: true, requireTLS: false }],
  ])('is asked for TLS as its address needs: %s', (url, rules) => {
    expect(tlsRulesFor(url)).toEqual(rules);
  });

  it('refuses a wrong password', async () => {
    await expect(sendThrough(withLogin(provider.url, { ...LOGIN, password: 'wrong' }))).rejects.toMatchObject(
      { responseCode: 535 },
    );
  });

  it('gets no password if its certificate is not trusted', async () => {
    const stranger = await startSmtpProvider();
    onTestFinished(stranger.close);

    await expect(sendThrough(withLogin(stranger.url))).rejects.toThrow(/self-signed certificate/);
    expect(stranger.logins).toEqual([]);
  });

  it('gets no password if it does not offer STARTTLS', async () => {
    const onAuth = vi.fn();
    const plain = await startSmtpSink({ allowInsecureAuth: true, onAuth });
    onTestFinished(plain.close);

    await expect(sendThrough(withLogin(plain.url))).rejects.toMatchObject({ code: 'ETLS' });
    expect(onAuth).not.toHaveBeenCalled();
  });
});

describe('a recipient that is refused for good', () => {
  it('is tried once and marks the order, until the promoter corrects the address', async () => {
    const [wrong, right] = [newAddress(), newAddress()];
    refuse(wrong);
    const [order] = [await placeOrder(server, gala, { buyerEmail: wrong }), await sell()];
    await server.mailSent();

    expect([provider.triesOf(wrong), await health()]).toEqual([1, { waiting: 0, failed: 0 }]);
    expect(await refusedOrders()).toMatchObject([{ id: order.id, mailRefused: true }]);
    expect((await ok(openOrder(server, order))).mailRefused).toBe(true);

    await ok(promoter.post(`/orders/${order.id}/resend`, { buyerEmail: right }));
    await provider.waitFor(right, /How to pay/);
    expect(await refusedOrders()).toEqual([]);
    expect(stepsOf(await asPromoter(order))).toEqual([
      'placed',
      'mail_refused',
      'address_corrected',
      'resent',
    ]);
  });

  it('marks the order again if a resend is refused too, and not once a later mail is taken', async () => {
    const buyerEmail = newAddress();
    refuse(buyerEmail, '552 5.2.2 Mailbox full');
    const order = await placeOrder(server, gala, { buyerEmail });
    await server.mailSent();
    expect((await ok(promoter.post(`/orders/${order.id}/resend`, {}))).mailRefused).toBe(false);
    await server.mailSent();
    expect((await asPromoter(order)).mailRefused).toBe(true);

    refuse('');
    await ok(promoter.post(`/orders/${order.id}/payments`, { amountCents: order.totalCents }));
    await server.mailSent();
    expect((await asPromoter(order)).mailRefused).toBe(false);
  });

  it('leaves no mark on an order whose address was corrected while the mail was on its way', async () => {
    const wrong = newAddress();
    const refusal = new Promise<string>((resolve) => (releaseHeld = () => resolve('550 5.1.1 No such user')));
    provider.rules.onRecipient = (address) => (address === wrong ? refusal : undefined);
    const order = await sell(wrong);
    await eventually('the mail to be on its way', () => provider.triesOf(wrong));
    await ok(promoter.post(`/orders/${order.id}/resend`, { buyerEmail: newAddress() }));
    releaseHeld();
    await server.mailSent();

    expect(stepsOf(await asPromoter(order))).not.toContain('mail_refused');
  });

  it('gets no second try of other mail either', async () => {
    provider.rules.onRecipient = () => '550 5.1.1 No such user';
    const email = await signUp();
    await server.mailSent();

    expect(provider.triesOf(email)).toBe(1);
  });
});

it.each(['450 4.2.0 Greylisted', '554 5.7.1 Relay access denied'])(
  'a mail that gets “%s” is kept and tried again, and marks no order',
  async (reply) => {
    const buyerEmail = newAddress();
    refuse(buyerEmail, reply);
    const order = await sell(buyerEmail);
    await eventually('the try to fail', async () => (await health()).failed === 1);
    expect((await asPromoter(order)).mailRefused).toBe(false);

    refuse('');
    await skipWaits();
    await provider.waitFor(buyerEmail, /Your tickets/);
  },
);

describe('sixteen order mails that hang', () => {
  it('leave a sign-up its own connection', async () => {
    const { payAll, ticketMails } = await unpaidOrders(16);
    const held = hangTickets();
    await payAll();
    await eventually('the lane to be full', () => held() === 8);

    await provider.waitFor(await signUp(), /\/verify#/);
    // None had to time out or make way first.
    expect([held(), provider.open.size >= 9]).toEqual([8, true]);
    releaseHeld();
    await server.mailSent();
    expect(ticketMails()).toEqual(Array(16).fill(1));
  });

  it('make way for a sign-up when they hold all that the provider gives', async () => {
    const { payAll, ticketMails } = await unpaidOrders(16);
    const held = hangTickets();
    provider.rules.maxConnections = 3;
    await payAll();
    await eventually('all connections to be taken', () => held() === 3);

    await provider.waitFor(await signUp(), /\/verify#/);
    // The other two still hang: they did not time out.
    expect([provider.open.size, (await health()).failed]).toEqual([3, 0]);
    releaseHeld();
    await server.mailSent();
    expect(ticketMails()).not.toContain(0);
  });
});

describe('a provider’s limit slows mail down and uses no retry', () => {
  async function expectAllToGoWithoutFailing({
    payAll,
    ticketMails,
  }: Awaited<ReturnType<typeof unpaidOrders>>) {
    const fail = vi.spyOn(server.ctx.queue, 'fail');
    await payAll();
    const email = await signUp();
    await server.mailSent();
    expect([...new Set(ticketMails()), provider.to(email).length]).toEqual([1, 1]);
    expect(fail).not.toHaveBeenCalled();
  }

  it('of one connection', async () => {
    const orders = await unpaidOrders(10);
    // Forgets the limit that the last test taught it.
    await server.stop();
    await server.start();
    provider.rules.maxConnections = 1;
    await expectAllToGoWithoutFailing(orders);
  });

  it('of five mails a second', async () => {
    const orders = await unpaidOrders(10);
    const taken: number[] = [];
    provider.rules.onSender = () =>
      taken.filter((at) => at > Date.now() - 1000).length < 5
        ? void taken.push(Date.now())
        : '450 4.7.1 Error: too much mail';
    await expectAllToGoWithoutFailing(orders);
  });

  it('of one recipient, whose mail holds up no other, and counts as failed after half an hour', async () => {
    const slow = newAddress();
    refuse(slow, '451 4.7.1 Rate limit exceeded');
    await sell(slow);
    await eventually('a second try', () => provider.triesOf(slow) >= 2);
    await provider.waitFor((await sell()).buyerEmail);

    const jobs = await sql`select from pgboss.job where retry_count > 0`.execute(server.ctx.db);
    expect([jobs.rows, (await health()).failed]).toEqual([[], 0]);
    await sql`
      update pgboss.job set output = jsonb_build_object('throttledSince', now() - interval '31 minutes')
      where output is not null`.execute(server.ctx.db);
    expect((await health()).failed).toBe(1);
  });
});
