import { stat } from 'node:fs/promises';
import type { StoredFile } from '@leads/contract/files/operator-routes';
import type { Operator } from '../cli/operator';
import { uploadFile } from '../files/upload';
import { Refusal } from '../refusal';
import { refuseOversizedPdf } from './size-limit';

const reasons: Record<string, string> = {
  ENOENT: 'No such file',
  EACCES: 'No permission to read the file',
};

/** @throws Refusal, before sending anything, for a file that is missing, unreadable or too large. */
export async function uploadPdf(operator: Operator, path: string): Promise<StoredFile> {
  try {
    const stats = await stat(path);
    if (!stats.isFile()) throw new Refusal('invalid', 'This is not a file');
    refuseOversizedPdf(stats.size);
    return await uploadFile(operator, path);
  } catch (error) {
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    throw new Refusal(
      'invalid',
      reasons[(error as NodeJS.ErrnoException).code ?? ''] ?? error.message,
    );
  }
}
