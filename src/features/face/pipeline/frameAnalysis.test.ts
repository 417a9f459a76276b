import { analyzeImage, drawFrame, loadImage } from '@test/faces';

async function findProblem(image) {
  const frame = await analyzeImage(image);
  return frame.status === 'unusable' ? frame.problem : null;
}

test('accepts a centred face', async () => {
  expect(await findProblem(await loadImage('person-1', 'front'))).toBeNull();
});

test('reports no face in an empty frame', async () => {
  expect(await findProblem(drawFrame([]))).toBe('noFace');
});

test('reports a dark frame', async () => {
  expect(await findProblem(drawFrame([], { brightness: 10 }))).toBe('tooDark');
});

test.each([
  ['tooFar', { scale: 0.5 }],
  ['tooClose', { scale: 1.8 }],
  ['offCenter', { scale: 0.8, offsetY: -130 }],
  ['tilted', { angleDegrees: 30 }],
])('reports %s for a photo placed at %j', async (problem, placement) => {
  const image = await loadImage('person-2', 'front');

  expect(await findProblem(drawFrame([{ image, ...placement }]))).toBe(problem);
});

test('reports two faces of a similar size', async () => {
  const frame = drawFrame([
    { image: await loadImage('person-1', 'front'), scale: 0.65, offsetY: -120 },
    { image: await loadImage('person-2', 'front'), scale: 0.65, offsetY: 120 },
  ]);

  expect(await findProblem(frame)).toBe('multipleFaces');
});

test('ignores a small face in the background', async () => {
  const frame = drawFrame([
    { image: await loadImage('person-2', 'front'), scale: 1.1, offsetY: 50 },
    { image: await loadImage('person-1', 'front'), scale: 0.4, offsetY: -170 },
  ]);

  expect(await findProblem(frame)).toBeNull();
});
