import { fetchRange } from '../../../viewer/fetch-range';
import { network, SERVER_NAME } from '../../testing/network';

/** Reads a range whose bytes come one by one, each after the next of `pauses`. */
function readWith(pauses) {
  network.intercept = async ({ init: { signal } }) => {
    const read = () =>
      new Promise((resolve, reject) => {
        setTimeout(resolve, pauses.shift(), { value: Uint8Array.of(7) });
        signal.addEventListener('abort', () => reject(new Error('Stalled')));
      });
    return { status: 206, body: { getReader: () => ({ read }) } };
  };
  const outcome = fetchRange(`${SERVER_NAME}/file`, [0, pauses.length]).then(
    ({ length }) => length,
    ({ message }) => message,
  );
  return jest.advanceTimersByTimeAsync(600_000).then(() => outcome);
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a piece may take minutes while its bytes keep coming, and fails when they stand still', async () => {
  expect(await readWith(Array(20).fill(14_000))).toBe(20);
  expect(await readWith([10, 16_000])).toBe('Stalled');
});
