import type { Notification } from '@leads/contract/notifications/message';

export interface PushMessage extends Notification {
  to: string;
}

export type PushOutcome =
  /** It waits on our server for the app to collect it. */
  | { status: 'uncollected' }
  /** The service took it, and will have a receipt under this ticket. */
  | { status: 'unconfirmed'; ticket: string }
  | { status: 'delivered' }
  | { status: 'not_registered' }
  | { status: 'retry' | 'failed'; reason: string };

export interface PushSender {
  /** One outcome for each message, in order. Throws if none was sent. */
  send(messages: PushMessage[]): Promise<PushOutcome[]>;
  /** By ticket. One that is missing has no receipt yet. */
  receipts?(tickets: string[]): Promise<Record<string, PushOutcome>>;
}

/** A refusal other than "slow down" will not change by asking again. */
export function outcomeOfError({ statusCode }: { statusCode?: number }): PushOutcome {
  const isFinal =
    statusCode !== undefined && statusCode >= 400 && statusCode < 500 && statusCode !== 429;
  return {
    status: isFinal ? 'failed' : 'retry',
    reason: statusCode ? `HTTP ${statusCode}` : 'No answer',
  };
}
