import { digest } from '../digest';
import type { FirmDraft, ProjectDraft } from '../drafts';
import { blankCompany, findCompanies, saveCompanies } from './companies';
import type { CompanyChange } from './companies';
import type { Participation } from './participations';
import type { Turn } from './turn';

const identity = (matchKey: string, region: string | null): string => `${matchKey}|${region ?? ''}`;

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

/** Finds or adds the company behind each firm that the rows name, within its state or province. */
export async function matchFirms(turn: Turn, projects: ProjectDraft[]): Promise<Participation[]> {
  const matchKeys = projects.flatMap(({ firms }) => firms.map(({ matchKey }) => matchKey));
  if (matchKeys.length === 0) return [];
  const companies = new Map<string, CompanyChange>();
  for (const before of await findCompanies(turn, 'matchKey', matchKeys)) {
    const key = identity(before.matchKey, before.region);
    if (!companies.has(key)) companies.set(key, { before, after: { ...before }, streetKey: null });
  }

  const participations = projects.flatMap(({ fresh, firms }) =>
    firms.map((firm) => {
      const { role, name, matchKey, position, streetKey } = firm;
      const key = identity(matchKey, position.region);
      const change = companies.get(key) ?? {
        before: undefined,
        after: blankCompany(`firm-${digest(key)}`, name, position),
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
    [...companies.values()].filter(({ after }) => !taken.has(after.id)),
  );
  return participations;
}
