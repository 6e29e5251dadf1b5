import {deleteItemAsync, getItemAsync, setItemAsync} from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

export const tokenStore = {
  read: () => getItemAsync(TOKEN_KEY),
  write: (token: string) => setItemAsync(TOKEN_KEY, token),
  clear: () => deleteItemAsync(TOKEN_KEY),
};
