/** The VAT included in an amount. Give it the total: rounding each ticket first would be off by cents. */
export function vatIn(grossCents: number, percent: number): number {
  const rate = BigInt(Math.round(percent * 100));
  const whole = 10_000n + rate;
  const rounded = (2n * BigInt(Math.abs(grossCents)) * rate + whole) / (2n * whole);
  return Number(grossCents < 0 ? -rounded : rounded);
}

/** The VAT in an order's revenue: that of its invoice, less that of its credit notes. */
export const vatOnRevenue = (order: { totalCents: number; revenueCents: number }, percent: number): number =>
  vatIn(order.totalCents, percent) - vatIn(order.totalCents - order.revenueCents, percent);
