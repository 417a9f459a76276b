import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { defineReminderTask } from '@/features/scheduling/reminders';
import { defineTrackingTask } from '@/features/tracking/tracker/trackingTask';
import { features } from '@/navigation/features';

import { applyFontScale } from './applyFontScale';
import { crashFeature } from './crashFeature';
import { createPreviewControls } from './createPreviewControls';
import { createPreviewDevice } from './createPreviewDevice';
import { PreviewPage } from './PreviewPage';
import { createPreviewStore } from './previewStore';

const BACKGROUND_FIX_INTERVAL_MS = 10_000;

const store = createPreviewStore();
const device = createPreviewDevice(store);
const controls = createPreviewControls(store, device);
const previewFeatures = [...features, crashFeature];

window.crewpinPreview = controls;
applyFontScale(store.getState().fontScale);
defineReminderTask(device);
defineTrackingTask(device);
setInterval(controls.deliverBackgroundFix, BACKGROUND_FIX_INTERVAL_MS);
store.observeValue('fix', controls.deliverBackgroundFix);

registerRootComponent(() => (
  <PreviewPage store={store} controls={controls} apiUrl={device.apiUrl}>
    <App dependencies={device} features={previewFeatures} />
  </PreviewPage>
));
