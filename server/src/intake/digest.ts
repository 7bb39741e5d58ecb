import { hash } from 'node:crypto';

/** Ids are made of this, so changing it would duplicate every record that has one. */
export function digest(text: string): string {
  return hash('sha256', text).slice(0, 16);
}
