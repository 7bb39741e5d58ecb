import { text } from 'node:stream/consumers';

/** Secrets come on standard input, since arguments show in process lists and shell history. */
export async function readSecret(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}
