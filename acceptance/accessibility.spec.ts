import { randomUUID } from 'node:crypto';
import { brandRoutes } from '@leads/contract/brands/routes';
import { followRoutes } from '@leads/contract/follows/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { shareRoutes } from '@leads/contract/shares/routes';
import { expect, type Page } from '@playwright/test';
import { globSync } from 'tinyglobby';
import { PATIENCE_MS, type Name } from './checks/driver';
import { expectAccessible, signIn, test } from './testing/fixtures';
import { makePdf } from './testing/pdfs';

/** Every seeded record has it. */
const id = randomUUID();

interface Visit {
  /** The route's file in app/src/app, less its groups. */
  route: string;
  /** By default the route. */
  path?: string;
  /** Text that is there once the screen has its data. */
  shows: Name;
  /** The buttons that open its sheets. */
  sheets?: Name[];
  desktopSheets?: Name[];
}

const signedOut: Visit[] = [
  { route: 'sign-in', shows: 'Company single sign-on' },
  { route: 'invitation', path: '/invitation?token=unused', shows: 'Save and sign in' },
  { route: 'reset-password', path: '/reset-password?token=unused', shows: 'Save and sign in' },
  { route: 'single-sign-on', path: '/single-sign-on?code=unknown', shows: 'Back to Sign in' },
];

const signedIn: Visit[] = [
  { route: 'index', shows: 'Stage moved from Design to Bidding' },
  {
    route: 'search',
    path: '/search?q=larkspur',
    shows: 'Larkspur Hall',
    sheets: [/^Filters/, 'Save search', /^Sort: /],
  },
  { route: 'nearby', path: '/nearby?address=Bend,+OR', shows: '1 project' },
  { route: 'team', shows: 'Worth a call' },
  { route: 'team', path: '/team?view=sent', shows: 'Worth a call', sheets: [/^Edit share/] },
  {
    route: 'team',
    path: '/team?view=members',
    shows: 'Bo Lind',
    desktopSheets: ['Invite a member', 'Manage Bo Lind'],
  },
  { route: 'settings', shows: 'Quiet hours', sheets: ['Change password'] },
  { route: 'following', shows: 'Larkspur Hall' },
  { route: 'searches/index', shows: 'Oregon halls' },
  { route: 'searches/[id]', shows: 'Larkspur Hall' },
  {
    route: 'projects/[id]/index',
    shows: 'Mei Tan',
    sheets: ['Share', /^Notes/, 'Pages and corrections for Acme Membranes'],
  },
  { route: 'projects/[id]/sections', shows: 'Zenith Systems' },
  { route: 'products', shows: 'Acme Membranes', sheets: [/^Acme Membranes.*Edit/] },
  { route: 'projects/[id]/documents', shows: 'Manual', sheets: [/section.* of Manual/] },
  {
    route: 'projects/[id]/documents',
    path: '/projects/[id]/documents?q=roofing',
    shows: 'Page 1',
  },
  {
    route: 'documents/[id]',
    path: '/documents/[id]?q=roofing',
    shows: /^1 of \d/,
    sheets: [/Go to page/],
    desktopSheets: ['Keyboard shortcuts'],
  },
  { route: 'companies/[id]/index', shows: 'Larkspur Hall' },
  { route: 'companies/[id]/spec-share', shows: 'Larkspur Hall' },
  { route: 'companies/[id]/brief', shows: 'Larkspur Hall' },
  { route: 'spec-share', shows: 'Larkspur Studio', sheets: [/^Type of firm/] },
  { route: 'contacts/[id]', shows: 'mei@example.com' },
  { route: '+not-found', path: '/no/such/page', shows: 'There is nothing at this address' },
];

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
  const teammate = await installation.addUser({ teamId: user.teamId, displayName: 'Bo Lind' });
  const target = { targetType: 'project', targetId: id };
  const search = { kind: 'project', query: 'larkspur hall', filters: {}, near: null };
  await user.call(brandRoutes.add, {
    body: { name: 'Acme Membranes', relation: 'ours', sections: ['07 54 00'] },
  });
  await user.call(followRoutes.follow, { params: target });
  await user.call(savedSearchRoutes.save, {
    params: { id },
    body: { name: 'Oregon halls', search, alertsOn: true },
  });
  const share = (from, to) =>
    from.call(shareRoutes.send, {
      params: { id: randomUUID() },
      body: { ...target, toUserId: to.id, message: 'Worth a call' },
    });
  await Promise.all([share(teammate, user), share(user, teammate)]);
  await installation.load({ projects: [{ ...project, stage: 'bidding' }] });
  return user;
}

// One page for all, since signing in again would cost more than a screen does.
let page: Page;
let user;

async function inBothThemes(shown) {
  const ink = () => shown.evaluate((element) => getComputedStyle(element).color);
  await expectAccessible(page);
  const light = await ink();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(ink).not.toBe(light);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect.poll(ink).toBe(light);
}

const text = (words: Name) => page.getByText(words).filter({ visible: true }).first();
const press = (name: Name) => page.getByRole('button', { name, exact: true }).click();
const inspectSheet = () => inBothThemes(page.getByRole('dialog').getByRole('heading').first());

function inspectEach(visits: Visit[]) {
  for (const { route, shows, sheets = [], desktopSheets = [], ...visit } of visits) {
    const path = visit.path ?? `/${route.replace(/\/?index$/, '')}`;
    test(path, async ({ isMobile }) => {
      await page.goto(path.replace('[id]', id));
      await inBothThemes(text(shows));
      for (const name of isMobile ? sheets : [...sheets, ...desktopSheets]) {
        await press(name);
        await inspectSheet();
        await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
      }
    });
  }
}

test('every route is on the list of screens to inspect @desktop', () => {
  const files = globSync('**/*.tsx', { cwd: '../app/src/app', ignore: '**/_layout.tsx' });
  expect(new Set([...signedOut, ...signedIn].map(({ route }) => route))).toEqual(
    new Set(files.map((file) => file.replace(/\([\w-]+\)\/|\.tsx$/g, ''))),
  );
});

test.describe('axe finds no serious problem, light or dark', () => {
  test.describe.configure({ timeout: 6 * PATIENCE_MS });
  test.beforeAll(async ({ browser, installation }) => {
    const context = await browser.newContext({ baseURL: installation.url });
    page = await context.newPage();
    page.setDefaultTimeout(PATIENCE_MS);
  });
  test.afterAll(() => page.context().close());

  inspectEach(signedOut);

  test.describe('signed in', () => {
    test.beforeAll(async ({ installation }) => {
      user = await seed(installation);
      await signIn(page, user);
    });

    inspectEach(signedIn);

    test('an invitation link @desktop', async () => {
      await page.goto('/team?view=members');
      await press('Invite a member');
      await page.getByLabel('E-mail').fill(`${id}@example.com`);
      await press('Invite');
      await expect(page.getByRole('textbox', { name: 'Link' })).toBeVisible();
      await inspectSheet();
    });

    test('signing out with an unsent note', async () => {
      await page.route('**/api/v1/notes/*', (route) => route.abort());
      await page.goto(`/projects/${id}`);
      await press('Notes');
      await page.getByLabel('New note').fill('Send samples');
      await press('Save note');
      await inBothThemes(text('Waiting to sync'));
      await page.goto('/settings');
      await press('Sign out');
      await inspectSheet();
    });

    // Last, since it locks the user out.
    test('a lapse', async ({ installation }) => {
      await installation.setSubscription(user, 'lapsed');
      await page.goto('/');
      await inBothThemes(text('Your account has no active subscription'));
    });
  });
});
