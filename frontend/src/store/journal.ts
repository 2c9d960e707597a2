import { createSlice } from '@reduxjs/toolkit';

export const journalSlice = createSlice({ initialState: {}, name: 'journal', reducers: {} });
