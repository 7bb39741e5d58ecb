import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useToday } from './today';

const HOUR_MS = 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 9, 23, 30) }));
afterEach(() => jest.useRealTimers());

test('the date on screen turns at each midnight', () => {
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-03-09');

  act(() => jest.advanceTimersByTime(HOUR_MS));
  expect(result.current).toBe('2027-03-10');

  act(() => jest.advanceTimersByTime(24 * HOUR_MS));
  expect(result.current).toBe('2027-03-11');
});

test('the date is right on a return from sleep, in which no timer ran', () => {
  const { result } = renderHook(useToday);

  act(() => {
    focusManager.setFocused(false);
    jest.setSystemTime(new Date(2027, 2, 12, 7));
    focusManager.setFocused(true);
  });

  expect(result.current).toBe('2027-03-12');
});
