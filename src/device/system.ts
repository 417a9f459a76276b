import type { Unsubscribe } from './types';

export interface System {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens a `tel:`, `mailto:` or `https:` URL in another app. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Sets the scheme of what the system draws: dialogs, pickers, the keyboard and the share sheet. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
  /** Receives exceptions and promise rejections that nothing caught, outside rendering. */
  onUnhandledError(
    listener: (error: unknown, isFatal: boolean) => void,
  ): Unsubscribe;
}
