/** Records each call. Set `connection`, or replace a function, to script the watch. */
export function createFakeWearable() {
  const wearable = {
    connection: 'connected',
    messages: [],
    /** The content of each data item by path: parsed JSON, or a file path. */
    dataItems: new Map(),
    sentFilePaths: [],

    getConnection: async () => wearable.connection,

    async sendMessage(_path, json) {
      if (wearable.connection === 'connected') wearable.messages.push(JSON.parse(json));
    },

    async putData(path, json) {
      wearable.dataItems.set(path, JSON.parse(json));
    },

    async putFile(path, filePath) {
      wearable.dataItems.set(path, filePath);
      wearable.sentFilePaths.push(filePath);
    },

    async deleteData(pathPrefix) {
      for (const path of wearable.dataItems.keys()) {
        if (path.startsWith(pathPrefix)) wearable.dataItems.delete(path);
      }
    },
  };
  return wearable;
}
