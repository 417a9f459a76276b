import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ControlPanel, type ControlPanelProps } from './panel/ControlPanel';
import { SystemBars } from './SystemBars';

const MAX_PHONE_WIDTH_PX = 430;

interface PreviewPageProps extends ControlPanelProps {
  children: ReactNode;
}

/** A phone-sized window shows only the app; a wider one adds the frame and the panel. */
export function PreviewPage({ children, ...panelProps }: PreviewPageProps) {
  const isWide = useWindowDimensions().width > MAX_PHONE_WIDTH_PX;

  return (
    <div className={isWide ? 'preview preview-wide' : 'preview'}>
      <div className="phone">
        {children}
        <SystemBars />
      </div>
      {isWide && <ControlPanel {...panelProps} />}
    </div>
  );
}
