import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Operator } from '../testing/operator';
import { makePdf } from '../testing/pdfs';
import { PATIENCE_MS, type Driver, type Launch, type Name } from './driver';

export type Check = (app: Driver, server: Operator) => Promise<void>;

/** Repeats `attempt` until it stops throwing. */
export async function eventually<T>(attempt: () => Promise<T>): Promise<T> {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await pause(100);
    }
  }
}

export function sees(app: Driver, words: string) {
  return eventually(async () => {
    const text = await app.text();
    const isThere = text.toLowerCase().includes(words.toLowerCase());
    assert.ok(isThere, `“${words}” is not on the screen:\n${text}`);
  });
}

/** Waits until `read` gives one text for each pattern, in their order, and no other. */
export function lists(read: () => Promise<string[]>, patterns: RegExp[]) {
  return eventually(async () => {
    const texts = await read();
    assert.equal(texts.length, patterns.length, `Wanted ${patterns}, got ${JSON.stringify(texts)}`);
    patterns.forEach((pattern, index) => assert.match(texts[index], pattern));
  });
}

export function isNamed(text: string, name: Name) {
  return typeof name === 'string' ? text.trim() === name : name.test(text);
}

export async function signIn(app: Driver, { email, password }, options: Launch = {}) {
  await app.launch(options);
  await app.type('E-mail', email);
  await app.type('Password', password);
  await app.tap('Sign in');
}

/** The app asks for waiting pushes once it has registered for them. */
export function awaitsPushes(app: Driver) {
  return eventually(async () => assert.match((await app.requests()).join(), /push\/collect/));
}

export async function pushes(app: Driver) {
  return (await app.notifications()).map(({ title, body }) => `${title} ${body}`);
}

/** Checks share a server, so each searches for a word of its own. */
export function newWord() {
  return Array.from({ length: 10 }, () => 'bcdfghkmnpqrtvwz'[randomInt(16)]).join('');
}

export function newProject(title: string, fields = {}) {
  return { id: randomUUID(), title, stage: 'bidding', ...fields };
}

/** An intake record for a PDF of 14 pages, with `texts` on the pages that they are keyed by. */
export async function newDocument(server: Operator, fields, texts = {}) {
  const plan = (page) => ({ texts: texts[page] && [{ text: texts[page], x: 72, y: 200 }] });
  const id = randomUUID();
  // Uncompressed, for a driver that has no PDF.js to read it with.
  const pdf = await makePdf(14, plan, { compress: false });
  return { id, type: 'specification', ...fields, fileUrl: await server.file(`${id}.pdf`, pdf) };
}
