import { join } from 'node:path';
import type { Settings } from '../settings';
import type { FileStore } from './file-store';
import { createFolderStore } from './folder-store';

export async function openFileStore({ dataDir, s3 }: Settings): Promise<FileStore> {
  const folder = join(dataDir, 'files');
  if (!s3) return createFolderStore(folder);
  // Loaded only now: the SDK is slow to start.
  const { createS3Store } = await import('./s3-store');
  return createS3Store(s3, folder);
}
