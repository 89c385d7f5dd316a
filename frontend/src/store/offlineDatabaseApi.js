import { isPackUsable } from '../services/offlineDatabase/offlineState.js';
import { callServices, serverApi } from './serverApi.js';

export const { useGetLatestPackQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getLatestPack: build.query({
      queryFn: callServices(({ offlineDatabase }) => offlineDatabase.fetchLatestVersion()),
      providesTags: ['MasterDatabase'],
    }),
  }),
});

const describeSource = (state) =>
  [
    isPackUsable(state) && state.installed.version,
    state.isUsedOnline,
    state.pending !== null,
  ].join();

/** Resumes a download, and refetches master data whenever another source starts to answer. */
export async function startOfflineDatabase(store, { offlineDatabase }) {
  await offlineDatabase.start();
  let source = describeSource(offlineDatabase.getState());
  offlineDatabase.subscribe((state) => {
    if (describeSource(state) === source) return;
    source = describeSource(state);
    store.dispatch(serverApi.util.invalidateTags(['MasterDatabase']));
  });
}
