import { FACE_NAMES } from '@dev/faces/faceNames';
import { DEMO_VENUE, getDistanceNorthOf } from '@dev/fakes/demoVenue';

import type { PreviewControls, PreviewState } from '../previewControls';
import { Choice } from './Choice';

interface SectionProps {
  state: PreviewState;
  controls: PreviewControls;
}

const FIX_PRESETS = [
  { label: 'At the venue', distanceM: 40, accuracyM: 20 },
  { label: 'Weak GPS', distanceM: 120, accuracyM: 180 },
  { label: '2 km away', distanceM: 2000, accuracyM: 20 },
];

const PERMISSION_OPTIONS = [
  ['granted', 'Granted'],
  ['denied', 'Denied'],
] as const;

const PROMPTING_PERMISSIONS = [
  ['locationPermission', 'Location'],
  ['backgroundLocationPermission', 'Background'],
  ['notificationPermission', 'Notifications'],
] as const;

export function CameraSection({ state, controls }: SectionProps) {
  return (
    <section>
      <h2>In front of the camera</h2>
      <Choice
        label="Person"
        value={state.face}
        options={[
          ...FACE_NAMES.map((face, index) => [face, `${index + 1}`] as const),
          [null, 'Nobody'],
        ]}
        onChange={(face) => controls.setState({ face })}
      />
      <Choice
        label="Movement"
        value={state.turnsHead}
        options={[
          [true, 'Turns head'],
          [false, 'Still photo'],
        ]}
        onChange={(turnsHead) => controls.setState({ turnsHead })}
      />
    </section>
  );
}

export function LocationSection({ state: { fix }, controls }: SectionProps) {
  const distanceM = fix ? Math.round(getDistanceNorthOf(DEMO_VENUE, fix)) : 0;
  const accuracyM = fix?.accuracyM ?? 20;

  return (
    <section>
      <h2>GPS fix, north of Dockside Hall</h2>
      <div className="panel-choice">
        {FIX_PRESETS.map((preset) => (
          <button
            key={preset.label}
            aria-pressed={
              preset.distanceM === distanceM && preset.accuracyM === accuracyM
            }
            onClick={() =>
              controls.setDistanceFromVenue(preset.distanceM, preset.accuracyM)
            }
          >
            {preset.label}
          </button>
        ))}
        <button
          aria-pressed={!fix}
          onClick={() => controls.setState({ fix: null })}
        >
          No fix
        </button>
      </div>
      <label className="panel-row">
        <span>{distanceM} m away</span>
        <input
          type="range"
          max={3000}
          step={10}
          value={distanceM}
          onChange={({ target }) =>
            controls.setDistanceFromVenue(target.valueAsNumber, accuracyM)
          }
        />
      </label>
      <label className="panel-row">
        <span>±{accuracyM} m</span>
        <input
          type="range"
          min={5}
          max={300}
          step={5}
          value={accuracyM}
          onChange={({ target }) =>
            controls.setDistanceFromVenue(distanceM, target.valueAsNumber)
          }
        />
      </label>
    </section>
  );
}

export function PermissionsSection({ state, controls }: SectionProps) {
  return (
    <section>
      <h2>Permissions</h2>
      <Choice
        label="Camera"
        value={state.cameraPermission}
        options={PERMISSION_OPTIONS}
        onChange={(cameraPermission) => controls.setState({ cameraPermission })}
      />
      {PROMPTING_PERMISSIONS.map(([key, label]) => (
        <Choice
          key={key}
          label={label}
          value={state[key]}
          options={[...PERMISSION_OPTIONS, ['undetermined', 'Not asked']]}
          onChange={(status) => controls.setState({ [key]: status })}
        />
      ))}
    </section>
  );
}

export function PhoneSection({ state, controls }: SectionProps) {
  function setMapAvailability(isMapAvailable: boolean) {
    controls.setState({ isMapAvailable });
    window.location.reload();
  }

  function sendTestPush() {
    controls.sendPush({
      title: 'Shift changed',
      body: 'Winter Gala now starts 30 minutes later.',
      data: { kind: 'shift_changed', notificationId: crypto.randomUUID() },
    });
  }

  return (
    <section>
      <h2>Phone</h2>
      <Choice
        label="Network"
        value={state.connectivity}
        options={[
          ['online', 'Online'],
          ['offline', 'Offline'],
          ['serverUnreachable', 'No server'],
        ]}
        onChange={(connectivity) => controls.setState({ connectivity })}
      />
      <Choice
        label="Map key"
        value={state.isMapAvailable}
        options={[
          [true, 'Set'],
          [false, 'Missing'],
        ]}
        onChange={setMapAvailability}
      />
      <div className="panel-actions">
        <button onClick={sendTestPush}>Send a push</button>
        <button onClick={controls.crash}>Crash</button>
        <button onClick={() => window.location.reload()}>Restart</button>
      </div>
    </section>
  );
}
