/** The Wear OS Data Layer. */
export interface Wearable {
  isConnected(): Promise<boolean>;
  /** Sends an urgent message, which is not retried, to every connected watch. */
  sendMessage(path: string, json: string): Promise<void>;
  /** Stores a data item of under 100 kB, which reaches the watch whenever it connects. */
  putData(path: string, json: string): Promise<void>;
  /** Stores the file at `filePath`, relative to the document directory, as a data item's asset. */
  putFile(path: string, filePath: string): Promise<void>;
  deleteData(pathPrefix: string): Promise<void>;
}
