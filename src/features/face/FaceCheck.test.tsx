import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import descriptors from '@dev/faces/descriptors.json';
import { createFakeCamera } from '@dev/fakes/fakeCamera';
import { loadNodePhoto } from '@dev/fakes/nodePhotos';
import { renderApp } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';

import { CHALLENGE_TIMEOUT_MS } from './components/ChallengeCamera';
import { FaceCheck } from './FaceCheck';
import { isSamePerson } from './pipeline/descriptor';

async function renderFaceCheck(configureCamera = () => {}) {
  const camera = createFakeCamera({
    loadPhoto: loadNodePhoto,
    captureDurationMs: 100,
  });
  configureCamera(camera);
  const onCapture = jest.fn();
  function FaceCheckScreen() {
    return (
      <FaceCheck
        title="Check"
        subtitle="Test"
        onBack={jest.fn()}
        onCapture={onCapture}
      />
    );
  }
  const app = await renderApp({
    device: { camera },
    features: buildFeatures(FaceCheckScreen),
  });
  return { ...app, camera, onCapture };
}

jest.useFakeTimers();

test('captures the descriptor of a person who turns their head', async () => {
  const { onCapture } = await renderFaceCheck();

  await screen.findByText('Checking…');

  expect(onCapture).toHaveBeenCalledTimes(1);
  expect(
    isSamePerson(onCapture.mock.calls[0][0], descriptors['person-1']),
  ).toBe(true);
});

test('gives a hint when nobody is in view', async () => {
  await renderFaceCheck((camera) => camera.setFace(null));

  expect(await screen.findByText('We can’t see your face')).toBeOnTheScreen();
});

test('a still photo times out without a capture', async () => {
  const { onCapture } = await renderFaceCheck((camera) =>
    camera.setTurnsHead(false),
  );
  await screen.findByText('Turn your head');

  await act(async () => jest.advanceTimersByTime(CHALLENGE_TIMEOUT_MS));

  expect(screen.getByText('We didn’t see you turn')).toBeOnTheScreen();
  expect(onCapture).not.toHaveBeenCalled();
});

test('offers to open settings when camera permission is denied', async () => {
  const { device } = await renderFaceCheck((camera) =>
    camera.setPermission('denied'),
  );

  await userEvent.press(
    await screen.findByRole('button', { name: 'Open settings' }),
  );

  expect(device.system.getSettingsOpenCount()).toBe(1);
});

test('continues when the user returns from settings with the permission', async () => {
  const { camera, setAppState } = await renderFaceCheck((fake) =>
    fake.setPermission('denied'),
  );
  await screen.findByText('Camera access is off');

  camera.setPermission('granted');
  await setAppState('active');

  expect(await screen.findByText('Checking…')).toBeOnTheScreen();
});

test('stops the camera in the background', async () => {
  const { camera, setAppState } = await renderFaceCheck((fake) =>
    fake.setFace(null),
  );
  await screen.findByText('We can’t see your face');

  await setAppState('background');

  expect(screen.UNSAFE_queryByType(camera.Preview)).toBeNull();
});

test('reports a camera failure', async () => {
  const { server } = await renderFaceCheck((camera) => camera.setBroken(true));

  await waitFor(() =>
    expect(server.getRequests('POST /errors')).toHaveLength(1),
  );
});

test('Try again captures after a camera failure', async () => {
  const { camera } = await renderFaceCheck((fake) => fake.setBroken(true));
  await screen.findByText('The camera didn’t work');

  camera.setBroken(false);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Checking…')).toBeOnTheScreen();
});
