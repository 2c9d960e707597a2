/** The last known account of the signed-in user. It is persisted, so the app opens offline. */
import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api, type Account } from '@/services/api/generated';
import { signedIn, signedOut } from '@/store/session';

const { acceptDisclaimer, getAccount, updateAccount } = api.endpoints;

const initialState: { current: Account | null } = { current: null };

export const accountSlice = createSlice({
  extraReducers: (builder) =>
    builder
      .addMatcher(isAnyOf(signedIn, signedOut), () => initialState)
      .addMatcher(
        isAnyOf(acceptDisclaimer.matchFulfilled, getAccount.matchFulfilled, updateAccount.matchFulfilled),
        (_state, action) => ({ current: action.payload }),
      ),
  initialState,
  name: 'account',
  reducers: {},
  selectors: { selectAccount: (state) => state.current },
});

export const { selectAccount } = accountSlice.selectors;
