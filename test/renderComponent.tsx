import Feather from '@expo/vector-icons/Feather';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { OfflineContext, SheetProvider } from '@/components';
import { DeviceProvider } from '@/device';
import { createFakeDependencies } from '@dev/fakes';

// Otherwise each icon loads the font itself, and updates after a synchronous test has ended.
beforeAll(() => Feather.loadFont());

/** Renders a design-system primitive without the navigator or the store. */
export function renderComponent(
  element: ReactElement,
  { isOffline = false } = {},
) {
  const dependencies = createFakeDependencies();
  function Providers({ children }: { children: ReactNode }) {
    return (
      <DeviceProvider dependencies={dependencies}>
        <OfflineContext value={isOffline}>
          <SheetProvider>{children}</SheetProvider>
        </OfflineContext>
      </DeviceProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
