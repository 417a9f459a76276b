import '@/locales/i18n';

import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { DeviceProvider, type Dependencies } from '@/device';
import type { FeatureDefinition } from '@/features/featureDefinition';
import { FeaturesContext } from '@/hooks/useFeatureEntries';
import { ServicesContext } from '@/hooks/useServices';
import { AppShell } from '@/navigation/AppShell';
import { features as allFeatures } from '@/navigation/features';
import { createServices } from '@/services/createServices';
import { createStore } from '@/store/createStore';

// AppShell hides it once the fonts and the session are ready.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  dependencies: Dependencies;
  features?: readonly FeatureDefinition[];
}

function createRuntime(dependencies: Dependencies) {
  const services = createServices(dependencies);
  const store = createStore(services, dependencies.appVersion);
  return { services, store, persistor: persistStore(store) };
}

export function App({ dependencies, features = allFeatures }: AppProps) {
  const [{ services, store, persistor }] = useState(() =>
    createRuntime(dependencies),
  );
  const { SafeAreaProvider } = dependencies;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceProvider dependencies={dependencies}>
          <ServicesContext value={services}>
            <FeaturesContext value={features}>
              <Provider store={store}>
                <PersistGate persistor={persistor}>
                  <AppShell persistor={persistor} />
                </PersistGate>
              </Provider>
            </FeaturesContext>
          </ServicesContext>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
