const TOKEN_KEY = 'sessionToken';

export const tokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token: string) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
