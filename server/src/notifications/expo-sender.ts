import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { PushOutcome, PushSender } from './push-sender';

function failure({ details }: ExpoPushErrorReceipt): PushOutcome {
  // Not the message, which quotes the token.
  const reason = details?.error ?? 'Unknown';
  if (reason === 'DeviceNotRegistered') return { status: 'not_registered' };
  return { status: reason === 'MessageRateExceeded' ? 'retry' : 'failed', reason };
}

export function createExpoSender({ accessToken }: { accessToken?: string }): PushSender {
  const expo = new Expo({ accessToken });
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
