import type { PushService } from '@leads/contract/notifications/routes';
import type { Context } from '../context';
import type { PushSender } from './push-sender';

export type PushSenders = Partial<Record<PushService, PushSender>>;

/** Leaves each message for the app, which collects it and shows it as a local notification. */
const localSender: PushSender = {
  send: async (messages) => messages.map(() => ({ status: 'uncollected' })),
};

export async function pushSenders({ settings }: Context): Promise<PushSenders> {
  if (!settings.expoPush) return { local: localSender };
  const { createExpoSender } = await import('./expo-sender');
  return { local: localSender, expo: createExpoSender(settings.expoPush) };
}
