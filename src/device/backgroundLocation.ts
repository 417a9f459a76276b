import type { GpsFix } from './location';

export type BackgroundFixHandler = (fixes: GpsFix[]) => Promise<void>;

export interface TrackingNotice {
  title: string;
  body: string;
}

export interface BackgroundLocation {
  /** Call at the top level of the entry point: the handler also runs without a React tree. */
  defineTask(handler: BackgroundFixHandler): void;
  /** Starts the updates and shows `notice`. Rejects on Android unless the app is in the foreground. */
  start(notice: TrackingNotice): Promise<void>;
  /** Stops the updates and removes the notice. Does nothing when already stopped. */
  stop(): Promise<void>;
}
