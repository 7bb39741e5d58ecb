import { magnitudes } from '@leads/contract/catalogue/money';

const AMOUNT = /^(?:C?\$)?\s*((?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+)\s*([KMB])?$/;

/** Reads "4.2m", "500K" or "$1,500,000". Undefined when empty, and NaN when it is no amount. */
export function parseAmount(text: string): number | undefined {
  if (!text.trim()) return undefined;
  const [, digits, suffix] = AMOUNT.exec(text.trim().toUpperCase()) ?? [];
  const size = suffix ? magnitudes[suffix as keyof typeof magnitudes] : 1;
  const amount = Math.round(Number(digits?.replaceAll(',', '')) * size);
  return Number.isSafeInteger(amount) ? amount : NaN;
}
