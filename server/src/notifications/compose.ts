import type { Target } from '@leads/contract/catalogue/target';
import type { TargetType, UpdateKind } from '@leads/contract/catalogue/vocabulary';
import type { Notification } from '@leads/contract/notifications/message';

export type UpdateEvent = Target & {
  type: UpdateKind | 'requests_closing';
  targetName: string;
  summary: string;
};
export type ShareEvent = Target & {
  type: 'share';
  shareId: string;
  targetName: string;
  sender: string;
  message: string;
};
export interface AlertEvent {
  type: 'search_alert';
  searchId: string;
  kind: TargetType;
  /** The query, or the search's name when it has none. */
  label: string;
  count: number;
}
export type Event = UpdateEvent | ShareEvent | AlertEvent;

const MAX_LINES = 3;
export const MAX_TITLE = 120;
// Even at four bytes a character, a message stays well under a push's 4,096 bytes.
const MAX_BODY = 500;
const TODAY = { targetType: 'today', targetId: '' } as const;

function cut(text: string, length: number): string {
  const characters = [...text];
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text;
}

function alertLine({ count, kind, label }: AlertEvent): string {
  const plural = kind === 'project' ? 'projects' : 'companies';
  return count === 1 ? `1 new ${kind} matches ${label}` : `${count} new ${plural} match ${label}`;
}

function alone(event: Event): Notification {
  if (event.type === 'search_alert') {
    const data = { targetType: 'search', targetId: event.searchId } as const;
    return { title: 'Search alert', body: alertLine(event), data };
  }
  const { targetType, targetId, targetName } = event;
  if (event.type !== 'share') {
    return { title: targetName, body: event.summary, data: { targetType, targetId } };
  }
  const data = { targetType, targetId, shareId: event.shareId };
  return { title: `${event.sender} shared ${targetName}`, body: event.message, data };
}

function line(event: Event): string {
  const { title, body } = alone(event);
  if (event.type === 'search_alert') return body;
  return event.type === 'share' ? title : `${cut(title, 60)}: ${body}`;
}

function list(lines: string[]): string {
  const rest = lines.length - MAX_LINES;
  const shown = lines.slice(0, MAX_LINES).map((text) => cut(text, 150));
  return [...shown, ...(rest > 0 ? [`and ${rest} more`] : [])].join('\n');
}

function together(events: Event[]): Notification {
  const messages = events.map(alone);
  const [first] = messages;
  const isOneTarget = messages.every(
    ({ data }) =>
      data.targetType === first?.data.targetType && data.targetId === first.data.targetId,
  );
  if (first && isOneTarget) return { ...first, body: list(messages.map(({ body }) => body)) };
  return { title: `${events.length} updates`, body: list(events.map(line)), data: TODAY };
}

/** One message for a share, for a burst of news, or for all that quiet hours held back. */
export function compose(events: Event[], { isDigest }: { isDigest: boolean }): Notification {
  const [only] = events.length === 1 ? events : [];
  const { title, body, data } = isDigest
    ? { title: 'During your quiet hours', body: list(events.map(line)), data: TODAY }
    : only
      ? alone(only)
      : together(events);
  return { title: cut(title, MAX_TITLE), body: cut(body, MAX_BODY), data };
}
