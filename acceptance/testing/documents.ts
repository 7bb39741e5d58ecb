import { randomUUID } from 'node:crypto';
import type { Installation } from './installation';

/** A new project that holds these PDFs, by title. Resolves to the addresses of its screens. */
export async function projectWith(installation: Installation, pdfs, type = 'specification') {
  const id = randomUUID();
  const project = { id, title: 'Harbor Clinic', stage: 'bidding', address: 'Kenai, AK' };
  await installation.load({ projects: [project] });
  const attach = async (title, pdf, documentType = type) => {
    const file = await installation.file(`${randomUUID()}.pdf`, await pdf);
    const options = ['--title', title, '--type', documentType, '--issued', '2026-03-09'];
    const { documents } = await installation.leads('attach', id, file, ...options);
    return `/documents/${documents[0].id}`;
  };
  const viewers = [];
  for (const [title, pdf] of Object.entries(pdfs)) viewers.push(await attach(title, pdf));
  return { list: `/projects/${id}/documents`, viewer: viewers[0], attach };
}
