import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { OfflineContext } from '@/components';
import { DeviceProvider } from '@/device';
import { createFakeDependencies } from '@dev/fakes';

/** Renders a design-system primitive without the navigator or the store. */
export function renderComponent(
  element: ReactElement,
  { isOffline = false } = {},
) {
  const dependencies = createFakeDependencies();
  function Providers({ children }: { children: ReactNode }) {
    return (
      <DeviceProvider dependencies={dependencies}>
        <OfflineContext value={isOffline}>{children}</OfflineContext>
      </DeviceProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
