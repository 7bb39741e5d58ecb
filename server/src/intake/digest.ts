import { createHash } from 'node:crypto';

/** Ids are made of this, so changing it would duplicate every record that has one. */
export function digest(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}
