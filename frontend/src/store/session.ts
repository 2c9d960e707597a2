import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionState = {
  /** Changes with each sign-in and sign-out, but not with `tokenReplaced`. */
  id: number;
  /** Whether the token has been read from secure storage. */
  isRestored: boolean;
  token: string | null;
};

const initialState: SessionState = { id: 0, isRestored: false, token: null };

export const sessionSlice = createSlice({
  initialState,
  name: 'session',
  reducers: {
    sessionRestored(state, action: PayloadAction<string | null>) {
      state.isRestored = true;
      state.token = action.payload;
    },
    signedIn(state, action: PayloadAction<string>) {
      state.id += 1;
      state.token = action.payload;
    },
    signedOut(state) {
      state.id += 1;
      state.token = null;
    },
    /** The same user continues with a new token. */
    tokenReplaced(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectToken: (state) => state.token,
  },
});

export const { sessionRestored, signedIn, signedOut, tokenReplaced } = sessionSlice.actions;
export const { selectIsSessionRestored, selectToken } = sessionSlice.selectors;
