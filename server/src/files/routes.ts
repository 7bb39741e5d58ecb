import { fileOperatorRoutes } from '@leads/contract/files/operator-routes';
import { limits } from '@leads/contract/limits';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { Refusal } from '../refusal';
import { beingCleared, spareFile } from '../upkeep/spare-file';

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

export function serveFiles(handle: Handle, context: Context): void {
  handle(fileOperatorRoutes.upload, async ({ request }) => {
    refuseOversized(Number(request.headers['content-length'] ?? 0));
    const { hash } = await context.files.put(withinLimit(request.raw));
    const file = await spareFile(context, hash);
    if (!file) throw beingCleared();
    return file;
  });

  handle(fileOperatorRoutes.find, async ({ params }) => ({
    file: (await spareFile(context, params.hash)) ?? null,
  }));
}
