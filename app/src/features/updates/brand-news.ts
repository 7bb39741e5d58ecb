import type { Update } from '@leads/contract/updates/routes';

/** "Addendum 1 approves York", where a team that it does not concern reads "New document: …". */
export function isBrandNews({ kind, summary }: Update): boolean {
  return kind === 'new_document' && !/^(?:New|Revised) document: /.test(summary);
}
