import type { Dependencies, GpsFix } from '@/device';
import { createHttpClient } from '@/services/api/apiClient';
import { toApiError } from '@/services/api/apiError';
import type { PositionFix, TravelPointUpload } from '@/services/api/generated';
import { createSerialQueue } from '@/services/serialQueue';
import { SESSION_TOKEN_KEY } from '@/services/session/sessionTokenStore';

import {
  listShiftIdsToSync,
  removeSentPoints,
  removeSentStatus,
  removeSession,
  suspendSessions,
  updateSession,
} from './trackingState';
import type { TrackingStore } from './trackingStore';

/** `refused` is a 4xx other than 401, which is never retried. */
type PostResult<Body> =
  | { status: 'accepted'; body: Body }
  | { status: 'refused' }
  | { status: 'notSent' };

function toTravelPoint({
  timestampMs,
  lat,
  lng,
  accuracyM,
}: GpsFix): PositionFix {
  return { at: new Date(timestampMs).toISOString(), lat, lng, accuracyM };
}

/** Sends the unsent points and statuses, and applies the deadlines that the server returns. */
export class TrackingSync {
  private readonly enqueueRun = createSerialQueue();

  constructor(
    private readonly dependencies: Pick<
      Dependencies,
      'apiUrl' | 'network' | 'secureStorage'
    >,
    private readonly store: TrackingStore,
  ) {}

  /** Whatever could not be sent stays in the store for the next run. */
  run(): Promise<void> {
    return this.enqueueRun(async () => {
      for (const shiftId of listShiftIdsToSync(await this.store.update())) {
        await this.sendStatus(shiftId);
        await this.sendPoints(shiftId);
      }
    });
  }

  private async sendStatus(shiftId: string): Promise<void> {
    const status = this.store.getSnapshot().unsentStatusByShiftId[shiftId];
    if (status === undefined) {
      return;
    }
    const result = await this.post(`/shifts/${shiftId}/tracking-status`, {
      status,
    });
    if (result.status !== 'notSent') {
      await this.store.update((state) =>
        removeSentStatus(state, shiftId, status),
      );
    }
  }

  /** Sends an empty batch too, since the response tells of a cancelled or changed shift. */
  private async sendPoints(shiftId: string): Promise<void> {
    const batch = this.store
      .getSnapshot()
      .unsentPoints.filter((point) => point.shiftId === shiftId);
    const result = await this.post<TravelPointUpload>('/travel-points', {
      shiftId,
      points: batch.map(({ fix }) => toTravelPoint(fix)),
    });
    if (result.status === 'notSent') {
      return;
    }
    await this.store.update((state) => {
      const nextState = removeSentPoints(state, batch);
      return result.status === 'refused'
        ? removeSession(nextState, shiftId)
        : updateSession(nextState, shiftId, {
            endsAtMs: Date.parse(result.body.trackingEndsAt),
          });
    });
  }

  private async post<Body>(
    url: string,
    body: object,
  ): Promise<PostResult<Body>> {
    try {
      // The read rejects while the keychain is locked, which is not a sign-out.
      const token =
        await this.dependencies.secureStorage.getItem(SESSION_TOKEN_KEY);
      if (token !== null) {
        const response = await createHttpClient(this.dependencies).post<Body>(
          url,
          body,
          {
            headers: { Authorization: `Bearer ${token}` },
          },
        );
        return { status: 'accepted', body: response.data };
      }
    } catch (cause) {
      const error = toApiError(cause);
      if (error.status !== 401) {
        return { status: error.kind === 'refused' ? 'refused' : 'notSent' };
      }
    }
    // There is no token, or the server has ended its session. The unsent points wait for the next sign-in.
    await this.store.update(suspendSessions);
    return { status: 'notSent' };
  }
}
