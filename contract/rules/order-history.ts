import type { OrderStep } from '../schemas/orders';

interface WithHistory {
  history: Pick<OrderStep, 'step' | 'at' | 'amountCents'>[];
}

export const countSteps = ({ history }: WithHistory, wanted: OrderStep['step']): number =>
  history.filter(({ step }) => step === wanted).length;

/** More than once if a reversal reopened the order. Each time has its own tickets and its own invoice. */
export const timesPaid = (order: WithHistory): number => countSteps(order, 'paid');

/** When a reversal last made the order pending again. */
export const reopenedAt = ({ history }: WithHistory): string | undefined =>
  history.filter(({ step }) => step === 'reopened').at(-1)?.at;

/** The latest "Mark as sent" that still stands, which is the one that can be undone. */
export function lastRepayment({ history }: WithHistory): { at: string; amountCents: number } | undefined {
  const standing = [];
  for (const { step, at, amountCents = 0 } of history) {
    if (step === 'repaid') standing.push({ at, amountCents });
    if (step === 'repayment_undone') standing.pop();
  }
  return standing.at(-1);
}
