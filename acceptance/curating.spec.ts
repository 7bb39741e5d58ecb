import { randomUUID } from 'node:crypto';
import { curationOperatorRoutes as routes } from '@leads/contract/curation/operator-routes';
import { followRoutes } from '@leads/contract/follows/routes';
import { noteRoutes } from '@leads/contract/notes/routes';
import { expect } from '@playwright/test';
import { signIn, test } from './testing/fixtures';
import { makePdf } from './testing/pdfs';
import { hitRows, searchDocuments } from './testing/viewer';

async function followWithNote(user, targetId, body) {
  const target = { targetType: 'project', targetId };
  await user.call(followRoutes.follow, { params: target });
  await user.call(noteRoutes.save, {
    params: { id: randomUUID() },
    body: { ...target, body, updatedAt: new Date().toISOString() },
  });
}

test('an open project follows its merge and its withdrawal, and keeps its note', async ({
  page,
  installation,
}) => {
  const [duplicateId, survivorId] = [randomUUID(), randomUUID()];
  await installation.load({
    projects: [
      { id: duplicateId, title: 'Quay St Depot', stage: 'design' },
      { id: survivorId, title: 'Quay Street Depot', stage: 'design' },
    ],
  });
  const user = await installation.addUser();
  await followWithNote(user, duplicateId, 'Ask about the canopy');
  await signIn(page, user, `/projects/${duplicateId}`);
  const heading = (name) => page.getByRole('heading', { name });
  const notes = page.getByRole('button', { name: 'Notes (1)' });
  await expect(heading('Quay St Depot')).toBeVisible();

  await installation.operator(routes.merge, { body: { kind: 'project', duplicateId, survivorId } });
  await expect(heading('Quay Street Depot')).toBeVisible();
  await expect(notes).toBeVisible();

  await page.goto(`/projects/${survivorId}`);
  await expect(notes).toBeVisible();
  await installation.operator(routes.withdraw, { params: { kind: 'project', id: survivorId } });
  await expect(heading('Not found')).toBeVisible();
  await notes.click();
  await expect(page.getByText('Ask about the canopy')).toBeVisible();
});

test('markup in a title, a note, a file name and a PDF is shown as text', async ({
  page,
  installation,
}) => {
  const id = randomUUID();
  const marked = (word) => `<i class=planted>${word}</i>`;
  const text = `Scupper ${marked('page')}`;
  await installation.file(
    `${id}.pdf`,
    await makePdf(1, () => ({ texts: [{ text, x: 72, y: 200 }] })),
  );
  await installation.load({
    projects: [{ id, title: marked('title'), stage: 'design', description: marked('scope') }],
    documents: [{ projectId: id, type: 'other', title: marked('file'), fileUrl: `${id}.pdf` }],
  });
  const user = await installation.addUser();
  await followWithNote(user, id, marked('note'));
  async function expectAsText(...words) {
    for (const word of words) await expect(page.getByText(marked(word)).last()).toBeVisible();
    await expect(page.locator('.planted')).toHaveCount(0);
  }

  await signIn(page, user, `/projects/${id}`);
  await expectAsText('title', 'scope');
  await page.getByRole('button', { name: 'Notes (1)' }).click();
  await expectAsText('note');
  await page.goto(`/projects/${id}/documents`);
  await expectAsText('file');
  await searchDocuments(page, 'scupper');
  await expect(hitRows(page)).toContainText([marked('page')]);
  await expectAsText();
});
