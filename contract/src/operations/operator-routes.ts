import { z } from 'zod';
import { id } from '../api/fields';
import { route } from '../api/route';

/** Of each kind of failure, the status lists this many and counts the rest. */
export const MAX_FAILURES_LISTED = 50;
export const MAX_RETRIES_PER_REQUEST = 1000;

export const failureKind = z.enum(['documents', 'pushes', 'jobs']);
export type FailureKind = z.infer<typeof failureKind>;

const queue = z.object({
  name: z.string(),
  /** Due, and not begun. */
  waiting: z.number(),
  running: z.number(),
  /** To be run later, or again after a pause. */
  delayed: z.number(),
  failed: z.number(),
  longestWaitSeconds: z.number(),
});
export type QueueStatus = z.infer<typeof queue>;

const failures = z.object({
  total: z.number(),
  items: z.array(z.object({ id: z.string(), subject: z.string(), reason: z.string() })),
});
export type Failures = z.infer<typeof failures>;

const status = z.object({
  queues: z.array(queue),
  pendingPushes: z.number(),
  failed: z.record(failureKind, failures),
});
export type Status = z.infer<typeof status>;

export const operationsOperatorRoutes = {
  status: route({
    method: 'GET',
    path: '/operator/status',
    summary: 'The queues, and the documents, pushes and jobs that have failed',
    access: 'operator',
    reply: status,
  }),
  retry: route({
    method: 'POST',
    path: '/operator/retries',
    summary: 'Queue some failures again. Repeat after the last id until none is left.',
    access: 'operator',
    body: z.object({
      kind: failureKind,
      /** Every failure of the kind when left out. */
      ids: z.array(id).min(1).max(MAX_RETRIES_PER_REQUEST).optional(),
      after: z.union([id, z.literal('')]).default(''),
    }),
    reply: z.object({ ids: z.array(z.string()) }),
  }),
};
