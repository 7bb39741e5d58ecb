import { brandFields, type Brand } from '@leads/contract/brands/routes';
import { fold } from '@leads/contract/text/tokens';
import type { BrandDraft } from '../../api/brands';

/** A list that is being typed. What stands in the box counts too, so that Save never drops it. */
export interface Entries {
  taken: string[];
  typed: string;
}

export function allOf({ taken, typed }: Entries): string[] {
  return [...new Set([...taken, typed.trim()])].filter(Boolean);
}

export function problemsOf(draft: BrandDraft, listed: Brand[]): Record<string, string | undefined> {
  const issues = brandFields.safeParse(draft).error?.issues ?? [];
  // The server would take a new brand of a listed name as a change to that one.
  const twin = listed.find(({ id, name }) => id !== draft.id && fold(name) === fold(draft.name));
  return {
    ...Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message])),
    ...(twin && { name: `${twin.name} is already on the list` }),
  };
}
