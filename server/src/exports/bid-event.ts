import { formatValueRange } from '@leads/contract/catalogue/money';
import type { ProjectSummary } from '@leads/contract/catalogue/records';
import { daysAfter, formatClockTime } from '@leads/contract/dates/calendar';
import { Refusal } from '../refusal';
import { component, serialise, textProperty, type Property } from './components';
import { linkTo } from './links';

/** Neither form names a time zone, so no calendar can move the bid to another day. */
function timing({ bidDate, bidTime }: ProjectSummary): Property[] {
  if (!bidDate) throw new Refusal('not_found', 'This project has no bid date');
  if (bidTime) return [['dtstart', {}, 'date-time', `${bidDate}T${bidTime}:00`]];
  return [
    ['dtstart', {}, 'date', bidDate],
    ['dtend', {}, 'date', daysAfter(bidDate, 1)],
  ];
}

export function bidEvent(project: ProjectSummary, origin: string): string {
  const { id, title, address, bidTime, updatedAt } = project;
  const link = linkTo(origin, project);
  const value = formatValueRange(project);
  const lines = [
    bidTime && `Bids close at ${formatClockTime(bidTime)}, the project's local time.`,
    value && `Value: ${value}`,
    link,
  ];
  const event = component('vevent', [
    // The same id with a higher sequence makes a calendar move the event, not add a second.
    textProperty('uid', `bid-${encodeURIComponent(id)}@${new URL(origin).hostname}`),
    ['sequence', {}, 'integer', Math.floor(Date.parse(updatedAt) / 60_000)],
    ['dtstamp', {}, 'date-time', `${updatedAt.slice(0, 19)}Z`],
    ...timing(project),
    textProperty('summary', `Bids due: ${title}`),
    textProperty('location', address),
    textProperty('description', lines.filter(Boolean).join('\n')),
    ['url', {}, 'uri', link],
    textProperty('transp', 'TRANSPARENT'),
  ]);
  const head = [textProperty('version', '2.0'), textProperty('prodid', '-//Project Leads//EN')];
  return serialise(component('vcalendar', head, event));
}
