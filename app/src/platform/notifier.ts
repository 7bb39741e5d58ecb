import type { SentNotification } from '@leads/contract/notifications/routes';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { deviceStore } from './device-store';

export type Permission = 'granted' | 'unasked' | 'denied' | 'unsupported';

/** The system's notifications. */
export interface Notifier {
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  /** Where a refusal can be taken back. A web page cannot lead there. */
  openSettings?(): void;
  /** Only in an app that was built with an Expo project id. */
  expoToken?(): Promise<string | undefined>;
  show(notification: SentNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap's data once, beginning with the tap that launched the app. */
  watchTaps(onTap: (data: unknown) => void): () => void;
}

/** The server names this channel in its messages to Expo. */
const CHANNEL_ID = 'default';
const EXPO_TOKEN_KEY = 'notifications/expo-token';
const LAST_TAP_KEY = 'notifications/last-tap';

const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 will not ask for permission until a channel exists. */
async function createChannel(): Promise<void> {
  if (process.env.EXPO_OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Projects, companies and shares',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function expoToken(): Promise<string | undefined> {
  try {
    const { data } = await Notifications.getExpoPushTokenAsync({ projectId });
    await deviceStore.setItem(EXPO_TOKEN_KEY, data);
    return data;
  } catch {
    // Expo Go on Android never gives one, and any phone may fail to reach Expo just now.
    return (await deviceStore.getItem(EXPO_TOKEN_KEY)) ?? undefined;
  }
}

function watchTaps(onTap: (data: unknown) => void): () => void {
  // In turn, since one tap can arrive both ways at once.
  let handled = Promise.resolve();

  async function handle({ notification }: Notifications.NotificationResponse): Promise<void> {
    const { identifier, content } = notification.request;
    Notifications.clearLastNotificationResponse();
    // Android hands over the launching tap again when it restarts the app from its recents.
    if ((await deviceStore.getItem(LAST_TAP_KEY)) === identifier) return;
    onTap(content.data);
    await deviceStore.setItem(LAST_TAP_KEY, identifier);
  }

  function receive(response: Notifications.NotificationResponse | null): void {
    if (response) handled = handled.then(() => handle(response)).catch(() => undefined);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(receive);
  receive(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const notifier: Notifier = {
  async permission() {
    // Older Androids allow notifications without being asked.
    await createChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
  },
  async ask() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => void Linking.openSettings(),
  expoToken: projectId ? expoToken : undefined,
  async show({ title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  watchTaps,
};
