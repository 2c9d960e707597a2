import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

export type TokenStorage = {
  readToken: () => Promise<string | null>;
  /** Null deletes the token. */
  writeToken: (token: string | null) => Promise<void>;
};

export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) =>
    token === null ? SecureStore.deleteItemAsync(TOKEN_KEY) : SecureStore.setItemAsync(TOKEN_KEY, token),
};
