import type { Page } from '@playwright/test';

/** One of the team's sections on a project, as a rep sees it. */
export function verdictOn(page: Page, title: RegExp) {
  const block = page.getByRole('group', { name: title });
  return {
    block,
    headline: block.getByRole('button', { name: title }).first(),
    row: (name: RegExp) => block.getByRole('link', { name }),
    rules: block.getByRole('link', { name: /^Close[sd] / }),
  };
}
