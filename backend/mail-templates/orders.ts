import { links } from '@csm/contract/rules/links';
import { confirmBy } from '@csm/contract/rules/order-deadlines';
import { isOpen } from '@csm/contract/rules/order-money';
import { friendlyFormatIBAN } from 'ibantools';
import { sql } from 'kysely';

import { qrPicture } from '../mail/qr-picture';
import type { Block } from '../mail/template';
import { confirmTokenOf } from '../services/orders/confirm-orders';
import { orderMail, type OrderView, type MailBody } from './order-mail';

const QR_WIDTH = 220;

const galaFacts = ({ order: { event, number, lines }, t, time, money }: OrderView): Block => ({
  facts: [
    [t('mail.orders.when'), time(event.startsAt)],
    [t('mail.orders.where'), `${event.venueName}, ${event.city}`],
    [t('mail.orders.number'), number],
    ...lines.map(({ qty, name, priceCents }): [string, string] => [
      `${qty} × ${name}`,
      money(qty * priceCents),
    ]),
  ],
});

const owedBack = ({ t, about, money }: OrderView, cents: number): Block[] =>
  cents > 0 ? [{ text: t('mail.orders.owed', { ...about, amount: money(cents) }) }] : [];

async function askToConfirm(view: OrderView): Promise<Block[]> {
  const { ctx, order, t, time } = view;
  const path = links.confirmOrder(order.id, await confirmTokenOf(ctx, order));
  return [
    { text: t('mail.orders.confirm.text') },
    { button: t('mail.orders.confirm.button'), path },
    galaFacts(view),
    { note: t('mail.orders.confirm.note', { when: time(confirmBy(order.createdAt, order.event)) }) },
  ];
}

/** It leaves out the buyer's name, so that nobody can use it to write to a stranger. */
const confirmOrder = orderMail('confirmOrder', {
  applies: (order) => order.status === 'pending' && order.needsConfirmation,
  body: async (view) => ({
    subject: view.t('mail.orders.confirm.subject', view.about),
    blocks: await askToConfirm(view),
  }),
});

/** Nothing for a box-office sale, which has no account to pay into. */
function howToPay({ order: { payment, dueCents }, t, money, time }: OrderView): Block[] {
  if (!payment) return [];
  const { iban, accountHolder, reference, dueAt, epcQr, instantTransfer } = payment;
  const caption = t('mail.orders.due.scan');
  return [
    ...(instantTransfer ? [{ text: t('mail.orders.due.instant') }] : []),
    {
      facts: [
        [t('mail.orders.due.amount'), money(dueCents)],
        ['IBAN', friendlyFormatIBAN(iban) ?? iban],
        [t('mail.orders.due.holder'), accountHolder],
        [t('mail.orders.due.reference'), reference],
        [t('mail.orders.due.before'), time(dueAt)],
      ],
    },
    ...(epcQr ? [{ picture: qrPicture(epcQr), filename: 'transfer.png', caption, width: QR_WIDTH }] : []),
  ];
}

const paymentDue = orderMail('paymentDue', {
  applies: (order) => order.status === 'pending',
  body(view) {
    const { order, t, about, money, button } = view;
    if (!order.payment || order.status !== 'pending') return null;
    const intro = order.receivedCents > 0 ? 'mail.orders.due.short' : 'mail.orders.due.text';
    return {
      subject: t('mail.orders.due.subject', about),
      blocks: [
        { text: t(intro, { received: money(order.receivedCents) }) },
        ...howToPay(view),
        galaFacts(view),
        button,
      ],
    };
  },
});

/** Says again how to pay, with another opening. */
const stillToPay = (name: 'paymentReminder' | 'moreTime', text: 'reminder' | 'extended') =>
  orderMail(name, {
    applies: (order) => order.status === 'pending',
    body(view) {
      const { order, t, about, button } = view;
      if (!order.payment || order.status !== 'pending') return null;
      return {
        subject: t(`mail.orders.due.${text}Subject`, about),
        blocks: [{ text: t(`mail.orders.due.${text}`, about) }, ...howToPay(view), galaFacts(view), button],
      };
    },
  });

const tickets = orderMail('tickets', {
  applies: isOpen,
  async body(view) {
    const { order, t, about, button } = view;
    const valid = order.tickets.filter((ticket) => !ticket.void);
    if (valid.length === 0) return null;
    return {
      subject: t('mail.orders.tickets.subject', about),
      blocks: [
        { text: t('mail.orders.tickets.text') },
        galaFacts(view),
        ...(await view.logo()),
        ...valid.map(({ code, shortCode, typeName, scannedAt }, index) => ({
          picture: qrPicture(code),
          filename: `ticket-${index + 1}.png`,
          caption: `${t('mail.orders.tickets.place', { place: index + 1, total: valid.length })}\n${typeName} · ${shortCode}${scannedAt ? ` · ${t('mail.orders.tickets.used')}` : ''}`,
          width: QR_WIDTH,
        })),
        button,
        ...(order.promoter.terms ? [{ note: order.promoter.terms }] : []),
      ],
    };
  },
});

function endedBody(view: OrderView): MailBody {
  const { order, t, about, button } = view;
  const why = order.failureReason ?? 'cancelled';
  const unpaid = order.cancelledUnpaid
    ? 'mail.orders.cancelled.unpaid'
    : (`mail.orders.${why}.text` as const);
  const text = t(order.paidAt ? 'mail.orders.cancelled.paid' : unpaid, about);
  return {
    subject: t(`mail.orders.${why}.subject`, about),
    blocks: [{ text }, ...owedBack(view, order.owedCents), button],
  };
}

const orderEnded = orderMail('orderEnded', { applies: (order) => !isOpen(order), body: endedBody });

const orderRefunded = orderMail('orderRefunded', {
  body(view, { cents }) {
    const { order, t, about, money, button } = view;
    if (order.status === 'cancelled') return endedBody(view);
    const valid = order.tickets.filter((ticket) => !ticket.void);
    return {
      subject: t('mail.orders.refund.subject', about),
      blocks: [
        { text: t('mail.orders.refund.text', { ...about, amount: money(cents) }) },
        { facts: [[t('mail.orders.refund.valid'), String(valid.length)]] },
        button,
      ],
    };
  },
});

/** Where the order's money stands when the mail leaves, which may be after it was paid again. */
function balance(view: OrderView): Block[] {
  const { order, t, about, money } = view;
  if (order.dueCents > 0) {
    return [{ text: t('mail.orders.reversed.due', { amount: money(order.dueCents) }) }, ...howToPay(view)];
  }
  if (order.shortfallCents > 0) {
    return [{ text: t('mail.orders.reversed.shortfall', { ...about, amount: money(order.shortfallCents) }) }];
  }
  return order.owedCents > 0
    ? owedBack(view, order.owedCents)
    : [{ text: t('mail.orders.reversed.settled') }];
}

/** It also corrects an earlier mail that promised money back. */
const paymentReversed = orderMail('paymentReversed', {
  body(view, { cents, reopened }) {
    const { order, t, about, money, button } = view;
    const hasTickets = order.tickets.some((ticket) => !ticket.void);
    return {
      subject: t('mail.orders.reversed.subject', about),
      blocks: [
        { text: t('mail.orders.reversed.text', { ...about, amount: money(cents) }) },
        ...(reopened || hasTickets
          ? [{ text: t(`mail.orders.reversed.${reopened ? 'void' : 'valid'}`) }]
          : []),
        ...balance(view),
        button,
      ],
    };
  },
});

/** For money that came twice, too late or for a cancelled order. */
const moneyOwed = orderMail('moneyOwed', {
  applies: (order) => order.owedCents > 0,
  body(view) {
    const { order, t, about, button } = view;
    const why = order.tickets.some((ticket) => !ticket.void) ? 'surplus' : 'noTickets';
    return {
      subject: t('mail.orders.moneyOwed.subject', about),
      blocks: [
        { text: t(`mail.orders.moneyOwed.${why}`, about) },
        ...owedBack(view, order.owedCents),
        button,
      ],
    };
  },
});

const ticketVoided = orderMail('ticketVoided', {
  body({ order, t, about, button }, { shortCode }) {
    const valid = order.tickets.filter((ticket) => !ticket.void);
    return {
      subject: t('mail.orders.voided.subject', about),
      blocks: [
        { text: t('mail.orders.voided.text', { ...about, code: shortCode }) },
        { facts: [[t('mail.orders.refund.valid'), String(valid.length)]] },
        button,
      ],
    };
  },
});

const galaCancelled = orderMail('galaCancelled', {
  async body(view) {
    const { ctx, order, t, about, time, button } = view;
    // All that the promoter holds goes back. `owedCents` would miss the orders that are still to be cancelled.
    const { owed } = await ctx.db
      .selectFrom('orders')
      .select(sql<number>`sum(greatest(0, received_cents - repaid_cents))`.as('owed'))
      .where('buyerEmail', '=', order.buyerEmail)
      .where('eventId', '=', order.eventId)
      .executeTakeFirstOrThrow();
    return {
      subject: t('mail.orders.galaCancelled.subject', about),
      blocks: [
        { text: t('mail.orders.galaCancelled.text', { ...about, when: time(order.event.startsAt) }) },
        ...owedBack(view, owed),
        button,
      ],
    };
  },
});

/** Dropped if the date has changed again, since a mail for that one follows. */
const galaMoved = orderMail('galaMoved', {
  applies: (order) => isOpen(order) || !order.needsConfirmation,
  async body(view, { startsAt }) {
    const { order, t, about, time, button } = view;
    if (order.event.startsAt !== startsAt || order.event.status === 'cancelled') return null;
    const facts = { ...about, when: time(startsAt) };
    return {
      subject: t('mail.orders.galaMoved.subject', about),
      blocks: order.needsConfirmation
        ? [{ text: t('mail.orders.galaMoved.date', facts) }, ...(await askToConfirm(view))]
        : [{ text: t('mail.orders.galaMoved.text', facts) }, button],
    };
  },
});

export const orderMails = {
  confirmOrder,
  paymentDue,
  paymentReminder: stillToPay('paymentReminder', 'reminder'),
  moreTime: stillToPay('moreTime', 'extended'),
  tickets,
  orderEnded,
  orderRefunded,
  paymentReversed,
  moneyOwed,
  ticketVoided,
  galaCancelled,
  galaMoved,
};
