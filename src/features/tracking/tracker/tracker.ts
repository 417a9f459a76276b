import type { Dependencies, GpsFix } from '@/device';
import { i18n } from '@/locales/i18n';
import { Emitter } from '@/services/emitter';

import {
  addSession,
  findSession,
  INITIAL_TRACKING_STATE,
  recordFixes,
  restoreSessions,
  setAvailability,
  stopSession,
  suspendSessions,
  updateSession,
  type TrackedShift,
  type TrackingSession,
} from './trackingState';
import { TrackingStore } from './trackingStore';
import { TrackingSync } from './trackingSync';

const MIN_UPLOAD_INTERVAL_MS = 30_000;

/** Records the user's location during the tracking windows of their shifts. */
export class Tracker {
  readonly store: TrackingStore;
  /** Emits when the user should be asked for the background permission. */
  readonly permissionNeeded = new Emitter();
  private readonly sync: TrackingSync;
  private lastUploadAtMs = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.store = new TrackingStore(dependencies.backgroundLocation);
    this.sync = new TrackingSync(dependencies, this.store);
  }

  /** Requires the app to be in the foreground. */
  async start(
    shift: TrackedShift,
    { isClockInQueued = false } = {},
  ): Promise<void> {
    const isNewSession = !findSession(this.store.getSnapshot(), shift.id);
    await this.store.update((state) => ({
      ...addSession(state, shift),
      heldShiftIds: isClockInQueued
        ? [...state.heldShiftIds, shift.id]
        : state.heldShiftIds,
    }));
    if (isNewSession && !(await this.hasPermission())) {
      this.permissionNeeded.emit();
    }
    await this.resume();
  }

  /** Checks the permission and restarts the updates. Requires the app to be in the foreground. */
  async resume(): Promise<void> {
    const session = (await this.store.update()).sessions.at(-1);
    if (session) {
      const hasPermission = await this.hasPermission();
      // Set before the start, since the store stops the updates while tracking is unavailable.
      await this.store.update((state) => setAvailability(state, hasPermission));
      const isAvailable = hasPermission && (await this.startUpdates(session));
      await this.store.update((state) => setAvailability(state, isAvailable));
    }
    await this.syncWithServer();
  }

  async recordClockOut(shiftId: string, at: string): Promise<void> {
    await this.store.update((state) =>
      updateSession(state, shiftId, { clockOutAtMs: Date.parse(at) }),
    );
  }

  async stop(shiftId: string): Promise<void> {
    await this.store.update((state) => stopSession(state, shiftId));
    await this.syncWithServer();
  }

  /** Suspends tracking and deletes the unsent points. */
  async clear(): Promise<void> {
    await this.store.update((state) => ({
      ...INITIAL_TRACKING_STATE,
      userId: state.userId,
      suspendedSessions: suspendSessions(state).suspendedSessions,
    }));
  }

  /** Suspends tracking and keeps the unsent points for the same user's next sign-in. */
  async stopAll(): Promise<void> {
    await this.store.update(suspendSessions);
  }

  /** Restores the user's suspended sessions, or deletes the state that another user left on this phone. */
  async setUser(userId: string): Promise<void> {
    await this.store.update((state) =>
      state.userId === null || state.userId === userId
        ? restoreSessions({ ...state, userId })
        : { ...INITIAL_TRACKING_STATE, userId },
    );
  }

  /** Suspends the uploads of `heldShiftIds`, and resumes those of every other shift. */
  async setHeldShifts(heldShiftIds: string[]): Promise<void> {
    let hasReleasedShift = false;
    await this.store.update((state) => {
      hasReleasedShift = state.heldShiftIds.some(
        (shiftId) => !heldShiftIds.includes(shiftId),
      );
      return { ...state, heldShiftIds };
    });
    if (hasReleasedShift) {
      await this.syncWithServer();
    }
  }

  syncWithServer(): Promise<void> {
    return this.sync.run();
  }

  /** The background task. */
  async handleFixes(fixes: GpsFix[]): Promise<void> {
    const { sessions, unsentPoints } = await this.store.update((state) =>
      recordFixes(state, fixes),
    );
    const isUploadDue =
      Math.abs(Date.now() - this.lastUploadAtMs) >= MIN_UPLOAD_INTERVAL_MS;
    // Without a session, this is the task's last run.
    if (unsentPoints.length > 0 && (isUploadDue || sessions.length === 0)) {
      this.lastUploadAtMs = Date.now();
      await this.syncWithServer();
    }
  }

  private async hasPermission(): Promise<boolean> {
    const { location } = this.dependencies;
    const statuses = await Promise.all([
      location.getPermission(),
      location.getBackgroundPermission(),
    ]);
    return statuses.every((status) => status === 'granted');
  }

  /** Resolves to false when the system refuses, as it does with location services off. */
  private startUpdates({ eventName }: TrackingSession): Promise<boolean> {
    const notice = {
      title: i18n.t('tracking:sharing.active'),
      body: i18n.t('tracking:sharing.noticeBody', { eventName }),
    };
    return this.dependencies.backgroundLocation.start(notice).then(
      () => true,
      () => false,
    );
  }
}
