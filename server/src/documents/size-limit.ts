import { limits } from '@leads/contract/limits';
import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import { Refusal } from '../refusal';

export function refuseOversizedPdf(sizeBytes: number): void {
  if (sizeBytes > limits.pdfBytes) {
    throw new Refusal('too_large', new PdfError('too_large').message);
  }
}
