import { createSlice } from '@reduxjs/toolkit';

/** Which of the explorer's game lists is shown. In the store, since a rotation remounts the panel. */
export const explorerGameListSlice = createSlice({
  name: 'explorerGameList',
  initialState: 'topGames',
  reducers: { setExplorerGameList: (state, action) => action.payload },
});

export const { setExplorerGameList } = explorerGameListSlice.actions;
export const selectExplorerGameList = explorerGameListSlice.selectSlice;
