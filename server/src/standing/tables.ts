import type { Standing } from '@leads/contract/standing/standing';
import type { Generated } from 'kysely';
import type { CalendarDate, Instant } from '../database/columns';

export interface TeamProject {
  teamId: string;
  projectId: string;
}

/** One brand in one of the team's sections or, with a null section, outside them. */
export interface StandingRow {
  section: string | null;
  brandId: string;
  standing: Standing;
  documentId: string | null;
  page: number | null;
}

/** One of the team's sections. The row with a null section sums up what is named outside them. */
export interface SectionRow {
  section: string | null;
  title: string;
  /** Read whole, so that a name's absence means something. Never true of the null section. */
  isReadable: boolean;
  /** The best of our brands. `unknown`, with no brand, if none of ours is looked for here. */
  ourStanding: Standing;
  ourBrand: string | null;
  /** The best placed competitor that is specified. */
  competitorStanding: Standing | null;
  competitorBrand: string | null;
  /** Any manufacturer at all, on the team's list or not. */
  namesAnyone: boolean;
  /** It allows no substitutions. */
  isClosed: boolean;
  /** The earliest day on which requests for substitution close. */
  closesOn: CalendarDate | null;
  /** Requests had closed before the bid moved, so they only may have reopened. */
  hadClosed: boolean;
}

/** What a document means for the team: "Addendum 1 approves York". */
export interface NewsRow {
  documentId: string;
  summary: string;
}

export interface StandingTables {
  corrections: {
    brandId: string;
    projectId: string;
    section: string | null;
    standing: Standing;
    userId: string | null;
    createdAt: Instant;
  };
  bidMoves: {
    id: Generated<number>;
    projectId: string;
    fromDate: CalendarDate;
    movedOn: CalendarDate;
  };
  /** Projects whose rows are to be rewritten for every team. */
  staleProjects: { projectId: string; silent: boolean; position: Generated<number> };
  /** Teams whose rows are to be rewritten for every project with an id after `doneThrough`. */
  staleTeams: { teamId: string; doneThrough: string; position: Generated<number> };
  // Only `rewrite.ts` writes the rest. Where nothing is known, they have no rows.
  teamStandings: TeamProject & StandingRow;
  teamSections: TeamProject & SectionRow;
  teamNews: TeamProject & NewsRow;
  /** The earliest day under the rules that belong to no product section. */
  projectClosings: { projectId: string; closesOn: CalendarDate };
}
