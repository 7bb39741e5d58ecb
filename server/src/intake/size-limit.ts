import type { ListFormat } from '@leads/contract/intake/operator-routes';
import { limits } from '@leads/contract/limits';
import { Refusal } from '../refusal';

export const isStreamed = (format: ListFormat): boolean => format === 'csv' || format === 'jsonl';

export function refuseOversizedList(format: ListFormat, bytes: number): void {
  if (bytes <= (isStreamed(format) ? limits.streamedListBytes : limits.bufferedListBytes)) return;
  throw new Refusal(
    'too_large',
    isStreamed(format)
      ? `A CSV or JSON Lines list may be at most ${limits.streamedListBytes / 2 ** 30} GB`
      : `An XLSX or JSON list may be at most ${limits.bufferedListBytes / 2 ** 20} MB`,
  );
}
