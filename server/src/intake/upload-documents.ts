import { realpath } from 'node:fs/promises';
import { dirname, isAbsolute, relative, resolve, sep } from 'node:path';
import { Readable } from 'node:stream';
import { fileOperatorRoutes } from '@leads/contract/files/operator-routes';
import type { Uploads } from '@leads/contract/intake/operator-routes';
import type { Operator } from '../cli/operator';
import { uploadPdf } from '../documents/upload-pdf';
import { Refusal } from '../refusal';
import { readRecords } from './reading/bundle';
import { shapes } from './records';

/** Otherwise a list from elsewhere could publish any file on the operator's machine. */
async function resolveInside(folder: string, fileUrl: string): Promise<string> {
  const confine = (path: string): string => {
    const route = relative(folder, path);
    if (route.split(sep)[0] !== '..' && !isAbsolute(route)) return path;
    throw new Refusal('invalid', "It must lie in the imported file's folder");
  };
  const linkTarget = await realpath(confine(resolve(folder, fileUrl))).catch(() => {
    throw new Refusal('invalid', 'No such file');
  });
  return confine(linkTarget);
}

/**
 * Sends the PDFs that a JSON file names. A dry run only looks for them.
 * @returns The hash of the stored list of them, if there are any.
 */
export async function uploadDocuments(
  operator: Operator,
  path: string,
  { encoding, dryRun }: { encoding?: string; dryRun?: boolean },
): Promise<string | undefined> {
  const folder = await realpath(dirname(path));
  const uploads = new Map<string, Uploads[string]>();
  for await (const document of readRecords({ path, encoding }, 'documents')) {
    if (!shapes.documents.required().isValidSync(document, { strict: true })) continue;
    const { fileUrl } = document;
    if (uploads.has(fileUrl)) continue;
    try {
      const pdf = await resolveInside(folder, fileUrl);
      if (!dryRun) uploads.set(fileUrl, await uploadPdf(operator, pdf));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      uploads.set(fileUrl, { failure: error.message });
    }
  }
  if (uploads.size === 0) return undefined;
  const file = Readable.from(Buffer.from(JSON.stringify(Object.fromEntries(uploads))));
  return (await operator.call(fileOperatorRoutes.upload, { file })).hash;
}
