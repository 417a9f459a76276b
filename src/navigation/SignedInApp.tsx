import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';

import { ProfileLoadingScreen } from '@/features/auth/ProfileLoadingScreen';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useServices } from '@/hooks/useServices';
import { CurrentUserContext, useCurrentUser } from '@/hooks/useSession';
import { useTabLayout } from '@/hooks/useTabLayout';
import { useGetMeQuery } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';

import { NavigationRoot, renderScreenLayout } from './NavigationRoot';
import { scopeActionsToSource } from './stackRouter';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

/** Shows the last known profile at once; the query keeps it current. */
export function SignedInApp() {
  const profileQuery = useGetMeQuery();
  const user = useAppSelector((state) => state.session.user);

  if (user === null) {
    return <ProfileLoadingScreen query={profileQuery} />;
  }
  return (
    <CurrentUserContext key={user.id} value={user}>
      <NavigationRoot>
        <RootStack />
        <BackgroundWork />
      </NavigationRoot>
    </CurrentUserContext>
  );
}

/** Registers only the permitted screens, so a revoked permission closes its screen. */
function RootStack() {
  const screens = useFeatureEntries('screens');
  const { overflowTabs } = useTabLayout();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      UNSTABLE_router={scopeActionsToSource}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {overflowTabs.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
      {screens.map(({ name, component, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          // ScreenEntry has already matched each component to its route's params.
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}

function BackgroundWork() {
  const { offlineQueue } = useServices();
  const userId = useCurrentUser().id;
  const entries = useFeatureEntries('backgroundComponents');
  const [isQueueLoaded, setIsQueueLoaded] = useState(false);

  useLiveUpdates();
  useEffect(() => {
    void offlineQueue.start(userId).finally(() => setIsQueueLoaded(true));
    return () => offlineQueue.stop();
  }, [offlineQueue, userId]);

  // They mount after the navigator and the queue, so they can rely on both.
  return (
    isQueueLoaded &&
    entries.map(({ id, component: Component }) => <Component key={id} />)
  );
}
