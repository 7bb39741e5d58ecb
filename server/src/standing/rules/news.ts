import { formatSectionNumber } from '@leads/contract/reading/sections';
import type { BrandStanding, Standing } from '@leads/contract/standing/standing';
import { bestOf } from './assess';

const inWords = new Intl.ListFormat('en-GB');

function clause(standing: Standing, said: BrandStanding[]): string {
  const names = inWords.format(said.map(({ brand }) => brand));
  if (standing === 'basis_of_design') return `makes ${names} basis of design`;
  if (standing === 'listed') return `lists ${names}`;
  if (standing === 'approved') return `approves ${names}`;
  if (standing === 'rejected') return `rejects ${names}`;
  if (standing === 'mentioned') return `mentions ${names}`;
  const absences = said.map(
    ({ brand, section }) => `${brand} in ${formatSectionNumber(section ?? '')}`,
  );
  return `does not name ${absences.join(' or ')}`;
}

/** What this document alone says of the item, whatever a later one has made of it. */
function saidIn(documentId: string, item: BrandStanding): BrandStanding[] {
  if (item.correction) return [];
  if (item.standing === 'not_named')
    return item.relation === 'ours' && item.documentId === documentId ? [item] : [];
  return item.evidence
    .filter((evidence) => evidence.documentId === documentId)
    .map(({ standing }) => ({ ...item, standing }));
}

/** "Addendum 1 approves York". Our brands come first, since a notification may be cut short. */
export function newsOf(
  document: { id: string; title: string },
  items: BrandStanding[],
): string | undefined {
  const said = items.flatMap((item) => saidIn(document.id, item));
  const byBrand = [...new Set(said.map(({ brandId }) => brandId))].flatMap((id) => {
    const all = said.filter(({ brandId }) => brandId === id);
    return bestOf(all.filter(({ standing }) => standing !== 'mentioned')) ?? all.slice(0, 1);
  });
  const ours = byBrand.filter(({ relation }) => relation === 'ours');
  const theirs = byBrand.filter(({ relation }) => relation === 'competitor');
  const placed = theirs.filter(({ standing }) => standing !== 'mentioned');
  const worthSaying = ours.length + placed.length > 0 ? [...ours, ...placed] : theirs;
  const clauses = [...new Set(worthSaying.map(({ standing }) => standing))].map((standing) =>
    clause(
      standing,
      worthSaying.filter((item) => item.standing === standing),
    ),
  );
  return clauses.length > 0 ? `${document.title} ${inWords.format(clauses)}` : undefined;
}
