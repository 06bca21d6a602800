import { links } from '@csm/contract/rules/links';
import { confirmBy } from '@csm/contract/rules/order-deadlines';
import { isOpen } from '@csm/contract/rules/order-money';
import { friendlyFormatIBAN } from 'ibantools';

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

const paymentDue = orderMail('paymentDue', {
  applies: (order) => order.status === 'pending',
  body(view) {
    const { order, t, about, money, time, button } = view;
    if (!order.payment || order.status !== 'pending') return null;
    const { iban, accountHolder, reference, dueAt, epcQr, instantTransfer } = order.payment;
    const intro = order.receivedCents > 0 ? 'mail.orders.due.short' : 'mail.orders.due.text';
    return {
      subject: t('mail.orders.due.subject', about),
      blocks: [
        { text: t(intro, { received: money(order.receivedCents) }) },
        ...(instantTransfer ? [{ text: t('mail.orders.due.instant') }] : []),
        {
          facts: [
            [t('mail.orders.due.amount'), money(order.dueCents)],
            ['IBAN', friendlyFormatIBAN(iban) ?? iban],
            [t('mail.orders.due.holder'), accountHolder],
            [t('mail.orders.due.reference'), reference],
            [t('mail.orders.due.before'), time(dueAt)],
          ],
        },
        ...(epcQr
          ? [
              {
                picture: qrPicture(epcQr),
                filename: 'transfer.png',
                caption: t('mail.orders.due.scan'),
                width: QR_WIDTH,
              },
            ]
          : []),
        galaFacts(view),
        button,
      ],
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
        ...valid.map(({ code, shortCode, typeName }, index) => ({
          picture: qrPicture(code),
          filename: `ticket-${index + 1}.png`,
          caption: `${t('mail.orders.tickets.place', { place: index + 1, total: valid.length })}\n${typeName} · ${shortCode}`,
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

const galaCancelled = orderMail('galaCancelled', {
  async body(view) {
    const { ctx, order, t, about, time, button } = view;
    // All that the promoter holds goes back. `owedCents` would miss the orders that are still to be cancelled.
    const { owed } = await ctx.db
      .selectFrom('orders')
      .select((eb) => eb.fn.sum<number>(eb('receivedCents', '-', eb.ref('repaidCents'))).as('owed'))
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
  tickets,
  orderEnded,
  orderRefunded,
  galaCancelled,
  galaMoved,
};
