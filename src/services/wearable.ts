/** `none`: no paired watch has the watch app. */
export type WatchConnection = 'none' | 'outOfReach' | 'connected';

/** The Wear OS Data Layer. Every call settles within a few seconds. */
export interface Wearable {
  getConnection(): Promise<WatchConnection>;
  /** Sends a message, which is not retried, to every connected watch. */
  sendMessage(path: string, json: string): Promise<void>;
  /** Stores a data item of under 100 kB, which reaches the watch whenever it connects. */
  putData(path: string, json: string): Promise<void>;
  /** Stores the file at `filePath`, relative to the document directory, as a data item's asset. */
  putFile(path: string, filePath: string): Promise<void>;
  deleteData(pathPrefix: string): Promise<void>;
}
