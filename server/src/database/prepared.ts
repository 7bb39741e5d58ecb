import { sql } from 'kysely';

const MARK = '/* prepared */';

/**
 * Ends a statement that native Postgres is to plan once per connection. It is for frequent lookups
 * by key, whose text never varies and whose best plan is the same for any parameters.
 */
export const prepared = sql.raw(MARK);

const names = new Map<string, string>();

/** Nothing for a statement that is planned each time. */
export function statementName(text: string): string | undefined {
  if (!text.endsWith(MARK)) return undefined;
  if (!names.has(text)) names.set(text, `prepared_${names.size}`);
  return names.get(text);
}
