const STALL_MS = 15_000;

export class LinkRefused extends Error {}

/** Reads part of a file by its signed link. It may be slow, but fails if it stands still. */
export async function fetchRange(
  url: string,
  [begin, end]: [begin: number, end: number],
  cancelled?: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  let timer = setTimeout(abort, STALL_MS);
  cancelled?.addEventListener('abort', abort);
  try {
    const { status, body } = await fetch(url, {
      headers: { Range: `bytes=${begin}-${end - 1}` },
      // Chromium's cache makes requests for one address wait for each other.
      cache: 'no-store',
      signal: request.signal,
    });
    if (status === 401 || status === 403) throw new LinkRefused();
    if (status !== 206 || !body) throw new Error(`Range request answered ${status}`);
    const bytes = new Uint8Array(end - begin);
    const reader = body.getReader();
    for (let filled = 0; filled < bytes.length;) {
      const { value } = await reader.read();
      if (!value) throw new Error('Range ended early');
      bytes.set(value, filled);
      filled += value.length;
      clearTimeout(timer);
      timer = setTimeout(abort, STALL_MS);
    }
    return bytes;
  } finally {
    clearTimeout(timer);
    cancelled?.removeEventListener('abort', abort);
  }
}
