export type Bytes = Uint8Array<ArrayBuffer>;
export type StoredFile = { name: string; sizeBytes: number };

/** One flat folder that the system does not purge. Names are ours, and never a user's. */
export type FileStore = {
  list(): Promise<StoredFile[]>;
  /** Null if there is no such file. */
  read(name: string): Promise<Bytes | null>;
  /** An address from which a picture can be shown, or null if there is no such file. */
  uriOf(name: string): Promise<string | null>;
  /** Writes all of the file or none of it. */
  write(name: string, bytes: Bytes): Promise<void>;
  remove(name: string): Promise<void>;
  /** Takes the copy that a phone makes of a file to share it. */
  removeShared?(): Promise<void>;
  /** Also takes the copies that picking and sharing leave behind. */
  clear(): Promise<void>;
};
