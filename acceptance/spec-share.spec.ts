import { randomUUID } from 'node:crypto';
import { brandRoutes } from '@leads/contract/brands/routes';
import { noteRoutes } from '@leads/contract/notes/routes';
import { expect } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';
import { makePdf } from './testing/pdfs';

function manual(...products) {
  const lines = [
    'SECTION 07 58 13 - PEBBLE ROOFING',
    'PART 1 - GENERAL',
    '1.1 SUMMARY',
    'A. This section includes pebble roofing.',
    'PART 2 - PRODUCTS',
    '2.1 MANUFACTURERS',
    ...products,
    'PART 3 - EXECUTION',
    'END OF SECTION',
  ];
  const texts = lines.map((text, index) => ({ text, x: 72, y: 100 + index * 20 }));
  return makePdf(1, () => ({ texts }));
}

const long = (word) => `${word} `.repeat(9).trim();
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test('a rep picks an architect, opens the projects behind a share, and prints a brief offline', async ({
  page,
  context,
  installation,
}, { project: { name: size } }) => {
  test.slow();
  const firm = (name) => ({ id: randomUUID(), name, type: 'architect', address: 'Juneau, AK' });
  const [ledger, pike] = [firm(`Ledger & <b>Stone</b> ${size}`), firm(`Pike Studio ${size}`)];
  const job = (title, bidDate) => ({ id: randomUUID(), title, bidDate, stage: 'design' });
  const projects = [
    job('Harbor School', '2025-04-01'),
    job('Harbor Clinic', '2026-04-01'),
    job('Harbor Depot', '2026-09-01'),
    ...times(9, (index) => job(long(`Unread${index}`), '2026-09-01')),
  ];
  await installation.load({
    projects,
    companies: [ledger, pike],
    contacts: times(6, (index) => ({
      id: randomUUID(),
      companyId: ledger.id,
      name: `Ada Quill ${index}`,
      title: long('Principal'),
      phone: '907-555-0100',
    })),
    participations: [
      ...projects.map(({ id }) => ({ projectId: id, companyId: ledger.id, role: 'architect' })),
      { projectId: projects[2].id, companyId: pike.id, role: 'architect' },
    ],
  });
  const basis = manual('A. Basis-of-Design Product: Dunmarrow.');
  const listed = manual('A. Acceptable Manufacturers:', '1. Dunmarrow.', '2. Elsworth.');
  await Promise.all(
    [basis, basis, listed].map(async (pdf, index) =>
      installation.leads(
        'attach',
        projects[index].id,
        await installation.file(`${randomUUID()}.pdf`, await pdf),
      ),
    ),
  );
  const user = await installation.addUser();
  const markup = '<img src=x> Asked for samples';
  for (const index of [0, 1, 2, 3]) {
    const body = `${markup}\n${long('Lunch and learn').repeat(10)}`;
    const updatedAt = `2025-01-1${index}T12:00:00Z`;
    await user.call(noteRoutes.save, {
      params: { id: randomUUID() },
      body: { targetType: 'company', targetId: ledger.id, body, updatedAt },
    });
  }

  await signIn(page, user, '/team');
  await page.getByRole('link', { name: 'Spec share' }).first().click();
  await expect(page.getByRole('link', { name: 'Add your brands' })).toBeVisible();
  const rivals = ['Dunmarrow', ...times(7, (index) => long(`Rival${index}`))];
  for (const name of ['Elsworth', ...rivals]) {
    const relation = name === 'Elsworth' ? 'ours' : 'competitor';
    await user.call(brandRoutes.add, { body: { name, relation, sections: ['07 58 13'] } });
  }

  const firms = page.getByRole('link', { name: new RegExp(`^(Ledger|Pike).* ${size}`) });
  await expect(firms).toHaveText([/Ledger.*Us33%1 of 3Dunmarrow100%3 of 3 · 2 as basis/, /Pike/]);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Highest share' }).click();
  await expect(firms).toHaveText([/Pike.*Us100%/, /Ledger/]);
  await firms.last().click();

  const link = (name) => page.getByRole('link', { name });
  await expect(link(/^Rests on 3 of 12 projects/)).toBeVisible();
  await expect(link('We are named: 1 of 3')).toBeVisible();
  await page.getByRole('button', { name: /^2026: we are named in 1 of 2/ }).click();
  await expectAccessible(page);
  await link('Dunmarrow is basis of design, 2026: 1 of 2').click();
  await expect(link(/^Harbor/)).toHaveText([/Clinic.*Elsworth not named.*Dunmarrow basis/]);
  await page.goBack();

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('button', { name: 'Notes (4)' })).toBeVisible();
  await context.setOffline(true);
  await link('Brief').click();
  await expect(page.getByRole('main').last().getByText(markup)).toHaveCount(4);
  await expect(link('We are named: 1 of 3')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => addEventListener('beforeprint', () => (document.title = 'Printing')));
  await page.getByRole('button', { name: 'Print' }).click();
  await expect(page).toHaveTitle('Printing');
  await page.emulateMedia({ media: 'print' });
  const sheet = page.getByRole('article');
  await expect(sheet.getByRole('heading', { level: 1 })).toHaveText(ledger.name);
  await expect(sheet).toContainText(/2025: 0 of 1 · 2026: 1 of 2.*4 more in the app.*Ada Quill 0/s);
  await expect(sheet).toContainText(markup);
  await expect(page.getByRole('button', { name: 'Print' })).toBeHidden();
  for (const format of ['Letter', 'A4']) {
    const pdf = await page.pdf({ format });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});
