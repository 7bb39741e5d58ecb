import { expect, test } from 'vitest';
import { createLog } from './log';

function thrownBy(work) {
  try {
    work();
  } catch (error) {
    return error;
  }
}

test.each([
  [
    'a database error',
    Object.assign(new Error('duplicate key'), { detail: 'Key (name)=(planted)' }),
  ],
  ['a quoted value', new Error('invalid input syntax for type date: "a "planted"\nline"')],
  ['a long quoted value', new Error(`invalid input: "${'planted '.repeat(500)}"`)],
  ['broken JSON', thrownBy(() => JSON.parse('{"body": planted}'))],
  ['an e-mail address', new Error('550 <planted@example.com> is unknown')],
  ['a signed link', new Error('Reply was already sent in /file?signature=planted (GET)')],
  ['a cause', new Error('Failed', { cause: new Error("Cannot read (reading 'planted')") })],
])('%s is logged without its data', (_, err) => {
  const lines = [];
  const log = createLog('info', { write: (line) => lines.push(line) });
  log.error({ err });
  log.error(err);
  log.error({ err, req: { method: 'GET', url: '/planted' } }, err.message);

  expect(lines.join('')).not.toContain('planted');
  expect(lines.map((line) => JSON.parse(line).err.stack)).toEqual(
    Array(3).fill(expect.stringContaining('log.test.ts')),
  );
});
