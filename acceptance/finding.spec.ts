import { randomUUID } from 'node:crypto';
import { brandRoutes } from '@leads/contract/brands/routes';
import { calendarDateOf, daysAfter } from '@leads/contract/dates/calendar';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';
import { makePdf } from './testing/pdfs';
import { verdictOn } from './testing/standing';
import { viewerOn } from './testing/viewer';

function manual(makers) {
  const lines = [
    'SECTION 07 59 17 - STONE BALLASTED ROOFING',
    'PART 1 - GENERAL',
    '1.1 SUBSTITUTIONS',
    'A. Submit requests for substitution at least 10 days before the bid date.',
    'PART 2 - PRODUCTS',
    '2.1 MANUFACTURERS',
    'A. Provide products by one of the following:',
    ...makers.map((maker, index) => `${index + 1}. ${maker}.`),
    'PART 3 - EXECUTION',
    '3.1 INSTALLATION',
    'A. Lay the basalt ballast evenly over the filter fabric.',
    'END OF SECTION',
  ];
  const texts = lines.map((text, index) => ({ text, x: 72, y: 100 + index * 20 }));
  return makePdf(2, (page) => (page === 2 ? { texts } : undefined));
}

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

test('a rep finds where a competitor is specified, is alerted, and opens the page of a phrase', async ({
  page,
  installation,
  isMobile,
}) => {
  const today = calendarDateOf(new Date());
  const project = (name, days, lat) => ({
    id: randomUUID(),
    title: `Wrenfield ${name}`,
    stage: 'bidding',
    bidDate: daysAfter(today, days),
    address: 'Wrenfield, NE',
    lat,
    lon: -100,
  });
  const projects = [
    project('Depot', 4, 40.5),
    project('Library', 25, 41),
    project('Clinic', 14, 41.5),
    project('Pool', 20, 42),
  ];
  const firm = { id: randomUUID(), name: 'Sedge Studio', type: 'architect', phone: '402-555-0117' };
  await installation.load({
    projects,
    companies: [firm],
    participations: [{ projectId: projects[2].id, companyId: firm.id, role: 'architect' }],
  });
  const file = await installation.file('roof.pdf', await manual(['Tarvex', 'Oakridge']));
  const attach = ({ id }) => installation.leads('attach', id, file, '--title', 'Project Manual');
  await Promise.all(projects.slice(0, 3).map(attach));

  const user = await installation.addUser();
  await signIn(page, user, '/search');
  const view = { name: "Competitor specified, we're not" };
  await expect(page.getByRole('link', view)).toHaveAttribute('href', '/products');
  const add = (name, relation) =>
    user.call(brandRoutes.add, { body: { name, relation, sections: ['07 59 17'] } });
  await add('Norhaven', 'ours');
  await expect(page.getByRole('button', view)).toBeVisible();
  await press(page, view.name);
  await expect(page.getByRole('link', { name: 'Add competitors' })).toBeVisible();
  await add('Tarvex', 'competitor');
  await page.getByRole('searchbox').fill('Wrenfield');

  const results = page.getByRole('region', { name: 'Results' });
  const rows = results.getByRole('link', { name: /^Wrenfield/ });
  await expect(page.getByText('Specifications for 3 of 4 projects', { exact: true })).toBeVisible();
  await expect(rows).toHaveText([
    /Clinic.*Norhaven not named.*Tarvex listed.*in [34] days/i,
    /Library/,
    /Depot.*closed/i,
  ]);
  await expect(page).toHaveURL(/work=competitor/);
  await expectAccessible(page);

  await press(page, /^Filters/);
  await page.getByLabel('Contain the phrase').fill('basalt ballast');
  await page.getByLabel('Specification section').fill('stone ballasted');
  await press(page, /^07 59 17 stone/i);
  await expect(page.getByRole('button', { name: 'Show 3 projects' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Show 3 projects');
  await press(page, 'Save search');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
  await attach(projects[3]);
  await expect
    .poll(async () => (await user.call(savedSearchRoutes.list)).saved[0].newCount)
    .toBe(1);

  await page.emulateMedia({ colorScheme: 'dark' });
  if (!isMobile) {
    await page.getByRole('link', { name: 'Today', exact: true }).click();
    const prospects = page.getByRole('complementary', { name: 'Prospects' });
    const views = prospects.getByRole('group', { name: 'Find work' });
    await expect(views.getByRole('button', view)).toHaveText(/\D4$/);
    await expect(prospects.getByRole('link', { name: /Requests/ })).toHaveText([
      /Clinic/,
      /Pool/,
      /Library/,
    ]);
  }
  await page.goto('/search?q=basalt ballast');
  await expect(page.getByRole('heading', { name: 'Found inside documents' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show 4 projects' })).toBeVisible();
  await press(page, 'Look inside documents for “basalt ballast”');
  const quotation = results.getByRole('link', { name: /^Project Manual, page 2/ }).first();
  await expect(quotation).toContainText('Lay the basalt ballast evenly');
  await expectAccessible(page);
  await quotation.click();
  await viewerOn(page).expectPage(2);
  await viewerOn(page).expectMarkOn(/^basalt ballast$/);

  await page.goto('/search?q=Wrenfield Clinic&work=competitor&view=map');
  await press(page, /^Project: Wrenfield Clinic/);
  const card = page.getByRole('dialog', { name: 'Chosen pin' });
  await expect(card).toContainText(/Norhaven not named.*Requests close in/);
  await card.getByRole('link', { name: /^Wrenfield Clinic/ }).click();
  await expect
    .poll(async () => (await user.call(savedSearchRoutes.list)).recent[0].search.query)
    .toBe('Wrenfield Clinic');
  const roofing = verdictOn(page, /^07 59 17/);
  await expect(roofing.row(/^Sedge Studio/)).toContainText('The architect to ask');
  await expect(roofing.row(/^Call the office/)).toHaveAttribute('href', 'tel:4025550117');
});
