import { createSlice } from '@reduxjs/toolkit';

/** The filter shared by the Database tab and the board's sheet, as GET /explorer's parameters. */
export const explorerFilterSlice = createSlice({
  name: 'explorerFilter',
  initialState: {},
  reducers: {
    updateExplorerFilter: (state, action) => ({ ...state, ...action.payload }),
    clearExplorerFilter: () => ({}),
  },
  selectors: {
    selectHasExplorerFilter: (state) => Object.values(state).some((value) => value !== undefined),
  },
});

export const { updateExplorerFilter, clearExplorerFilter } = explorerFilterSlice.actions;
export const { selectHasExplorerFilter } = explorerFilterSlice.selectors;
export const selectExplorerFilter = explorerFilterSlice.selectSlice;
