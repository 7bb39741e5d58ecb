import type { Relation } from '@leads/contract/brands/routes';
import { formatSectionNumber } from '@leads/contract/reading/sections';
import { standingLabels } from '@leads/contract/standing/labels';
import {
  isSpecified,
  standingOrder,
  type BrandStanding,
  type Closing,
  type ProjectSection,
  type ProjectStanding,
} from '@leads/contract/standing/standing';
import type { Color } from '../../ui/theme';
import { othersIn, type Maker } from './makers';
import { statusOf } from './requests';
import { standingColor } from './standing-mark';

/** What one of the team's sections says. Without a number, it is what is said outside them. */
export interface Verdict {
  number: string | null;
  section: ProjectSection | undefined;
  /** Ours, then the competitors', each best first. */
  items: BrandStanding[];
  /** Specified here, and not among the team's brands and competitors. */
  others: Maker[];
  closings: Closing[];
}

export interface Sentence {
  text: string;
  color: Color;
}

const rankOf = ({ standing }: BrandStanding): number => standingOrder.indexOf(standing);

export function isAbsent({ evidence, correction }: BrandStanding): boolean {
  return evidence.length === 0 && !correction;
}

/** Where somebody is named comes first, and otherwise the manual's order holds. */
export function verdictsOf(project: ProjectStanding): Verdict[] {
  const numbers = new Set(project.items.map(({ section }) => section));
  const isEmpty = ({ items }: Verdict): number => Number(items.every(isAbsent));
  return [...numbers]
    .map((number): Verdict => {
      const section = project.sections.find((one) => one.number === number);
      const of = (relation: Relation): BrandStanding[] =>
        project.items
          .filter((item) => item.section === number && item.relation === relation)
          .sort((a, b) => rankOf(a) - rankOf(b));
      const items = [...of('ours'), ...of('competitor')];
      const others = section ? othersIn(section, items) : [];
      return { number, section, items, others, closings: (section ?? project).closings };
    })
    .sort((a, b) => isEmpty(a) - isEmpty(b));
}

export function sectionName(number: string, title = ''): string {
  return `${formatSectionNumber(number)} ${title}`.trim();
}

export function titleOf({ number, section, items }: Verdict): string {
  if (number) return sectionName(number, section?.title);
  if (!items.every(isAbsent)) return 'Outside your sections';
  const ours = items.filter(({ relation }) => relation === 'ours');
  return (ours.length > 0 ? ours : items).map(({ brand }) => brand).join(', ');
}

function said({ brand, standing }: Pick<BrandStanding, 'brand' | 'standing'>): string {
  return `${brand} is ${standingLabels[standing].toLowerCase()}.`;
}

function aboutUs(ours: BrandStanding): Sentence {
  const color = standingColor(ours.standing, 'ours');
  if (ours.standing === 'not_named') return { text: 'You are not named.', color };
  if (ours.standing === 'unknown') return { text: 'Your standing is unknown.', color };
  return { text: said(ours), color };
}

function aboutRequests({ section, items, closings }: Verdict, today: string): Sentence | undefined {
  if (section?.substitutions === 'closed') return { text: 'No substitutions.', color: 'ink' };
  if (!closings[0] || (!section && items.every(isAbsent))) return undefined;
  const { text, color } = statusOf(closings[0], today);
  return { text: `${text}.`, color };
}

/** Who has the job, where we stand, and how long there is to change that. */
export function headline(verdict: Verdict, today: string): Sentence[] {
  const ours = verdict.items.find(({ relation }) => relation === 'ours');
  const rival = verdict.items.find(
    ({ relation, standing }) =>
      relation === 'competitor' &&
      (isSpecified(standing) || (standing === 'mentioned' && !verdict.number)),
  );
  const us = ours && aboutUs(ours);
  const areWeIn = !!ours && isSpecified(ours.standing);
  const other = areWeIn ? undefined : verdict.others[0]?.[0];
  const instead = rival ?? (other && { brand: other.printed, standing: other.standing });
  const them: Sentence | undefined = instead && { text: said(instead), color: 'ink' };
  const standings = areWeIn ? [us, them] : [them, us];
  return [...standings, aboutRequests(verdict, today)].filter((one) => one !== undefined);
}

/** We are not specified, and nothing says that it is too late to ask. */
export function isWorthAsking({ section, items, closings }: Verdict, today: string): boolean {
  const ours = items.find(({ relation }) => relation === 'ours');
  if (!ours || ours.standing === 'unknown' || isSpecified(ours.standing)) return false;
  return section?.substitutions !== 'closed' && (closings[0]?.closesOn ?? today) >= today;
}

export function whyUnknown({ number }: Verdict, project: ProjectStanding): string {
  const unread = project.unreadDocuments.map(({ title }) => title).join(', ');
  const caveat = unread && ` Not read whole: ${unread}.`;
  if (number) return `Part of this section is missing or unreadable.${caveat}`;
  if (project.sections.length === 0) return `No specification has been read here.${caveat}`;
  return `The documents hold no section that you sell this into.${caveat}`;
}
