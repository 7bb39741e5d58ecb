import type { TapTarget } from '@leads/contract/notifications/message';
import type { PushService } from '@leads/contract/notifications/routes';
import type { Generated } from 'kysely';
import type { CalendarDate, Instant } from '../database/columns';

export interface NotificationTables {
  /** An event that a user has yet to be told of: an update, a share, a reminder or a match. */
  outbox: {
    id: Generated<number>;
    userId: string;
    updateId: number | null;
    shareId: string | null;
    reminderId: number | null;
    searchId: string | null;
    matchId: string | null;
    /** It waits for this import to end. */
    importId: string | null;
    /** Set once quiet hours have held it, which makes it part of a digest. */
    heldUntil: Instant | null;
  };
  /** Kept after it is sent, so that it is sent once. */
  reminders: {
    id: Generated<number>;
    userId: string;
    projectId: string;
    closesOn: CalendarDate;
    summary: string;
  };
  notificationLog: {
    id: Generated<number>;
    userId: string;
    updateId: number | null;
    shareId: string | null;
    title: string;
    body: string;
    data: TapTarget;
    sentAt: Instant;
  };
  pushTokens: { token: string; sessionId: string; service: PushService };
  /** A notification on its way to one device. The row goes when it has arrived. */
  pushes: {
    id: Generated<number>;
    token: string;
    notificationId: number;
    state: 'pending' | 'uncollected' | 'unconfirmed' | 'failed';
    attempts: Generated<number>;
    /** When to send it, or to ask for its receipt. */
    dueAt: Instant;
    ticket: string | null;
    failure: string | null;
  };
}
