/** The replies that stay readable offline and after a restart. See `useCachedQuery`. */
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '@/store/session';

// Android cannot read back an AsyncStorage value above 2 MB, and persisting escapes the JSON once more.
const MAX_TOTAL_LENGTH = 1_200_000;

type CachedResponse = { data: unknown; key: string; length: number };

/** Most recently stored first. */
const initialState: { responses: CachedResponse[] } = { responses: [] };

export const responseCacheSlice = createSlice({
  extraReducers: (builder) => builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
  initialState,
  name: 'responseCache',
  reducers: {
    responseStored(state, { payload: { data, key } }: PayloadAction<{ data: unknown; key: string }>) {
      const stored = { data, key, length: JSON.stringify(data).length };
      let totalLength = 0;
      // A response that does not fit is skipped, so small old ones outlive large ones.
      state.responses = [stored, ...state.responses.filter((response) => response.key !== key)].filter(
        ({ length }) => {
          const isWithinLimit = totalLength + length <= MAX_TOTAL_LENGTH;
          if (isWithinLimit) totalLength += length;
          return isWithinLimit;
        },
      );
    },
  },
  selectors: {
    selectCachedResponse: (state, key: string) =>
      state.responses.find((response) => response.key === key)?.data,
  },
});

export const { responseStored } = responseCacheSlice.actions;
export const { selectCachedResponse } = responseCacheSlice.selectors;
