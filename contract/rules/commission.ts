/** Rounded once, on the gym's whole revenue. The rate has two decimals, so the product is a whole number. */
export const commissionOn = (revenueCents: number, percent: number): number =>
  Math.round((revenueCents * Math.round(percent * 100)) / 10_000);
