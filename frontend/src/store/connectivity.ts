import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  initialState: { isOffline: false },
  name: 'connectivity',
  reducers: {
    connectivityChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = action.payload.isOffline;
    },
  },
  selectors: { selectIsOffline: (state) => state.isOffline },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
