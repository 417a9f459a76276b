import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetProvider } from '@/components';
import { ErrorBoundary } from '@/features/diagnostics/ErrorBoundary';
import { useServices } from '@/hooks/useServices';
import { createNavigationTheme, useTheme } from '@/theme';

import { navigationRef } from './navigationRef';

/** React Navigation's container, which also handles Android's back button. */
export function NavigationRoot({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { errorReporter } = useServices();

  function recordCurrentScreen() {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      errorReporter.setCurrentScreen(route.name);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={recordCurrentScreen}
      onStateChange={recordCurrentScreen}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}

/** A navigator's `screenLayout`: a crash replaces one screen and leaves the others intact. */
export function renderScreenLayout(screen: {
  route: { name: string };
  children: ReactElement;
}) {
  return (
    <ErrorBoundary screenName={screen.route.name}>
      {screen.children}
    </ErrorBoundary>
  );
}
