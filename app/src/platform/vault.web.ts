import type { Vault } from './vault';

const KEY = 'has-cookie';
const ATTEMPT_KEY = 'refresh-attempt';

/** The token is in an HttpOnly cookie, which scripts cannot see. This notes only that there is one. */
export const vault: Vault = {
  refreshTokenIn: 'cookie',
  read: async () =>
    localStorage.getItem(KEY)
      ? { attemptId: localStorage.getItem(ATTEMPT_KEY) ?? undefined }
      : null,
  async write({ attemptId }) {
    localStorage.setItem(KEY, 'yes');
    if (attemptId) localStorage.setItem(ATTEMPT_KEY, attemptId);
    else localStorage.removeItem(ATTEMPT_KEY);
  },
  clear: async () => localStorage.removeItem(KEY),
};
