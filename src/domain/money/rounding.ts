/** `value × multiplier ÷ divisor`, rounded half up. BigInt, because the product can pass 2^53. */
export const divideHalfUp = (value: number, multiplier: number, divisor: number): number =>
  Number((BigInt(value) * BigInt(multiplier) * 2n + BigInt(divisor)) / (BigInt(divisor) * 2n));

export const sumOf = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);

/** Spreads `total` in proportion to `weights` by largest remainder, the earlier one on a tie. */
export function apportion(total: number, weights: readonly number[]): number[] {
  const weightSum = BigInt(sumOf(weights));
  if (weightSum === 0n) return weights.map(() => 0);
  const parts = weights.map((weight, index) => {
    const product = BigInt(total) * BigInt(weight);
    return { index, share: Number(product / weightSum), remainder: Number(product % weightSum) };
  });
  const leftover = total - sumOf(parts.map(({ share }) => share));
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const part of byRemainder.slice(0, leftover)) part.share += 1;
  return parts.map(({ share }) => share);
}
