import { FACE_NAMES } from '@dev/faces/faceNames';
import { analyzeImage, describePhoto, drawFrame, loadImage } from '@test/faces';

import { advanceChallenge, INITIAL_CHALLENGE } from './challenge';

async function showImages(images) {
  let state = INITIAL_CHALLENGE;
  for (const image of images) {
    state = await advanceChallenge(state, await analyzeImage(image));
  }
  return state;
}

test.each(FACE_NAMES)(
  '%s completes it by holding still and then turning',
  async (face) => {
    const front = await loadImage(face, 'front');

    const state = await showImages([
      front,
      front,
      await loadImage(face, 'turned'),
    ]);

    expect(state.step).toBe('complete');
  },
);

test('yields the descriptor of the frontal frame', async () => {
  const front = await loadImage('person-1', 'front');

  const state = await showImages([
    front,
    front,
    await loadImage('person-1', 'turned'),
  ]);

  expect(state.descriptor).toEqual(await describePhoto('person-1', 'front'));
});

test('a still photo does not pass the turn', async () => {
  const front = await loadImage('person-1', 'front');

  expect((await showImages([front, front, front])).step).toBe('turn');
});

test("another person's turned head does not pass the turn", async () => {
  const front = await loadImage('person-1', 'front');

  const state = await showImages([
    front,
    front,
    await loadImage('person-2', 'turned'),
  ]);

  expect(state.step).toBe('turn');
});

test('a turned head cannot begin it', async () => {
  const state = await showImages([await loadImage('person-2', 'turned')]);

  expect(state).toEqual({ step: 'position', hint: 'notFrontal' });
});

test('a face that moved between two frames has to hold still again', async () => {
  const image = await loadImage('person-1', 'front');

  const state = await showImages([image, drawFrame([{ image, offsetY: -50 }])]);

  expect(state.step).toBe('hold');
});

test('an unusable frame during the turn gives a hint and keeps the progress', async () => {
  const front = await loadImage('person-1', 'front');

  const state = await showImages([front, front, drawFrame([])]);

  expect(state).toMatchObject({ step: 'turn', hint: 'noFace' });
});

test.each([
  [14.9, 'turn'],
  [15, 'complete'],
  [-14.9, 'turn'],
  [-15, 'complete'],
])(
  'a turn of %d degrees leads to the step %s',
  async (yawDegrees, expectedStep) => {
    const descriptor = [0];
    const face = { yawDegrees, computeDescriptor: async () => descriptor };

    const state = await advanceChallenge(
      { step: 'turn', hint: null, descriptor, frontYawDegrees: 0 },
      { status: 'usable', face },
    );

    expect(state.step).toBe(expectedStep);
  },
);
