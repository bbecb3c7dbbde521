// A browser has no keychain.
const KEY = 'smalt-dev:token';

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY)
};
