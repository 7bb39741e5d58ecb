import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { limits } from '@leads/contract/limits';
import { z } from 'zod';
import { Refusal } from '../refusal';
import { shapes, type TableName } from './records';

export type Bundle = Partial<Record<TableName, unknown[]>>;

/** In the order that they load, since later ones refer to earlier ones. */
export const tableNames = Object.keys(shapes) as TableName[];

const bundle = z.partialRecord(z.enum(tableNames), z.array(z.unknown()));

export function refuseOversizedList(bytes: number): void {
  if (bytes <= limits.bufferedListBytes) return;
  const megabytes = limits.bufferedListBytes / 2 ** 20;
  throw new Refusal('too_large', `A JSON file may be at most ${megabytes} MB`);
}

export async function readBundle(content: Readable): Promise<Bundle> {
  const parsed = await json(content).catch((error: unknown) => {
    if (!(error instanceof SyntaxError)) throw error;
    throw new Refusal('invalid', `The file is not JSON: ${error.message}`);
  });
  const { data } = bundle.safeParse(parsed);
  if (data) return data;
  throw new Refusal(
    'invalid',
    `The file must be an object of these arrays: ${tableNames.join(', ')}`,
  );
}
