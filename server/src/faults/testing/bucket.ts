import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Just enough of S3 for small files. `trouble` answers in its place, with `readsOnly` just to GET. */
export async function startBucket(atEnd) {
  const objects = new Map();
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://bucket');
    const body = await buffer(request);
    const object = objects.get(pathname);
    if (bucket.trouble && (request.method === 'GET' || !bucket.readsOnly))
      return void bucket.trouble(request, response, object);
    if (request.method === 'PUT') return void (objects.set(pathname, body), response.end());
    response.writeHead(object ? 200 : 404, { 'content-length': object?.length ?? 0 }).end(object);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  atEnd(() => void server.close().closeAllConnections());
  const bucket = {
    trouble: undefined,
    readsOnly: false,
    env: {
      LEADS_S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
      LEADS_S3_BUCKET: 'leads',
      LEADS_S3_ACCESS_KEY_ID: 'id',
      LEADS_S3_SECRET_ACCESS_KEY: 'secret',
      LEADS_S3_TIMEOUT_SECONDS: '2',
    },
  };
  return bucket;
}
