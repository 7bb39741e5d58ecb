const tapListeners = new Set<(response) => void>();

const fresh = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  channels: [] as string[],
  shown: [] as { title: string; body: string; data: object }[],
  /** Undefined where asking for one throws, as in Expo Go on Android. */
  expoToken: undefined as string | undefined,
  lastResponse: null,
});

/** Stands in for the phone's notification tray, and for expo-notifications in front of it. */
export const tray = fresh();
export const resetTray = () => Object.assign(tray, fresh());

/** With the app closed, the tap is stored for its launch. */
export function tapNotification(data: object, identifier = String(Math.random())) {
  const response = { notification: { request: { identifier, content: { data } } } };
  tray.lastResponse = response;
  tapListeners.forEach((listener) => listener(response));
}

const status = async () => ({
  granted: tray.permission === 'granted',
  canAskAgain: tray.permission !== 'denied',
});

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id) => void tray.channels.push(id),
  getPermissionsAsync: status,
  requestPermissionsAsync() {
    // Android 13 shows no question until there is a channel.
    if (process.env.EXPO_OS === 'ios' || tray.channels.length > 0) tray.permission = 'granted';
    return status();
  },
  async getExpoPushTokenAsync() {
    if (!tray.expoToken) throw new Error('Push notifications are not available here');
    return { type: 'expo', data: tray.expoToken };
  },
  scheduleNotificationAsync: async ({ content }) => void tray.shown.push(content),
  dismissAllNotificationsAsync: async () => void (tray.shown = []),
  getLastNotificationResponse: () => tray.lastResponse,
  clearLastNotificationResponse: () => void (tray.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
