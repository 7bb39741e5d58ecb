import type { ProjectSummary } from '@leads/contract/catalogue/records';
import { calendarDateOf, daysBetween, startOf } from '@leads/contract/dates/calendar';
import type { Follow } from '@leads/contract/follows/routes';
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

/** Followed projects that bid from today until two weeks from now, soonest first. */
export function biddingSoon(follows: Follow[], today: string): ProjectSummary[] {
  const due = ({ bidDate, bidTime }: ProjectSummary): string => `${bidDate} ${bidTime ?? '24:00'}`;
  return follows
    .flatMap(({ target }) => (target.kind === 'project' ? [target] : []))
    .filter(({ stage, bidDate }) => {
      const days = bidDate ? daysBetween(today, bidDate) : -1;
      return isHeadingToBid(stage) && days >= 0 && days <= SOON_DAYS;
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

/** The newest of each kind, so that a run of bidders cannot hide a moved bid date. */
export function headlines(story: Story): Update[] {
  const counts = new Map<string, number>();
  return story.filter(({ kind }) => {
    const count = (counts.get(kind) ?? 0) + 1;
    counts.set(kind, count);
    return count <= LINES_PER_KIND;
  });
}
