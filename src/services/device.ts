export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** Each function returns the function that undoes it. */
export interface DisplayService {
  maximizeBrightness(): () => void;
  preventSleep(): () => void;
  /** Makes the system's back button and back gesture do nothing. */
  blockBackNavigation(): () => void;
}

export interface LinkService {
  /** Reports the URL that launched the app, and each later one. Returns the function that unsubscribes. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
