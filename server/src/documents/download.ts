import { Readable } from 'node:stream';
import { documentRoutes } from '@leads/contract/documents/routes';
import { create as contentDisposition } from 'content-disposition';
import parseRange from 'range-parser';
import type { Context } from '../context';
import type { HandlerInput } from '../http/handle';
import { PDF_EXTENSION } from './file-names';
import { followLink } from './signed-link';

const UNSATISFIABLE = -1;

function fileNameOf(title: string): string {
  const words = title
    .replace(PDF_EXTENSION, '')
    .match(/[\p{L}\p{M}\p{N}][\p{L}\p{M}\p{N}.#&+-]{0,40}/gu);
  return `${words?.slice(0, 20).join(' ') ?? 'Document'}.pdf`;
}

export async function downloadDocument(
  context: Context,
  input: HandlerInput<typeof documentRoutes.file>,
): Promise<Readable> {
  const { request, reply } = input;
  const { document, secondsLeft } = await followLink(context, input);
  const { hash, sizeBytes, title } = document;

  const ranges = parseRange(sizeBytes, request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE) {
    reply.code(416).header('content-range', `bytes */${sizeBytes}`);
    return Readable.from([]);
  }
  // HTTP lets a server answer anything but one plain range with the whole file.
  const isOneRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  const range = isOneRange ? ranges[0] : undefined;
  const content =
    request.method === 'HEAD' ? Readable.from([]) : await context.files.read(hash, range);

  if (range)
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  reply.headers({
    'content-type': documentRoutes.file.download,
    'content-length': range ? range.end - range.start + 1 : sizeBytes,
    'content-disposition': contentDisposition(fileNameOf(title), { type: 'inline' }),
    'accept-ranges': 'bytes',
    // A proxy that compressed the file would break ranges.
    'cache-control': `private, no-transform, max-age=${secondsLeft}`,
    etag: `"${hash}"`,
  });
  return content;
}
