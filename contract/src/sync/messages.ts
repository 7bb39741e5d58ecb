import { z } from 'zod';
import { text } from '../api/fields';
import { API_PREFIX } from '../api/route';

export const SYNC_PATH = `${API_PREFIX}/sync`;

/** What to refetch. `pushes` says that local pushes wait to be collected. */
export const topic = z.enum([
  'account',
  'brands',
  'catalogue',
  'feed',
  'follows',
  'members',
  'notes',
  'pushes',
  'searches',
  'settings',
  'shares',
]);
export type Topic = z.infer<typeof topic>;

/** The client's one message, sent first, since a browser cannot put a header on a socket. */
export const greeting = z.object({ accessToken: text(2000) });

export const syncMessage = z.discriminatedUnion('type', [
  /** Changes before this one were not carried, so everything is to be refetched. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('changed'), topic }),
  /** Sent in quiet times, so that a client can tell a dead connection from an idle one. */
  z.object({ type: z.literal('heartbeat') }),
]);
export type SyncMessage = z.infer<typeof syncMessage>;

export const HEARTBEAT_SECONDS = 25;

export const closeCodes = { unauthenticated: 4401, subscription_lapsed: 4403 } as const;
