import { limits } from '@leads/contract/limits';
import { Refusal } from '../refusal';

export function refuseOversizedPdf(sizeBytes: number): void {
  if (sizeBytes > limits.pdfBytes) {
    throw new Refusal('too_large', `A PDF may be at most ${limits.pdfBytes / 2 ** 30} GB`);
  }
}
