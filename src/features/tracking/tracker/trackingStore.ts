import AsyncStorage from '@react-native-async-storage/async-storage';

import type { BackgroundLocation } from '@/device';
import { Emitter } from '@/services/emitter';
import { createSerialQueue } from '@/services/serialQueue';

import {
  INITIAL_TRACKING_STATE,
  removeExpiredSessions,
  type TrackingState,
} from './trackingState';

const STORAGE_KEY = 'tracking:v1';

/** The tracker's persisted state. It is outside Redux, because the task runs without the store. */
export class TrackingStore {
  readonly changed = new Emitter();
  private readonly enqueueUpdate = createSerialQueue();
  private state: TrackingState | null = null;

  constructor(private readonly backgroundLocation: BackgroundLocation) {}

  /** The initial state until the first update has read the stored one. */
  readonly getSnapshot = (): TrackingState =>
    this.state ?? INITIAL_TRACKING_STATE;

  /** Every update also enforces the deadlines, and stops the location updates when nothing needs them. */
  update(
    change: (state: TrackingState) => TrackingState = (state) => state,
  ): Promise<TrackingState> {
    return this.enqueueUpdate(async () => {
      const previousState = this.state ?? (await this.readStoredState());
      const state = removeExpiredSessions(change(previousState), Date.now());
      const json = JSON.stringify(state);

      if (state.sessions.length === 0 || !state.isAvailable) {
        await this.backgroundLocation.stop();
      }
      if (this.state === null || json !== JSON.stringify(previousState)) {
        this.state = state;
        this.changed.emit();
        await AsyncStorage.setItem(STORAGE_KEY, json);
      }
      return this.state;
    });
  }

  private async readStoredState(): Promise<TrackingState> {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    // A state stored by an earlier app version lacks the newer fields.
    return { ...INITIAL_TRACKING_STATE, ...JSON.parse(json ?? '{}') };
  }
}
