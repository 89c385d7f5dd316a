// The chess clock is stored, so that a game survives leaving the screen or a killed app.
import { createSlice } from '@reduxjs/toolkit';
import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import { createClock } from '@rookscout/core/clock/chessClock.js';
import { DEFAULT_CONTROL, formatTimeControl } from '@rookscout/core/clock/timeControls.js';
import { persistSlice, readPersistedSlice } from './persistSlice.js';

function omitControl(controls, omittedControl) {
  return controls.filter(
    (control) => formatTimeControl(control) !== formatTimeControl(omittedControl),
  );
}

export const chessClockSlice = createSlice({
  name: 'chessClock',
  initialState: {
    clock: createClock(DEFAULT_CONTROL),
    nearColor: 'white',
    customControls: [],
    isMuted: false,
  },
  reducers: {
    restoreState: (state, action) => ({ ...state, ...action.payload }),
    setClock(state, action) {
      state.clock = action.payload;
    },
    swapSides(state) {
      state.nearColor = getOppositeColor(state.nearColor);
    },
    toggleMute(state) {
      state.isMuted = !state.isMuted;
    },
    saveCustomControl(state, { payload: control }) {
      state.customControls = [control, ...omitControl(state.customControls, control)];
    },
    removeCustomControl(state, { payload: control }) {
      state.customControls = omitControl(state.customControls, control);
    },
  },
});

export const { setClock, swapSides, toggleMute, saveCustomControl, removeCustomControl } =
  chessClockSlice.actions;
export const selectChessClock = chessClockSlice.selectSlice;

export async function startChessClock(store, { storage }) {
  store.dispatch(
    chessClockSlice.actions.restoreState(await readPersistedSlice(storage, chessClockSlice)),
  );
  persistSlice(store, storage, chessClockSlice);
}
