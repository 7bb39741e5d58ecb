import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { fileOperatorRoutes, type StoredFile } from '@leads/contract/files/operator-routes';
import type { Operator } from '../cli/operator';

/** Sends a local file to the server, unless it has that content already. */
export async function uploadFile(operator: Operator, path: string): Promise<StoredFile> {
  const digest = createHash('sha256');
  await pipeline(createReadStream(path), digest);
  const params = { hash: digest.digest('hex') };
  const { file } = await operator.call(fileOperatorRoutes.find, { params });
  return file ?? operator.call(fileOperatorRoutes.upload, { file: createReadStream(path) });
}
