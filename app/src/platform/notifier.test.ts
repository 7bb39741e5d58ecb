import { tray } from '../testing/notifications';
import { notifier } from './notifier';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { eas: { projectId: 'a-project' } } } },
}));

test('a phone that can get no Expo token says so instead of throwing', async () => {
  expect(await notifier.expoToken()).toBeUndefined();
});

test('a phone that cannot reach Expo keeps the token that it had', async () => {
  tray.expoToken = 'ExponentPushToken[first]';
  await notifier.expoToken();
  tray.expoToken = undefined;
  expect(await notifier.expoToken()).toBe('ExponentPushToken[first]');
});
