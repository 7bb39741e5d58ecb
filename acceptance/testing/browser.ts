import which from 'which';

// The headless shell comes first: a full browser draws its own toolbars for every test.
const names = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** A Chromium on PATH. Without one, Playwright's own is used. */
export function findBrowser(): string | undefined {
  return names.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ?? undefined;
}
