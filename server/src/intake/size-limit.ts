import type { ListFormat } from '@leads/contract/intake/operator-routes';
import { limits } from '@leads/contract/limits';
import { Refusal } from '../refusal';

export function refuseOversizedList(format: ListFormat, bytes: number): void {
  const isByLine = format === 'csv' || format === 'jsonl';
  if (bytes <= (isByLine ? limits.streamedListBytes : limits.xlsxOrJsonListBytes)) return;
  throw new Refusal(
    'too_large',
    isByLine
      ? `A CSV or JSON Lines list may be at most ${limits.streamedListBytes / 2 ** 30} GB`
      : `An XLSX or JSON list may be at most ${limits.xlsxOrJsonListBytes / 2 ** 20} MB`,
  );
}
