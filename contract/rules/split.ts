export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Shares in proportion to the weights that add up to exactly `cents`. The largest remainders get the odd cents. */
export function splitInProportion(cents: number, weights: number[]): number[] {
  const whole = BigInt(sum(weights));
  if (whole === 0n) return weights.map(() => 0);
  const parts = weights.map((weight) => {
    const exact = BigInt(cents) * BigInt(weight);
    return { share: Number(exact / whole), remainder: Number(exact % whole) };
  });
  const odd = cents - sum(parts.map((part) => part.share));
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, odd)) part.share += 1;
  return parts.map((part) => part.share);
}

export const sumOf = <Key extends string>(rows: readonly Record<Key, number>[], key: Key): number =>
  sum(rows.map((row) => row[key]));
