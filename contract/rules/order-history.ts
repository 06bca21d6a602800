import type { OrderStep, Ticket } from '../schemas/orders';

interface WithHistory {
  history: Pick<OrderStep, 'step' | 'at' | 'amountCents' | 'until'>[];
}

export const countSteps = ({ history }: WithHistory, wanted: OrderStep['step']): number =>
  history.filter(({ step }) => step === wanted).length;

/** More than once if a reversal reopened the order. Each time has its own tickets and its own invoice. */
export const timesPaid = (order: WithHistory): number => countSteps(order, 'paid');

/** When a reversal last made the order pending again. */
export const reopenedAt = ({ history }: WithHistory): string | undefined =>
  history.filter(({ step }) => step === 'reopened').at(-1)?.at;

/** The deadline that the promoter last gave, unless the order was paid since. */
export const extendedUntil = ({ history }: WithHistory): string | undefined =>
  history.filter(({ step }) => step === 'extended' || step === 'paid').at(-1)?.until;

/** The steps of "Mark as sent" that were not undone. Only the last one can be. */
export function standingRepayments({ history }: WithHistory): WithHistory['history'] {
  const standing = [];
  for (const entry of history) {
    if (entry.step === 'repaid') standing.push(entry);
    if (entry.step === 'repayment_undone') standing.pop();
  }
  return standing;
}

/** Its tickets, but for those that a reversal voided. */
export const currentTickets = ({ tickets }: { tickets: Ticket[] }): Ticket[] =>
  tickets.filter((ticket) => !ticket.superseded);
