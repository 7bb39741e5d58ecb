import type { SubscriptionStatus, Units } from '@leads/contract/accounts/account';
import type { NotificationType } from '@leads/contract/notifications/message';
import type { Generated } from 'kysely';
import type { Instant } from '../database/columns';
import type { LinkPurpose } from './link-kinds';

export interface AccountTables {
  teams: {
    id: string;
    name: string;
    subscriptionStatus: SubscriptionStatus;
    seats: number | null;
    createdAt: Instant;
  };
  users: {
    id: string;
    teamId: string;
    email: string;
    displayName: string;
    passwordHash: string | null;
    isAdmin: boolean;
    /** False while they are only invited. */
    hasJoined: Generated<boolean>;
    isDeactivated: Generated<boolean>;
    units: Generated<Units>;
    quietStart: string | null;
    quietEnd: string | null;
    timeZone: Generated<string>;
    mutedTypes: Generated<NotificationType[]>;
    createdAt: Instant;
  };
  sessions: { id: string; userId: string; createdAt: Instant };
  refreshTokens: { hash: string; sessionId: string; expiresAt: Instant; usedAt: Instant | null };
  passwordLinks: {
    id: string;
    tokenHash: string;
    userId: string;
    purpose: LinkPurpose;
    shownTo: string | null;
    isMailed: Generated<boolean>;
    expiresAt: Instant;
  };
  adminResets: { userId: string; adminId: string; at: Instant };
  attempts: { key: string; count: number; expiresAt: Instant };
}
