import { documentRoutes } from '@leads/contract/documents/routes';
import { makePdf } from '@leads/spec-reader/testing/pdfs';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../testing/server';
import { addDocument, addProject } from './testing/documents';

const server = useServer();
const pdf = await makePdf(['Roof hatch']);
let user;
beforeAll(async () => void (user = await server.signUp()));

async function linked(fields = {}) {
  const document = await addDocument(server, await addProject(server), pdf, fields);
  const link = await user.call(documentRoutes.link, { params: { id: document.id } });
  return { ...document, ...link, url: server.url + link.url };
}

const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());
const statusOf = async (url) => (await fetch(url)).status;

test('a link serves the file uncompressed and privately, without a sign-in', async () => {
  const response = await fetch((await linked({ id: 'a/b c?' })).url, {
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(await bytesOf(response)).toEqual(pdf);
  expect(response.headers.has('content-encoding')).toBe(false);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': String(pdf.length),
    'accept-ranges': 'bytes',
    'cache-control': 'private, no-transform, max-age=3600',
  });
});

test.each([
  ['bytes=10-19', 10, 19],
  ['bytes=100-', 100, pdf.length - 1],
  ['bytes=-20', pdf.length - 20, pdf.length - 1],
  ['bytes=100-999999', 100, pdf.length - 1],
])('the range %s is served alone', async (range, start, end) => {
  const response = await fetch((await linked()).url, { headers: { range } });
  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end}/${pdf.length}`);
  expect(await bytesOf(response)).toEqual(pdf.subarray(start, end + 1));
});

test('a range past the end is refused, and several ranges get the whole file', async () => {
  const { url } = await linked();
  expect((await fetch(url, { headers: { range: 'bytes=999999-' } })).status).toBe(416);
  expect(await bytesOf(await fetch(url, { headers: { range: 'bytes=0-1,9-10' } }))).toEqual(pdf);
});

test('HEAD gives the size', async () => {
  const { headers } = await fetch((await linked()).url, { method: 'HEAD' });
  expect(headers.get('content-length')).toBe(String(pdf.length));
});

test('another origin may read ranges and refusals of the file, and nothing else', async () => {
  const { url, id } = await linked();
  const headers = { origin: 'null', 'access-control-request-method': 'GET' };
  const allowed = async (address, method) => (await fetch(address, { method, headers })).headers;
  expect((await allowed(url, 'OPTIONS')).get('access-control-allow-headers')).toBe('range');
  expect((await allowed(url, 'GET')).get('access-control-expose-headers')).toMatch(
    /accept-ranges, content-range/,
  );
  expect((await allowed(`${url}x`, 'GET')).get('access-control-allow-origin')).toBe('*');
  expect(
    (await allowed(`${server.url}/api/v1/documents/${id}`, 'OPTIONS')).has(
      'access-control-allow-origin',
    ),
  ).toBe(false);
});

test('a link lasts an hour', async () => {
  const { url, expiresAt } = await linked();
  server.clock.advance({ minutes: 59 });
  expect(await statusOf(url)).toBe(200);
  server.clock.advance({ minutes: 1 });
  expect(expiresAt).toBe(server.clock.now().toISOString());
  expect(await (await fetch(url)).json()).toEqual({
    code: 'forbidden',
    message: 'This link has expired',
  });
});

test('a link with another document, time or signature is refused', async () => {
  const [{ url, id }, other] = [await linked(), await linked()];
  for (const altered of [
    url.replace(id, other.id),
    url.replace(id, 'none'),
    url.replace('expires=1', 'expires=2'),
    url.slice(0, -1),
  ]) {
    expect(await statusOf(altered)).toBe(403);
  }
});

test('a link ends when its file is replaced', async () => {
  const { url, id, projectId } = await linked();
  await addDocument(server, projectId, ['Another file'], { id });
  expect(await statusOf(url)).toBe(403);
});

test('a title cannot break out of the file name', async () => {
  const { headers } = await fetch(
    (await linked({ title: '../Häfele "屋根"\r\nSet-Cookie: a' })).url,
  );
  expect(decodeURIComponent(headers.get('content-disposition'))).toMatch(
    /^inline; .*UTF-8''Häfele 屋根 Set-Cookie a\.pdf$/,
  );
});
