export interface SecureStore {
  /** Resolves to null when the key is absent. A rejection means that the store is unavailable. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}
