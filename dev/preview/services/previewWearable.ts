import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { WatchStatus } from '../../../src/domain/watch/watchMessages';
import type { WatchConnection, Wearable } from '../../../src/services/wearable';

const MAX_STATUS_COUNT = 20;

interface WatchState {
  connection: WatchConnection;
  /** The messages that reached the watch, oldest first. */
  statuses: WatchStatus[];
  dataItemPaths: string[];
}

/** The state of the simulated watch. It survives a reload. */
export const watchStore = createStore<WatchState>()(
  persist((): WatchState => ({ connection: 'connected', statuses: [], dataItemPaths: [] }), {
    name: 'preview.watch',
  }),
);

async function addDataItem(path: string): Promise<void> {
  watchStore.setState(({ dataItemPaths }) => ({
    dataItemPaths: [...new Set([...dataItemPaths, path])],
  }));
}

export const previewWearable: Wearable = {
  getConnection: async () => watchStore.getState().connection,

  async sendMessage(_path, json) {
    const { connection, statuses } = watchStore.getState();
    if (connection !== 'connected') return;
    watchStore.setState({ statuses: [...statuses, JSON.parse(json)].slice(-MAX_STATUS_COUNT) });
  },

  putData: addDataItem,
  putFile: addDataItem,

  async deleteData(pathPrefix) {
    watchStore.setState(({ dataItemPaths }) => ({
      dataItemPaths: dataItemPaths.filter((path) => !path.startsWith(pathPrefix)),
    }));
  },
};
