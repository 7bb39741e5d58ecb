import { findFates } from '../../curation/retirements';
import type { FirmDraft, ProjectDraft } from '../drafts';
import { firmId, firmIdentity } from '../firm-names';
import { blankCompany, findCompanies, saveCompanies } from './companies';
import type { CompanyChange } from './companies';
import type { Participation } from './participations';
import type { Turn } from './turn';

/** Rows spell a firm's details variously, so they fill gaps and never replace anything. */
function fillGaps(
  change: CompanyChange,
  { role, phone, website, position, streetKey }: FirmDraft,
): void {
  const { after: company } = change;
  if (company.type === 'other') company.type = role === 'bidder' ? 'general_contractor' : role;
  company.phone ??= phone;
  company.website ??= website;
  if (company.precision === null && position.precision !== null) {
    Object.assign(company, position);
    change.streetKey = streetKey;
  }
}

/** Has the name of each firm that was merged away stand for its survivor. */
async function addSurvivors(
  turn: Turn,
  firms: FirmDraft[],
  companies: Map<string, CompanyChange>,
): Promise<void> {
  const unknown = [...new Set(firms.map((one) => firmIdentity(one.matchKey, one.position.region)))]
    .filter((key) => !companies.has(key))
    .map((key) => ({ key, kind: 'company' as const, id: firmId(key) }));
  if (unknown.length === 0) return;
  const fateOf = await findFates(turn.tx.db, unknown);
  const survivorIds = unknown.flatMap((firm) => fateOf(firm)?.currentId ?? []);
  if (survivorIds.length === 0) return;
  for (const before of await findCompanies(turn, 'id', survivorIds)) {
    const met = [...companies.values()].find(({ after }) => after.id === before.id);
    const change = met ?? { before, after: { ...before }, streetKey: null };
    for (const firm of unknown) {
      if (fateOf(firm)?.currentId === before.id) companies.set(firm.key, change);
    }
  }
}

/** Finds or adds the company behind each firm that the rows name, within its state or province. */
export async function matchFirms(turn: Turn, projects: ProjectDraft[]): Promise<Participation[]> {
  const matchKeys = projects.flatMap(({ firms }) => firms.map(({ matchKey }) => matchKey));
  if (matchKeys.length === 0) return [];
  const companies = new Map<string, CompanyChange>();
  for (const before of await findCompanies(turn, 'matchKey', matchKeys)) {
    const key = firmIdentity(before.matchKey, before.region);
    if (!companies.has(key)) companies.set(key, { before, after: { ...before }, streetKey: null });
  }

  await addSurvivors(
    turn,
    projects.flatMap(({ firms }) => firms),
    companies,
  );

  const participations = projects.flatMap(({ fresh, firms }) =>
    firms.map((firm) => {
      const { role, name, matchKey, position, streetKey } = firm;
      const key = firmIdentity(matchKey, position.region);
      const change = companies.get(key) ?? {
        before: undefined,
        after: blankCompany(firmId(key), name, position),
        streetKey,
      };
      companies.set(key, change);
      fillGaps(change, firm);
      return { projectId: fresh.id, companyId: change.after.id, role };
    }),
  );

  // A firm that was renamed since a list first named it still has the id made from its old name.
  const unmatched = [...companies.values()].filter(({ before }) => !before);
  const renamed = await findCompanies(
    turn,
    'id',
    unmatched.map(({ after }) => after.id),
  );
  const taken = new Set(renamed.map(({ id }) => id));
  await saveCompanies(
    turn,
    [...new Set(companies.values())].filter(({ after }) => !taken.has(after.id)),
  );
  return participations;
}
