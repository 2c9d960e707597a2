import { createSlice } from '@reduxjs/toolkit';

export const liveQuotesSlice = createSlice({ initialState: {}, name: 'liveQuotes', reducers: {} });
