import { fileOperatorRoutes } from '@leads/contract/files/operator-routes';
import { limits } from '@leads/contract/limits';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { Refusal } from '../refusal';
import { spareFile } from '../upkeep/clear-files-job';

/** The largest of the limits. Imports and documents apply their own when they name the file. */
function refuseOversized(bytes: number): void {
  if (bytes > limits.streamedListBytes) {
    throw new Refusal(
      'too_large',
      `A file may be at most ${limits.streamedListBytes / 2 ** 30} GB`,
    );
  }
}

export async function* withinLimit(content: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let bytes = 0;
  for await (const chunk of content) {
    refuseOversized((bytes += chunk.length));
    yield chunk;
  }
}

export function serveFiles(handle: Handle, { db, files }: Context): void {
  handle(fileOperatorRoutes.upload, async ({ request }) => {
    refuseOversized(Number(request.headers['content-length'] ?? 0));
    const file = await files.put(withinLimit(request.raw));
    await spareFile(db, file.hash);
    return file;
  });

  handle(fileOperatorRoutes.find, async ({ params }) => {
    await spareFile(db, params.hash);
    return { file: (await files.find(params.hash)) ?? null };
  });
}
