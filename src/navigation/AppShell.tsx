import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import type { Persistor } from 'redux-persist';

import { OfflineContext, ToastHost } from '@/components';
import { useDevice } from '@/device';
import { CrashBoundary } from '@/features/diagnostics/CrashBoundary';
import { OfflineBannerLayout } from '@/features/offline/OfflineBannerLayout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useThemePreference } from '@/hooks/useThemePreference';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { startServices } from '@/store/startServices';
import { createStyles, ThemeProvider, useAppFonts, useTheme } from '@/theme';

import { SignedInApp } from './SignedInApp';
import { SignInNavigator } from './SignInNavigator';

/** Keeps the splash screen until the first real screen can be drawn. */
export function AppShell({ persistor }: { persistor: Persistor }) {
  const store = useAppStore();
  const services = useServices();
  const { system } = useDevice();
  const [themePreference] = useThemePreference();
  const isOnline = useIsOnline();
  const areFontsLoaded = useAppFonts();
  const status = useAppSelector((state) => state.session.status);
  const isReady = areFontsLoaded && status !== 'restoring';

  useEffect(
    () => startServices(store, persistor, services),
    [persistor, services, store],
  );
  useEffect(() => {
    system.setColorScheme(themePreference);
  }, [system, themePreference]);
  useEffect(() => {
    if (isReady) {
      void SplashScreen.hideAsync();
    }
  }, [isReady]);

  return (
    <ThemeProvider preference={themePreference}>
      <OfflineContext value={!isOnline}>
        {isReady && <AppContent isSignedIn={status === 'signedIn'} />}
      </OfflineContext>
    </ThemeProvider>
  );
}

function AppContent({ isSignedIn }: { isSignedIn: boolean }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View style={styles.root}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <OfflineBannerLayout>
        <CrashBoundary>
          {isSignedIn ? <SignedInApp /> : <SignInNavigator />}
        </CrashBoundary>
      </OfflineBannerLayout>
      <ToastHost />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
