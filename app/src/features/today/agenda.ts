import { calendarDateOf, daysBetween, startOf } from '@leads/contract/dates/calendar';
import type { Follow } from '@leads/contract/follows/routes';
import type { ProjectLead } from '@leads/contract/search/lead';
import { isSpecified } from '@leads/contract/standing/standing';
import type { Update } from '@leads/contract/updates/routes';
import { format } from 'date-fns/format';
import { isHeadingToBid } from '../projects/bid-status';

const SOON_DAYS = 14;
const LINES_PER_KIND = 2;

/** One target's updates on one day, newest first. */
export type Story = [Update, ...Update[]];

export interface Day {
  date: string;
  stories: Story[];
}

/** The last day to ask for a substitution, for as long as the team has reason to. */
export function lastDayToAsk({ stage, standing }: ProjectLead, today: string): string | undefined {
  if (!isHeadingToBid(stage) || !standing?.closesOn || standing.isClosed) return undefined;
  const areWeIn = !!standing.ours && isSpecified(standing.ours.standing);
  return areWeIn || standing.closesOn < today ? undefined : standing.closesOn;
}

function nextDeadline(project: ProjectLead, today: string): string | undefined {
  const days = [lastDayToAsk(project, today), project.bidDate];
  return days.flatMap((day) => (day && day >= today ? [day] : [])).sort()[0];
}

/** Followed projects with a deadline from today until two weeks from now, soonest first. */
export function dueSoon(follows: Follow[], today: string): ProjectLead[] {
  const due = (project: ProjectLead): string =>
    `${nextDeadline(project, today)} ${project.bidDate} ${project.bidTime ?? '24:00'}`;
  return follows
    .flatMap(({ target }) => (target.kind === 'project' ? [target] : []))
    .filter((project) => {
      const deadline = nextDeadline(project, today);
      return (
        isHeadingToBid(project.stage) && !!deadline && daysBetween(today, deadline) <= SOON_DAYS
      );
    })
    .sort((a, b) => due(a).localeCompare(due(b)));
}

/** Keeps the feed's order, but gathers a target's updates so that thirty bidders take one row. */
export function byDay(updates: Update[]): Day[] {
  const days = new Map<string, Map<string, Story>>();
  for (const update of updates) {
    const date = calendarDateOf(new Date(update.createdAt));
    const stories = days.get(date) ?? new Map<string, Story>();
    const key = `${update.targetType}/${update.targetId}`;
    const story = stories.get(key);
    if (story) story.push(update);
    else days.set(date, stories.set(key, [update]));
  }
  return [...days].map(([date, stories]) => ({ date, stories: [...stories.values()] }));
}

/** "Today", "Yesterday", "Monday 4 January", and in another year, the year. */
export function dayTitle(date: string, today: string): string {
  const year = date.slice(0, 4) === today.slice(0, 4) ? '' : ' yyyy';
  const name = ['Today', 'Yesterday'][daysBetween(date, today)];
  return name ?? format(startOf(date), `EEEE d MMMM${year}`);
}

/**
 * What documents say of the team's brands, then the newest of each kind, so that a run of drawings
 * cannot hide a rejection, nor a run of bidders a moved bid date.
 */
export function headlines(story: Story): Update[] {
  const counts = new Map<string, number>();
  const others = story.filter((update) => {
    if (update.isBrandNews) return false;
    const count = (counts.get(update.kind) ?? 0) + 1;
    counts.set(update.kind, count);
    return count <= LINES_PER_KIND;
  });
  return [...story.filter(({ isBrandNews }) => isBrandNews), ...others];
}
