import type { AccountSlot } from './account-slot';

const KEY = 'account';

/** Local storage, because a reload cannot overtake its writes and other tabs hear of them. */
export const accountSlot: AccountSlot = {
  read: async () => localStorage.getItem(KEY),
  write: async (record) => localStorage.setItem(KEY, record),
  clear: async () => localStorage.removeItem(KEY),
  watch(onChange) {
    const listening = new AbortController();
    window.addEventListener('storage', onChange, listening);
    // A page that Back brings out of the browser's memory has missed its storage events.
    window.addEventListener('pageshow', (event) => event.persisted && onChange(), listening);
    return () => listening.abort();
  },
};
