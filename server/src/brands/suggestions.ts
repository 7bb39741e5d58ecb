import type { RouteReply } from '@leads/contract/api/route';
import type { Brand, brandRoutes } from '@leads/contract/brands/routes';
import { sectionPrefixOf, sectionTest } from '@leads/contract/brands/section-choice';
import { brandMatcher } from '@leads/contract/reading/brand-match';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';

// Everything here is drawn from the catalogue's documents. No team's list is read.

type Suggestions = RouteReply<typeof brandRoutes.suggest>;
type Names = Suggestions['competitors'];
type Sections = Suggestions['sections'];

const SHOWN = 10;
/** Enough to fill the list once spellings of one name are merged. */
const CANDIDATES = 100;

const spelling = sql`(lower(manufacturer) collate "C")`;

/** Between equals, a section names the makers of its main product before those of its accessories. */
async function countNames(db: Db, where: RawBuilder<unknown>): Promise<Names> {
  const { rows } = await sql<Names[number]>`
    select mode() within group (order by manufacturer collate "C" desc) as name,
      count(distinct project_id) as projects
    from document_mentions where standing <> 'rejected' and ${where}
    group by ${spelling}
    order by projects desc, bool_or(standing = 'basis_of_design') desc, count(*) desc, min(position),
      ${spelling}
    limit ${CANDIDATES}`.execute(db);
  return rows;
}

type Name = Names[number];

const covers = ({ name }: Name, other: Name): boolean =>
  brandMatcher({ name, aliases: [] }).isNamedBy(other.name);

/** Keeps the commonest spelling of each maker, and between equals the one that covers the other. */
function distinctMakers(names: Names): Names {
  const kept: Names = [];
  for (const candidate of names) {
    if (kept.some((one) => covers(one, candidate))) continue;
    const longer = kept.find(
      (one) => one.projects === candidate.projects && covers(candidate, one),
    );
    if (longer) longer.name = candidate.name;
    else if (kept.push(candidate) === SHOWN) break;
  }
  return kept;
}

/** The manufacturers that the most projects name, among the mentions that match `where`. */
export async function commonestMakers(db: Db, where: RawBuilder<unknown>): Promise<Names> {
  return distinctMakers(await countNames(db, where));
}

async function countSections(db: Db, where: RawBuilder<unknown>): Promise<Sections> {
  const { rows } = await sql<Sections[number]>`
    select number, mode() within group (order by title collate "C") as title,
      count(distinct project_id) as projects
    from document_sections where left(number, 2) not in ('00', '01') and ${where}
    group by number order by projects desc, number collate "C" limit ${CANDIDATES}`.execute(db);
  return rows;
}

/** A section whose number starts with `text`, or whose title has its words. */
function sectionLike(text: string): RawBuilder<unknown> {
  const prefix = sectionPrefixOf(text);
  if (prefix) return sql`starts_with(number collate "C", ${prefix.slice(0, 6)})`;
  const hasWords = text.split(/\s+/).map((word) => sql`strpos(lower(title), lower(${word})) > 0`);
  // Titles repeat from manual to manual, and "offset 0" has each tested once.
  return sql`title in (select title from (select distinct title from document_sections offset 0) as titles
    where ${sql.join(hasWords, sql` and `)})`;
}

async function namedInSections(db: Db, choices: string[]): Promise<Names> {
  const sections = await countSections(db, sql`(${sql.join(choices.map(sectionLike), sql` or `)})`);
  const numbers = sections.filter(sectionTest(choices)).map(({ number }) => number);
  return countNames(db, sql`section = any(${numbers}::text[])`);
}

export async function complete(
  db: Db,
  typed: string,
): Promise<RouteReply<typeof brandRoutes.complete>> {
  const text = typed.trim();
  if (!text) return { names: [], sections: [] };
  const [names, sections] = await Promise.all([
    countNames(db, sql`starts_with(${spelling}, lower(${text}))`),
    countSections(db, sectionLike(text)),
  ]);
  return { names: distinctMakers(names), sections: sections.slice(0, SHOWN) };
}

export async function suggest(
  db: Db,
  brand: Pick<Brand, 'name' | 'aliases' | 'sections'>,
): Promise<Suggestions> {
  const matcher = brandMatcher(brand);
  // A near spelling keeps the first two letters.
  const starts = [brand.name, ...brand.aliases].map(
    (name) => sql`starts_with(${spelling}, lower(left(${name}, 2)))`,
  );
  const { rows } = await sql<{ printed: string }>`select distinct ${spelling} as printed
    from document_mentions where ${sql.join(starts, sql` or `)}`.execute(db);
  const spellings = rows.flatMap(({ printed }) => (matcher.isNamedBy(printed) ? printed : []));
  const places = sql`select project_id, section from document_mentions
    where ${spelling} = any(${spellings}::text[])`;

  const sections = await countSections(db, sql`(project_id, number) in (${places})`);
  const chosen =
    brand.sections.length > 0 ? sections.filter(sectionTest(brand.sections)) : sections;
  const numbers = chosen.map(({ number }) => number);
  const beside = await countNames(
    db,
    sql`section = any(${numbers}::text[]) and (project_id, section) in (${places})`,
  );
  const isRival = ({ name }: Names[number]): boolean => !matcher.isNamedBy(name);
  // A brand that no document names has the most need to know who is there instead.
  const rivals =
    beside.some(isRival) || brand.sections.length === 0
      ? beside
      : await namedInSections(db, brand.sections);
  return {
    sections: sections.slice(0, SHOWN),
    competitors: distinctMakers(rivals.filter(isRival)),
  };
}
