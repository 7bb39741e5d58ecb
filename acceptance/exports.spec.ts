import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { signIn, test } from './testing/fixtures';

async function download(page: Page, name: string) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name, exact: true }).click();
  const file = await started;
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

test('results, follows, a bid date and a contact download as files @desktop', async ({
  page,
  installation,
}) => {
  await installation.load({
    projects: Array.from({ length: 60 }, (_, n) => ({
      id: `sorrel-${n}`,
      title: `Sorrel Café ${n}/B`,
      stage: 'bidding',
      bidDate: '2031-03-23',
    })),
    companies: [{ id: 'sorrel-studio', name: 'Sorrel Studio', type: 'architect' }],
    contacts: [{ id: 'sorrel-ana', companyId: 'sorrel-studio', name: 'Ana Ruiz', title: 'Lead' }],
  });
  await signIn(page, await installation.addUser(), '/search?q=sorrel');
  const results = await download(page, 'Export CSV');
  expect(results.name).toMatch(/^Projects [\d-]+\.csv$/);
  expect(results.text).toMatch(/^\uFEFF"Key"/);
  expect(results.text.match(/Sorrel Café/g)).toHaveLength(60);

  await page.goto('/projects/sorrel-7');
  expect(await download(page, 'Add bid date to calendar')).toEqual({
    name: 'Bids due Sorrel Café 7 B.ics',
    text: expect.stringContaining('DTSTART;VALUE=DATE:20310323'),
  });
  const followed = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().includes('/follows/'),
  );
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await followed;
  await page.goto('/following');
  expect((await download(page, 'Export CSV')).text.match(/project:[\w-]+/g)).toEqual([
    'project:sorrel-7',
  ]);

  await page.goto('/contacts/sorrel-ana');
  expect(await download(page, 'Save contact')).toEqual({
    name: 'Ana Ruiz.vcf',
    text: expect.stringContaining('N:Ruiz;Ana;;;'),
  });
});
