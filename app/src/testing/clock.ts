const realNow = Date.now;

/** Sets the phone's clock ahead and leaves it running. `jest.restoreAllMocks()` sets it back. */
export function setClockAhead(milliseconds: number) {
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + milliseconds);
}
