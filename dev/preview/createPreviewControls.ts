import type { NavigationState, PartialState } from '@react-navigation/native';

import { navigationRef, openScreen } from '@/navigation/navigationRef';
import { DEMO_VENUE, getPositionNorthOf } from '@dev/fakes/demoVenue';

import { triggerCrash } from './crashFeature';
import type { PreviewDevice } from './createPreviewDevice';
import type { PreviewControls } from './previewControls';
import type { PreviewStore } from './previewStore';

function collectRouteNames(
  state?: NavigationState | PartialState<NavigationState>,
): string[] {
  if (!state) {
    return [];
  }
  const nestedNames = state.routes.flatMap((route) =>
    collectRouteNames(route.state),
  );
  return [...(state.routeNames ?? []), ...nestedNames];
}

export function createPreviewControls(
  store: PreviewStore,
  device: PreviewDevice,
): PreviewControls {
  return {
    getState: store.getState,
    setState: store.setState,
    setDistanceFromVenue(distanceM, accuracyM) {
      store.setState({
        fix: { ...getPositionNorthOf(DEMO_VENUE, distanceM), accuracyM },
      });
    },
    async deliverBackgroundFix() {
      const fix = device.location.readFix();
      if (fix) {
        await device.backgroundLocation.deliverFixes([fix]);
      }
    },
    getTrackingNotice: device.backgroundLocation.getNotice,
    getLocalNotifications: device.localNotifications.getNotifications,
    sendPush: device.pushGateway.deliverMessage,
    tapNotification: device.localNotifications.tapNotification,
    getOpenedUrls: () => device.system.openedUrls,
    crash: triggerCrash,
    raiseUnhandledError: () =>
      device.system.raiseUnhandledError(
        new Error('Unhandled error triggered from the preview'),
      ),
    navigate: openScreen as PreviewControls['navigate'],
    getCurrentRouteName: () => navigationRef.getCurrentRoute()?.name,
    getRouteNames: () =>
      navigationRef.isReady()
        ? collectRouteNames(navigationRef.getRootState())
        : [],
  };
}
