import {
  notificationRoutes,
  type PushService,
  type SentNotification,
} from '@leads/contract/notifications/routes';
import { useQuery } from '@tanstack/react-query';
import { deviceStore } from '../platform/device-store';
import { newId } from '../platform/ids';
import { notifier, type Permission } from '../platform/notifier';
import type { Api } from './client';
import { useApi } from './session';

const LOCAL_TOKEN_KEY = 'notifications/local-token';

/** It is read again on each return to the app, since it can be changed in the system's settings. */
export function usePermission(): { permission: Permission | undefined; ask(): void } {
  const { data, refetch } = useQuery({
    queryKey: ['device', 'permission'],
    queryFn: notifier.permission,
  });
  return { permission: data, ask: () => void notifier.ask().finally(() => void refetch()) };
}

/** The same at each launch, since a new token would lose the pushes that wait for the old one. */
async function localToken(): Promise<string> {
  const token = (await deviceStore.getItem(LOCAL_TOKEN_KEY)) ?? newId();
  await deviceStore.setItem(LOCAL_TOKEN_KEY, token);
  return token;
}

async function register(api: Api): Promise<PushService> {
  // Asking Expo for a token tells it of this device, so the server must want one first.
  const viaExpo =
    notifier.expoToken &&
    (await api.call(notificationRoutes.services, {})).services.includes('expo');
  const expoToken = viaExpo ? await notifier.expoToken?.() : undefined;
  const service = expoToken ? 'expo' : 'local';
  const body = { service, token: expoToken ?? (await localToken()) } as const;
  await api.call(notificationRoutes.register, { body });
  return service;
}

/**
 * Registers this device once the user has allowed notifications, and hands over local pushes.
 * Both are queries so that they run again on each return, and the second whenever the socket says.
 */
export function usePushes(show: (push: SentNotification) => Promise<void>): void {
  const api = useApi();
  const isAllowed = usePermission().permission === 'granted';
  const { data: service } = useQuery({
    queryKey: ['device', 'registration'],
    queryFn: () => register(api),
    enabled: isAllowed,
  });
  useQuery({
    queryKey: ['pushes'],
    // No signal: each push is handed out once, so a cancelled request would lose it.
    async queryFn() {
      const { items } = await api.call(notificationRoutes.collect, {});
      for (const push of items) await show(push);
      return items.length;
    },
    enabled: isAllowed && service === 'local',
  });
}
