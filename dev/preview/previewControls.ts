import type {
  LocalNotification,
  NotificationContent,
  NotificationData,
  TrackingNotice,
} from '@/device';
import type { FaceName } from '@dev/faces/faceNames';
import type { FakeFix } from '@dev/fakes/fakeLocation';

export type Connectivity = 'online' | 'offline' | 'serverUnreachable';

/** `undetermined` is granted at the first request. */
export type PreviewPermission = 'undetermined' | 'granted' | 'denied';

export interface PreviewState {
  /** Null: nobody is in front of the camera. */
  face: FaceName | null;
  /** False: a still photo is in front of the camera. */
  turnsHead: boolean;
  /** Null: the receiver has no signal. */
  fix: FakeFix | null;
  cameraPermission: 'granted' | 'denied';
  locationPermission: PreviewPermission;
  backgroundLocationPermission: PreviewPermission;
  notificationPermission: PreviewPermission;
  connectivity: Connectivity;
  /** False: an Android build without a map key. Applies at the next page load. */
  isMapAvailable: boolean;
  /** The system's text size; 2 is 200%. Applies at the next page load. */
  fontScale: number;
}

export interface PreviewControls {
  getState(): PreviewState;
  /** The state outlasts a reload of the page. */
  setState(changes: Partial<PreviewState>): void;
  /** Sets the fix due north of the demo data's Dockside Hall. */
  setDistanceFromVenue(distanceM: number, accuracyM: number): void;
  /** Runs the tracking task with the current fix, if tracking is on. */
  deliverBackgroundFix(): Promise<void>;
  getTrackingNotice(): TrackingNotice | null;
  getLocalNotifications(): LocalNotification[];
  /** Delivers a push to the open app. */
  sendPush(message: NotificationContent): void;
  tapNotification(data: NotificationData): void;
  /** The URLs that the app passed to the system; `app-settings:` is the settings page. */
  getOpenedUrls(): string[];
  /** Throws during rendering. Requires a signed-in user. */
  crash(): void;
  /** Reports an error that was thrown outside rendering. */
  raiseUnhandledError(): void;
  navigate(route: string, params?: object): void;
  getCurrentRouteName(): string | undefined;
  /** The stack screens and tabs that the current user can open. */
  getRouteNames(): string[];
}

declare global {
  interface Window {
    crewpinPreview: PreviewControls;
    /** Set before the tab's first page load. */
    crewpinPreviewState?: Partial<PreviewState>;
    /** Set before the page loads. */
    crewpinApiUrl?: string;
  }
}
