export type DeviceStorage = {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
};

/** Holds one short text, the session, where other apps and backups cannot read it. */
export type Secret = {
  /** Whether it may still be there after the app was deleted and installed again, as the iOS keychain is. */
  outlivesApp?: boolean;
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  remove(): Promise<void>;
};

/** The other running copies of the app that share its storage: a browser's tabs. */
export type Tabs = {
  /** Runs the task while no other tab runs one. */
  exclusively<T>(task: () => Promise<T>): Promise<T>;
  /** Tells the other tabs that the storage has changed. */
  announce(): void;
  onAnnouncement(listener: () => void): () => void;
};
