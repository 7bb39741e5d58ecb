import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import { Agent } from 'undici';
import { outcomeOfError, type PushMessage, type PushOutcome, type PushSender } from './push-sender';

// Left alone, a request that gets no answer waits five minutes, and other notifications with it.
const httpAgent = new Agent({ headersTimeout: 20_000, bodyTimeout: 20_000 });

/** Expo refuses a whole request if one of its tokens is from another project's build. */
const MIXED_PROJECTS = 'PUSH_TOO_MANY_EXPERIENCE_IDS';

interface RequestError {
  statusCode?: number;
  code?: string;
  /** With `MIXED_PROJECTS`, the tokens of each project. */
  details?: Record<string, string[]>;
}

function failure({ details }: ExpoPushErrorReceipt): PushOutcome {
  // Not the message, which quotes the token.
  const reason = details?.error ?? 'Unknown';
  if (reason === 'DeviceNotRegistered') return { status: 'not_registered' };
  return { status: reason === 'MessageRateExceeded' ? 'retry' : 'failed', reason };
}

export function createExpoSender({ accessToken }: { accessToken?: string }): PushSender {
  const expo = new Expo({ accessToken, httpAgent });

  async function sendTogether(messages: PushMessage[]): Promise<PushOutcome[]> {
    const tickets = await expo.sendPushNotificationsAsync(
      messages.map((message) => ({ ...message, sound: 'default', channelId: 'default' })),
    );
    return tickets.map((ticket) =>
      ticket.status === 'ok' ? { status: 'unconfirmed', ticket: ticket.id } : failure(ticket),
    );
  }

  async function sendApart(messages: PushMessage[], groups: string[][]): Promise<PushOutcome[]> {
    const outcomes = new Map<PushMessage, PushOutcome | undefined>();
    for (const tokens of groups) {
      const group = messages.filter(({ to }) => tokens.includes(to));
      const sent = await sendTogether(group).catch((error: RequestError) =>
        group.map(() => outcomeOfError(error)),
      );
      group.forEach((message, index) => outcomes.set(message, sent[index]));
    }
    return messages.map(
      (each) => outcomes.get(each) ?? { status: 'retry', reason: MIXED_PROJECTS },
    );
  }

  return {
    send: (messages) =>
      sendTogether(messages).catch((error: RequestError) => {
        if (error.code !== MIXED_PROJECTS || !error.details) throw error;
        return sendApart(messages, Object.values(error.details));
      }),

    async receipts(tickets) {
      const receipts = Object.entries(await expo.getPushNotificationReceiptsAsync(tickets));
      return Object.fromEntries(
        receipts.map(([ticket, receipt]) => [
          ticket,
          receipt.status === 'ok' ? { status: 'delivered' } : failure(receipt),
        ]),
      );
    },
  };
}
