import { shareAsync } from 'expo-sharing';
import { saveFile } from './save-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("a file's address holds no character that Android refuses in one", async () => {
  const name = 'Gym [Rebid] ^2.ics';
  await saveFile({ name, mediaType: 'text/calendar', bytes: new Uint8Array(1) });

  const [[uri]] = shareAsync.mock.calls;
  expect(uri).toMatch(/^file:[\w/%.-]+Gym[\w%]+Rebid[\w%]+\.ics$/);
});
