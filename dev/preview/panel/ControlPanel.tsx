import './panel.css';

import { useSyncExternalStore } from 'react';

import type { PreviewControls } from '../previewControls';
import type { PreviewStore } from '../previewStore';
import { DeliveriesSection } from './DeliveriesSection';
import {
  CameraSection,
  LocationSection,
  PermissionsSection,
  PhoneSection,
} from './DeviceSections';
import { LoginsSection } from './LoginsSection';
import { NotificationsSection } from './NotificationsSection';

export interface ControlPanelProps {
  store: PreviewStore;
  controls: PreviewControls;
  apiUrl: string;
}

export function ControlPanel({ store, controls, apiUrl }: ControlPanelProps) {
  const state = useSyncExternalStore(store.subscribe, store.getState);

  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <h1>Crewpin preview</h1>
        <p>The real app and server. These controls stand in for the phone.</p>
      </header>
      <div className="panel-column">
        <CameraSection state={state} controls={controls} />
        <LocationSection state={state} controls={controls} />
        <PermissionsSection state={state} controls={controls} />
        <PhoneSection state={state} controls={controls} />
      </div>
      <div className="panel-column">
        <LoginsSection />
        <NotificationsSection controls={controls} />
        <DeliveriesSection apiUrl={apiUrl} />
      </div>
    </aside>
  );
}
