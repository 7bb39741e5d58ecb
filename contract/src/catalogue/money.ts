import type { ProjectSummary } from './records';

const symbols: Record<string, string> = { USD: '$', CAD: 'C$' };

export const magnitudes = { B: 1e9, M: 1e6, K: 1e3 } as const;

/** "$4.2M", to three figures. Written out because Hermes on iOS has no compact notation. */
export function formatMoney(amount: number, currency: string): string {
  const rounded = Number(Math.round(amount).toPrecision(3));
  const [suffix, size] = Object.entries(magnitudes).find(([, size]) => rounded >= size) ?? ['', 1];
  return `${symbols[currency] ?? `${currency} `}${rounded / size}${suffix}`;
}

/** "$4.2M–$6M". Null when neither bound is known. */
export function formatValueRange({
  valueMin,
  valueMax,
  currency,
}: Pick<ProjectSummary, 'valueMin' | 'valueMax' | 'currency'>): string | null {
  const [low, high] = [valueMin, valueMax].map((amount) =>
    amount === null ? null : formatMoney(amount, currency),
  );
  if (!low) return high ? `Up to ${high}` : null;
  if (!high) return `${low}+`;
  return low === high ? low : `${low}–${high}`;
}
