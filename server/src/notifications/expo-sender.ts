import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import { Agent } from 'undici';
import type { PushOutcome, PushSender } from './push-sender';

// Left alone, a request that gets no answer waits five minutes, and other notifications with it.
const httpAgent = new Agent({ headersTimeout: 20_000, bodyTimeout: 20_000 });

function failure({ details }: ExpoPushErrorReceipt): PushOutcome {
  // Not the message, which quotes the token.
  const reason = details?.error ?? 'Unknown';
  if (reason === 'DeviceNotRegistered') return { status: 'not_registered' };
  return { status: reason === 'MessageRateExceeded' ? 'retry' : 'failed', reason };
}

export function createExpoSender({ accessToken }: { accessToken?: string }): PushSender {
  const expo = new Expo({ accessToken, httpAgent });
  return {
    async send(messages) {
      const tickets = await expo.sendPushNotificationsAsync(
        messages.map((message) => ({ ...message, sound: 'default', channelId: 'default' })),
      );
      return tickets.map((ticket) =>
        ticket.status === 'ok' ? { status: 'unconfirmed', ticket: ticket.id } : failure(ticket),
      );
    },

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
