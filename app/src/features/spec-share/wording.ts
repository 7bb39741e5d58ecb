import type { Figure, FirmShare } from '@leads/contract/spec-share/routes';
import { formatCount, plural } from '../../ui/format/count';

/** Only none is 0% and only all is 100%, however near a count comes. */
export function formatPercent(count: number, projects: number): string {
  if (count === 0) return '0%';
  if (count === projects) return '100%';
  return `${Math.min(99, Math.max(1, Math.round((100 * count) / projects)))}%`;
}

/** "7 of 12". */
export function formatOutOf(count: number, projects: number): string {
  return `${formatCount(count)} of ${formatCount(projects)}`;
}

export function formatBasis({ projects, allProjects }: FirmShare): string {
  const rest = projects < allProjects ? ' The rest are left out.' : '';
  return `Rests on ${formatCount(projects)} of ${plural(allProjects, 'project')}: those with a readable section of ours.${rest}`;
}

export function explainNoShare({ allProjects }: FirmShare): string {
  return allProjects === 0
    ? 'No projects are listed for this firm yet, so its share is unknown.'
    : `No readable section of ours in its ${plural(allProjects, 'project')} yet, so its share is unknown.`;
}

/** "Carlisle is basis of design, 2026". Without a brand, it speaks of the team's own. */
export function describeFigure({ count, year }: Figure, brand?: string): string {
  const subject = brand ? `${brand} is` : 'We are';
  const words = {
    projects: 'With a readable section of ours',
    named: `${subject} named`,
    basisOfDesign: `${subject} basis of design`,
  };
  return year ? `${words[count]}, ${year}` : words[count];
}
