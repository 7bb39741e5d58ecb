import { randomUUID } from 'node:crypto';
import { followRoutes } from '@leads/contract/follows/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { shareRoutes } from '@leads/contract/shares/routes';
import { expect, type Page } from '@playwright/test';
import { globSync } from 'tinyglobby';
import { expectAccessible, signIn, test } from './testing/fixtures';
import { makePdf } from './testing/pdfs';

interface Visit {
  path: string;
  /** Text that is there once the screen has its data. */
  shows: string | RegExp;
  /** The buttons that open its sheets. */
  sheets?: (string | RegExp)[];
}

/** By the route's file in app/src/app, less its groups. */
const signedOut: Record<string, Visit> = {
  'sign-in': { path: '/sign-in', shows: 'Company single sign-on' },
  invitation: { path: '/invitation#token=unused', shows: 'Save and sign in' },
  'reset-password': { path: '/reset-password#token=unused', shows: 'Save and sign in' },
  'single-sign-on': { path: '/single-sign-on?code=unknown', shows: 'Back to Sign in' },
};

const signedIn: Record<string, Visit> = {
  index: { path: '/', shows: 'Stage moved from Design to Bidding' },
  search: { path: '/search?q=larkspur', shows: 'Larkspur Hall', sheets: [/^Filters/, 'Save search'] },
  nearby: { path: '/nearby?address=Bend,+OR', shows: '1 project' },
  team: { path: '/team', shows: 'Worth a call' },
  settings: { path: '/settings', shows: 'Quiet hours', sheets: ['Change password'] },
  following: { path: '/following', shows: 'Larkspur Hall' },
  'searches/index': { path: '/searches', shows: 'Oregon halls' },
  'searches/[id]': { path: '/searches/{user}', shows: 'Larkspur Hall' },
  'projects/[id]/index': { path: '/projects/larkspur', shows: 'Mei Tan', sheets: ['Share', /^Notes/] },
  'projects/[id]/documents': { path: '/projects/larkspur/documents?q=roofing', shows: 'Page 1' },
  'documents/[id]': { path: '/documents/larkspur?q=roofing', shows: /^1 of \d/, sheets: [/Go to page/] },
  'companies/[id]': { path: '/companies/larkspur', shows: 'Larkspur Hall' },
  'contacts/[id]': { path: '/contacts/larkspur', shows: 'mei@example.com' },
  '+not-found': { path: '/no/such/page', shows: 'There is nothing at this address' },
};

const SECTION = [
  'SECTION 07 54 00 - THERMOPLASTIC MEMBRANE ROOFING',
  'PART 1 - GENERAL',
  'PART 2 - PRODUCTS',
  '2.1 MANUFACTURERS',
  'A. Manufacturers: Subject to compliance with requirements, provide one of the following:',
  '1. Acme Membranes.',
  '2. Zenith Systems.',
  'END OF SECTION',
];

async function seed(installation) {
  const id = 'larkspur';
  const address = '1 Wall St, Bend, OR';
  const project = { id, title: 'Larkspur Hall', address, valueMin: 4e6, bidDate: '2031-03-23' };
  const texts = SECTION.map((text, line) => ({ text, x: 72, y: 120 + line * 24 }));
  const fileUrl = await installation.file('larkspur.pdf', await makePdf(1, () => ({ texts })));
  await installation.load({
    projects: [{ ...project, stage: 'design' }],
    companies: [{ id, name: 'Larkspur Studio', type: 'architect', address }],
    contacts: [{ id, companyId: id, name: 'Mei Tan', phone: '5550142', email: 'mei@example.com' }],
    participations: [{ projectId: id, companyId: id, contactId: id, role: 'architect' }],
    documents: [{ id, projectId: id, type: 'specification', title: 'Manual', fileUrl }],
  });

  const user = await installation.addUser({ isAdmin: true });
  const teammate = await installation.addUser({ teamId: user.teamId });
  const target = { targetType: 'project', targetId: id };
  const search = { kind: 'project', query: id, filters: {}, near: null };
  await user.call(followRoutes.follow, { params: target });
  await user.call(savedSearchRoutes.save, {
    params: { id: user.id },
    body: { name: 'Oregon halls', search, alertsOn: true },
  });
  await teammate.call(shareRoutes.send, {
    params: { id: randomUUID() },
    body: { ...target, toUserId: user.id, message: 'Worth a call' },
  });
  await installation.load({ projects: [{ ...project, stage: 'bidding' }] });
  return user;
}

async function inBothThemes(page: Page, shown) {
  const ink = () => shown.evaluate((element) => getComputedStyle(element).color);
  await expectAccessible(page);
  const light = await ink();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(ink).not.toBe(light);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect.poll(ink).toBe(light);
}

async function inspect(page: Page, visits: Record<string, Visit>, userId = '') {
  for (const [route, { path, shows, sheets = [] }] of Object.entries(visits)) {
    await test.step(route, async () => {
      await page.goto(path.replace('{user}', userId));
      await inBothThemes(page, page.getByText(shows).filter({ visible: true }).first());
      for (const name of sheets) {
        const sheet = page.getByRole('dialog');
        await page.getByRole('button', { name, exact: true }).click();
        await inBothThemes(page, sheet.getByRole('heading').first());
        await sheet.getByRole('button', { name: 'Close' }).click();
      }
    });
  }
}

test('every route is on the list of screens to inspect @desktop', () => {
  const routes = globSync('**/*.tsx', { cwd: '../app/src/app', ignore: '**/_layout.tsx' });
  expect(Object.keys({ ...signedOut, ...signedIn }).sort()).toEqual(
    routes.map((file) => file.replace(/\([\w-]+\)\/|\.tsx$/g, '')).sort(),
  );
});

test('axe finds no serious problem on any screen, light or dark', async ({ page, installation }) => {
  test.setTimeout(600_000);
  const user = await seed(installation);
  await inspect(page, signedOut);
  await signIn(page, user);
  await inspect(page, signedIn, user.id);
});
