import { daysAfter } from '@leads/contract/dates/calendar';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';

const inDays = (days: number) => daysAfter(new Date().toLocaleDateString('en-CA'), days);

const places = {
  dallas: { address: '100 Elm St, Dallas, TX 75201', lat: 32.78, lon: -96.8 },
  plano: { address: '200 Park Blvd, Plano, TX 75074', lat: 33.02, lon: -96.7 },
  victoria: { address: '300 Fort St, Victoria, BC', lat: 48.43, lon: -123.37 },
};

function project(name, fields) {
  const id = `quillon-${name.toLowerCase().replace(' ', '-')}`;
  return { id, title: `Quillon ${name}`, currency: 'USD', description: '', ...fields };
}

const bidders = Array.from({ length: 60 }, (_, index) => ({
  id: `tendril-${index}`,
  name: `Tendril Builders ${index + 100}`,
  type: 'general_contractor',
}));

const records = {
  projects: [
    project('Library', {
      stage: 'bidding',
      buildingType: 'Library',
      valueMin: 4_200_000,
      valueMax: 6_000_000,
      bidDate: inDays(6),
      ...places.dallas,
    }),
    project('School', {
      stage: 'design',
      buildingType: 'School, K-12',
      valueMin: 20_000_000,
      valueMax: 25_000_000,
      bidDate: inDays(3),
      ...places.plano,
    }),
    project('Clinic', { stage: 'bidding', buildingType: 'Clinic', ...places.victoria }),
    ...Array.from({ length: 130 }, (_, index) => ({
      id: `marrowby-${index}`,
      title: `Marrowby Depot ${index}`,
      stage: 'planning',
      currency: 'USD',
      valueMin: (index + 1) * 1e6,
      valueMax: (index + 1) * 1e6,
    })),
  ],
  companies: [
    { id: 'quillon-studio', name: 'Quillon Studio', type: 'architect', ...places.dallas },
    { id: 'quillon-glass', name: 'Quillon Glass', type: 'subcontractor', ...places.plano },
    ...bidders,
  ],
  contacts: [
    {
      id: 'quillon-ines',
      companyId: 'quillon-studio',
      name: 'Ines Okafor',
      title: 'Specifier',
      phone: '(214) 555-0142',
      email: 'ines@example.com',
    },
  ],
  participations: [
    { projectId: 'quillon-library', companyId: 'quillon-studio', role: 'architect' },
    ...bidders.map(({ id }) => ({ projectId: 'quillon-library', companyId: id, role: 'bidder' })),
  ],
};

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const results = (page: Page) => page.getByRole('region', { name: 'Results' }).getByRole('link');
const text = (page: Page, words: string) => page.getByText(words).filter({ visible: true });

function expectResults(page: Page, ...names: string[]) {
  return expect(results(page)).toHaveText(names.map((name) => new RegExp(`^Quillon ${name}`)));
}

async function filter(page: Page, choose: () => Promise<unknown>) {
  await button(page, /^Filters/).click();
  await choose();
  await button(page, /^Show \d+ (project|compan)/).click();
}

test.beforeAll(({ installation }) => installation.load(records));

test.beforeEach(async ({ page, installation }) => {
  await signIn(page, await installation.addUser(), '/search?q=quillon&sort=value');
  await expectResults(page, 'School', 'Library', 'Clinic');
});

test('a result reads at a glance', async ({ page }) => {
  await expect(results(page).filter({ hasText: 'Quillon Library' })).toContainText(
    /Bidding.*\$4\.2M–\$6M.*Bids in 6 days/,
  );
  await expect(text(page, '3 projects')).toBeVisible();
});

test('typing searches, and a search with no results offers a way on', async ({ page }) => {
  await page.getByRole('searchbox').fill('');
  await page.getByRole('searchbox').pressSequentially('quillon stud', { delay: 40 });
  await button(page, 'Look in companies').click();

  await expectResults(page, 'Studio');
  await expect(page.getByRole('searchbox')).toHaveValue('quillon stud');
});

test('filters narrow the list, survive a reload, and come off one by one', async ({ page }) => {
  await filter(page, () => button(page, 'Bidding').click());
  await expectResults(page, 'Library', 'Clinic');
  await filter(page, async () => {
    await button(page, 'Texas').click();
    await expectAccessible(page);
  });
  await page.reload();
  await expectResults(page, 'Library');

  await button(page, 'Remove filter: Bidding').click();
  await expectResults(page, 'School', 'Library');
  await filter(page, () => button(page, 'School, K-12').click());
  await page.reload();
  await expectResults(page, 'School');
});

test('value and bid date ranges explain a mistake, then filter', async ({ page }) => {
  await filter(page, async () => {
    await page.getByLabel('Minimum').fill('9m');
    await page.getByLabel('Maximum').fill('5,000,000');
    await expect(page.getByRole('alert')).toHaveText('The minimum is above the maximum');
    await page.getByLabel('Minimum').fill('500k');
    await page.getByRole('checkbox', { name: 'Include projects with no value' }).click();
  });
  await expectResults(page, 'Library', 'Clinic');

  await filter(page, async () => {
    await button(page, 'Clear all').click();
    await page.getByLabel('Bids until').fill(inDays(4));
  });
  await expectResults(page, 'School');
});

test('a typed town is matched, offers its namesakes, and bounds the search', async ({ page }) => {
  await filter(page, async () => {
    await page.getByLabel('Town or ZIP code').fill('zzzz qqqq');
    await expect(page.getByRole('alert')).toHaveText('Address not found');
    await page.getByLabel('Town or ZIP code').fill('plano');
    await expect(text(page, 'Matched Plano, TX')).toBeVisible();
    await expect(button(page, 'Plano, IL')).toBeVisible();
  });
  await expectResults(page, 'School', 'Library');

  await filter(page, () => button(page, '10 mi').click());
  await expectResults(page, 'School');
  await expect(button(page, 'Remove filter: Within 10 mi of Plano, TX')).toBeVisible();
});

test('the toggle finds companies, which have filters of their own', async ({ page }) => {
  await filter(page, () => button(page, 'Design').click());
  await button(page, 'Companies').click();
  await expect(text(page, '2 companies')).toBeVisible();
  await filter(page, () => button(page, 'Subcontractor').click());
  await expectResults(page, 'Glass');

  await button(page, 'Projects').click();
  await expectResults(page, 'School');
});

test('results can be ordered by bid date or distance', async ({ page, isMobile }) => {
  await filter(page, () => page.getByLabel('Town or ZIP code').fill('75201'));
  await button(page, /^Sort:/).click();
  await button(page, 'Nearest').click();
  await expectResults(page, 'Library', 'School');

  if (isMobile) await button(page, /^Sort:/).click();
  await button(page, isMobile ? 'Soonest bid' : 'Sort by bid date').click();
  await expectResults(page, 'School', 'Library');
});

test('scrolling loads every page, and Back returns to the same place', async ({
  page,
  isMobile,
}) => {
  await page.getByRole('searchbox').fill('marrowby');
  await expect(text(page, '130 projects')).toBeVisible();
  const last = results(page).filter({ has: page.getByText('Marrowby Depot 0', { exact: true }) });
  await expect(async () => {
    await page.mouse.move(300, 500);
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await last.click();
  if (!isMobile) await page.getByRole('link', { name: 'Open as a page' }).click();
  await expect(page).toHaveURL('/projects/marrowby-0');
  await page.goBack();
  await expect(last).toBeInViewport();
});

test('a project leads to its firm and on to a contact, and Back retraces it', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await results(page).filter({ hasText: 'Quillon Library' }).click();
  await expect(heading(page, 'Quillon Library')).toBeVisible();

  await page.getByRole('link', { name: 'Quillon Studio' }).click();
  await expect(page).toHaveTitle('Quillon Studio · Project Leads');
  await expect(text(page, 'From 1 project').first()).toBeVisible();
  await expect(page.getByRole('link', { name: 'Quillon Library' })).toContainText('Architect');

  await page.getByRole('link', { name: /^Ines Okafor/ }).click();
  const link = (name) => page.getByRole('link', { name, exact: true });
  await expect(link('Call')).toHaveAttribute('href', 'tel:2145550142');
  await expect(link('Email')).toHaveAttribute('href', 'mailto:ines@example.com');
  await button(page, 'Copy e-mail').click();
  await expect(text(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('ines@example.com');

  await button(page, 'Back').click();
  await expect(page).toHaveURL('/companies/quillon-studio');
  await page.goBack();
  await expect(heading(page, 'Quillon Library')).toBeVisible();
});

test('a long list of bidders starts short and can be filtered', async ({ page }) => {
  await page.goto('/projects/quillon-library');
  const firms = page.getByRole('link', { name: /Tendril/ });
  const header = page.getByRole('heading', { level: 1 });
  await expect(firms).toHaveCount(5);
  await expect(header).toHaveText('Project');
  await button(page, 'Show 50 more').click();
  await expect(firms).toHaveCount(55);
  await firms.last().scrollIntoViewIfNeeded();
  await expect(header).toHaveText('Quillon Library');
  await page.getByLabel('Filter bidders').fill('159');
  await expect(firms).toHaveText([/Tendril Builders 159/]);
});

test('a search is still there after a visit to another tab', async ({ page }) => {
  await filter(page, () => button(page, 'Design').click());
  await button(page, 'Remove filter: Design').click();
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.goBack();
  await expectResults(page, 'School', 'Library', 'Clinic');
  await page.goForward();
  await page.getByRole('link', { name: 'Search', exact: true }).click();
  await expect(page).toHaveURL('/search?q=quillon&sort=value');
});

test('a link to nothing says so, and Back from it leads into the app', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(heading(page, 'There is nothing at this address')).toBeVisible();
  await page.goto('/projects/no-such-project');
  await expect(heading(page, 'Not found')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/search');
});

test('the desktop works by keyboard @desktop', async ({ page }) => {
  await button(page, 'Filters').press('Enter');
  await expect(page.getByRole('dialog', { name: 'Filters' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Filters')).toBeFocused();

  const school = results(page).filter({ hasText: 'Quillon School' });
  await school.press('Enter');
  await expect(page.getByRole('complementary')).toBeFocused();
  await page.keyboard.press('j');
  await expect(heading(page, 'Quillon Library')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(school).toBeFocused();

  await school.press('Enter');
  await page.getByRole('link', { name: 'Open as a page' }).press('Enter');
  await expect(page).toHaveURL('/projects/quillon-school');
  await page.keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(page.getByRole('searchbox')).toHaveValue('quillon');
});

test('Tab walks the results from top to bottom, after scrolling too @desktop', async ({ page }) => {
  await page.getByRole('searchbox').fill('marrowby');
  await results(page).filter({ hasText: 'Depot 129' }).focus();
  for (const [key, from, by] of [
    ['Tab', 128, -1],
    ['Shift+Tab', 90, 1],
  ] as const) {
    for (let step = 0; step < 40; step++) {
      await page.keyboard.press(key, { delay: 30 });
      await expect(page.locator(':focus')).toHaveAttribute(
        'href',
        `/projects/marrowby-${from + step * by}`,
      );
    }
  }
});
