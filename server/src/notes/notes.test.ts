import { randomUUID } from 'node:crypto';
import { noteRoutes } from '@leads/contract/notes/routes';
import { expect, test } from 'vitest';
import { newProjectTarget, outcomes } from '../testing/activity';
import { useServer } from '../testing/server';

const server = useServer();

async function newNote() {
  const user = await server.signUp();
  const target = await newProjectTarget(server);
  const id = randomUUID();
  return {
    /** The clock stands at 15:00. An edit is named after its text. */
    write: (body, time, basedOn = []) =>
      user.call(noteRoutes.save, {
        params: { id },
        body: {
          ...target,
          body,
          updatedAt: `2027-03-01T${time}:00Z`,
          editId: body?.slice(0, 9) ?? 'deletion',
          basedOn,
        },
      }),
    dismiss: (editId) => user.call(noteRoutes.dismissLostText, { params: { id, editId } }),
    async read() {
      const { items } = await user.call(noteRoutes.list, { query: target });
      return items.map(({ body, lostTexts }) => [body, ...lostTexts.map((lost) => lost.body)]);
    },
  };
}

test.each([
  [
    ['phone', '10:00'],
    ['desk', '11:00'],
  ],
  [
    ['desk', '11:00'],
    ['phone', '10:00'],
  ],
])('of two conflicting edits the later wins, and the other is offered back', async (...edits) => {
  const { write, read, dismiss } = await newNote();
  await write('first', '09:00');
  for (const [body, time] of edits) await write(body, time, ['first']);
  expect(await read()).toEqual([['desk', 'phone']]);

  await dismiss('phone');
  await write('phone', '10:00', ['first']);
  expect(await read()).toEqual([['desk']]);
});

test('an edit of the current text wins even from a slow clock', async () => {
  const { write, read } = await newNote();
  await write('first', '12:00');
  await write('second', '08:00', ['first']);
  expect(await read()).toEqual([['second']]);
});

test('a time in the future does not win for ever', async () => {
  const { write, read } = await newNote();
  await write('fast', '23:00');
  await write('honest', '15:00');
  expect(await read()).toEqual([['honest', 'fast']]);
});

test('an edit that arrives after its own successor does nothing', async () => {
  const { write, read } = await newNote();
  await write('second', '10:00', ['first']);
  await write('first', '09:00');
  expect(await read()).toEqual([['second']]);
});

test('a deletion holds against an older edit, whose text is still offered back', async () => {
  const { write, read } = await newNote();
  await write('first', '09:00');
  await write(null, '11:00', ['first']);
  expect(await read()).toEqual([]);

  await write('offline', '10:00', ['first']);
  expect(await read()).toEqual([[null, 'offline']]);
});

test('a note holds 2,000 characters, and a longer one changes nothing', async () => {
  const { write, read } = await newNote();
  const writes = [write('x'.repeat(2000), '09:00'), write('y'.repeat(2001), '10:00')];
  expect(await outcomes(writes)).toEqual({
    succeeded: 1,
    refusals: [expect.stringContaining('at most 2,000 characters')],
  });
  expect(await read()).toEqual([['x'.repeat(2000)]]);
});

test('a script that sends no edit ids can repeat a write safely', async () => {
  const user = await server.signUp();
  const target = await newProjectTarget(server);
  const body = { ...target, body: 'Call back', updatedAt: '2027-03-01T10:00:00-05:00' };
  await Promise.all([1, 2, 3].map(() => user.call(noteRoutes.save, { params: { id: 'n' }, body })));
  expect((await user.call(noteRoutes.list, { query: {} })).items).toMatchObject([
    { id: 'n', body: 'Call back', updatedAt: '2027-03-01T15:00:00.000Z', lostTexts: [] },
  ]);
});
