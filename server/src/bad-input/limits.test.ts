import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, open } from 'node:fs/promises';
import { request } from 'node:http';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { routePath } from '@leads/contract/api/route';
import { documentOperatorRoutes } from '@leads/contract/documents/operator-routes';
import { documentRoutes } from '@leads/contract/documents/routes';
import { fileOperatorRoutes } from '@leads/contract/files/operator-routes';
import { intakeOperatorRoutes } from '@leads/contract/intake/operator-routes';
import { limits } from '@leads/contract/limits';
import { searchRoutes } from '@leads/contract/search/routes';
import { makePdf } from '@leads/spec-reader/testing/pdfs';
import { afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { addDocument, addProject, pagesWith, whenIndexed } from '../documents/testing/documents';
import { withinLimit } from '../files/routes';
import { useServer } from '../testing/server';

// The limits on follows, alerts, notes, shares and sign-ins are tried beside their features.

// A bucket has no sparse files.
const server = useServer({ inFolder: true });
const MB = 2 ** 20;
let user, projectId, peakBefore, allowedBytes;

/** The server runs in this process. A peak hides those below it, so the hungriest tests come last. */
const peakMemory = () => process.resourceUsage().maxRSS * 1024;

beforeAll(async () => {
  user = await server.signUp();
  projectId = await addProject(server, { title: 'Roof' });
  await addDocument(server, projectId, ['Roof']);
});
beforeEach(() => void ([peakBefore, allowedBytes] = [peakMemory(), 300 * MB]));
afterEach(() => expect(peakMemory() - peakBefore).toBeLessThan(allowedBytes));

function* megabytes(count) {
  const chunk = Buffer.alloc(MB, ' ');
  for (let sent = 0; sent < count; sent += 1) yield chunk;
}

/** Resolves to the reply to a body that never ends, so the server cannot have waited for it. */
async function replyBeforeEnd(route, bearer, headers, start) {
  const sending = request(server.url + routePath(route), {
    method: route.method,
    headers: { authorization: `Bearer ${bearer}`, ...headers },
  });
  sending.write(start);
  const [response] = await once(sending, 'response');
  return json(response).finally(() => sending.destroy());
}

/** Stores a file that takes no disk: `head`, a hole, and `tail`. */
async function sparseFile(size, head, tail = Buffer.alloc(1)) {
  const hash = randomBytes(32).toString('hex');
  await server.context.files.withLocalPath(hash, async (path) => {
    await mkdir(dirname(path), { recursive: true });
    const file = await open(path, 'w');
    await file.write(Buffer.from(head));
    await file.write(tail, 0, tail.length, size - tail.length);
    await file.close();
  });
  return hash;
}

const upload = (chunks) =>
  server.operator.call(fileOperatorRoutes.upload, { file: Readable.from(chunks) });

async function reportOn(hash, format) {
  const { call } = server.operator;
  const params = await call(intakeOperatorRoutes.start, { body: { hash, format } });
  const report = async () => (await call(intakeOperatorRoutes.status, { params })).report;
  await expect.poll(report, { timeout: 80_000 }).not.toBeNull();
  return report();
}

test('a body of 1 MB is read, and a longer one is refused before it has arrived', async () => {
  const padding = 'x'.repeat(limits.requestBodyBytes - '{"padding":""}'.length);
  expect((await user.call(searchRoutes.search, { body: { padding } })).items).toHaveLength(1);

  const type = { 'content-type': 'application/json' };
  for (const [headers, start] of [
    [{ ...type, 'content-length': 50_000 * MB }, '{'],
    [type, ' '.repeat(limits.requestBodyBytes + 1)],
  ]) {
    const reply = await replyBeforeEnd(searchRoutes.search, user.grant.accessToken, headers, start);
    expect(reply).toEqual({ code: 'too_large', message: 'A request may be at most 1 MB' });
  }
});

test.each([searchRoutes.search, documentRoutes.search])(
  '$path takes a query of 500 characters, and no more',
  async (route) => {
    const ask = (query) => user.call(route, { params: { id: projectId }, body: { query } });
    for (const word of ['a ', '1-', 'a.b/', 'x', 'ﷺ']) {
      expect(await ask(word.repeat(500).slice(0, 500))).not.toMatchObject({ titleOnly: true });
    }
    await expect(ask('a '.repeat(400_000))).rejects.toThrow('at most 500 characters');
  },
);

test('an upload is streamed, and ends at 2 GB whether or not it says its length', async () => {
  expect(await upload(megabytes(400))).toMatchObject({ sizeBytes: 400 * MB });

  const drain = (count) => Readable.from(withinLimit(megabytes(count))).forEach(() => {});
  await drain(2048);
  await expect(drain(Infinity)).rejects.toThrow('at most 2 GB');
  const headers = { 'content-type': 'application/octet-stream', 'content-length': 50_000 * MB };
  const key = server.context.secrets.operatorKey;
  expect(await replyBeforeEnd(fileOperatorRoutes.upload, key, headers, 'x')).toMatchObject({
    message: 'A file may be at most 2 GB',
  });
});

test('a PDF of 1 GB is indexed and served, and one of 50 GB is refused', async () => {
  const pdf = (await makePdf(['Parapet'])).toString('latin1');
  const tableAt = pdf.lastIndexOf('\nxref');
  const tail = (offset) => pdf.slice(tableAt).replace(/(?<=startxref\n)\d+/, offset);
  const offset = limits.pdfBytes - tail(limits.pdfBytes).length + 1;
  const parts = [pdf.slice(0, tableAt), tail(offset)].map((part) => Buffer.from(part, 'latin1'));
  const attach = async (size) =>
    server.operator.call(documentOperatorRoutes.attach, {
      params: { id: projectId },
      body: { hash: await sparseFile(size, ...parts), type: 'other', title: 'Large' },
    });

  const { id } = await attach(limits.pdfBytes);
  expect(await whenIndexed(server, id)).toMatchObject({ state: 'ready' });
  expect(await pagesWith(user, projectId, 'parapet')).toEqual([1]);
  const { url } = await user.call(documentRoutes.link, { params: { id } });
  const end = await fetch(server.url + url, { headers: { range: 'bytes=-6' } });
  expect(await end.text()).toBe('%%EOF\n');
  await expect(attach(50 * limits.pdfBytes)).rejects.toThrow('A PDF may be at most 1 GB');
});

test.each([
  ['csv', 'id,title,stage\n'],
  ['jsonl', ''],
])('a %s list of 2 GB is read no further than its first endless row', async (format, head) => {
  const size = limits.streamedListBytes;
  const report = await reportOn(await sparseFile(size, head + 'x'.repeat(2 * MB)), format);
  expect(report.failure).toContain('1 MB');
  await expect(reportOn(await sparseFile(25 * size, head), format)).rejects.toThrow('2 GB');
});

test('a JSON list of 100 MB loads, and one of 5 GB is refused, like such a workbook', async () => {
  allowedBytes = 6 * limits.xlsxOrJsonListBytes;
  // No one record may pass 1 MB.
  const parts = Array.from({ length: 200 }, (_, index) => {
    const record = JSON.stringify({ id: `p${index}`, title: 'Hall', stage: 'design' });
    const part = (index === 0 ? '{"projects":[' : ',') + record + (index === 199 ? ']}' : '');
    return Buffer.from(part.padEnd(MB / 2));
  });
  const { hash, sizeBytes } = await upload(parts);
  expect(sizeBytes).toBe(limits.xlsxOrJsonListBytes);
  expect((await reportOn(hash, 'json')).projects.created).toBe(200);
  for (const format of ['json', 'xlsx']) {
    await expect(reportOn(await sparseFile(50 * sizeBytes, ''), format)).rejects.toThrow('100 MB');
  }
});

test('the last of 10,000 pages is found', async () => {
  const pages = Array(limits.pdfPages).fill(() => {});
  await addDocument(server, projectId, pages.with(-1, 'Scupper'));
  expect(await pagesWith(user, projectId, 'scupper')).toEqual([limits.pdfPages]);
});
