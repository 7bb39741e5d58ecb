import type { z } from 'zod';
import { Refusal } from '../refusal';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function badCursor(): Refusal {
  return new Refusal('invalid', 'The cursor does not belong to this list');
}

export function decodeCursor<T>(cursor: string, shape: z.ZodType<T>): T {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}

/** Cuts a page from rows that were fetched with one to spare, which shows whether more follow. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  positionOf: (row: Row) => unknown,
): { items: Row[]; nextCursor: string | null } {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), nextCursor: last ? encodeCursor(positionOf(last)) : null };
}
