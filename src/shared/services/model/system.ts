import type { AxiosAdapter } from 'axios';

/** The subset of AsyncStorage that the app uses. `multiSet` and `multiRemove` are not atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Keychain or Keystore. A key holds only letters, digits, `.`, `-` and `_`. */
export type SecureStore = Pick<KeyValueStore, 'getItem' | 'setItem' | 'removeItem'>;

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface AppStateMonitor {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): () => void;
}

export interface CrashReporter {
  captureException(error: unknown): void;
}

export interface ServerConnection {
  baseUrl: string;
  /** Replaces the HTTP transport of axios. */
  adapter?: AxiosAdapter;
  openSocket(url: string): WebSocket;
}

export interface Haptics {
  playFeedback(kind: 'success' | 'error' | 'selection'): void;
}
