import { z } from 'zod';
import { route } from '../api/route';

export const fileHash = z.string().regex(/^[0-9a-f]{64}$/, 'Must be a SHA-256 hash in hex');

const storedFile = z.object({ hash: fileHash, sizeBytes: z.number() });
export type StoredFile = z.infer<typeof storedFile>;

export const fileOperatorRoutes = {
  upload: route({
    method: 'POST',
    path: '/operator/files',
    summary: 'Store a list or a PDF, to be named by its hash in an import or a document',
    access: 'operator',
    upload: 'application/octet-stream',
    reply: storedFile,
  }),
  find: route({
    method: 'GET',
    path: '/operator/files/{hash}',
    summary: 'Whether a file is stored already',
    access: 'operator',
    params: z.object({ hash: fileHash }),
    reply: z.object({ file: storedFile.nullable() }),
  }),
};
