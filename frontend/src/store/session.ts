import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionState = {
  /** Whether the token has been read from secure storage. */
  isRestored: boolean;
  token: string | null;
};

const initialState: SessionState = { isRestored: false, token: null };

export const sessionSlice = createSlice({
  initialState,
  name: 'session',
  reducers: {
    sessionRestored: (_state, action: PayloadAction<string | null>) => ({
      isRestored: true,
      token: action.payload,
    }),
    signedIn(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
    signedOut(state) {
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
