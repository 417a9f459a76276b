import descriptors from '@dev/faces/descriptors.json';
import { FACE_NAMES } from '@dev/faces/faceNames';
import { describePhoto } from '@test/faces';

import {
  computeDescriptorDistance,
  DESCRIPTOR_LENGTH,
  isSamePerson,
} from './descriptor';

function createDescriptor(firstValue: number) {
  return [firstValue, ...Array(DESCRIPTOR_LENGTH - 1).fill(0)];
}

test('matches at a distance just under 0.6', () => {
  expect(isSamePerson(createDescriptor(0), createDescriptor(0.599))).toBe(true);
});

test('does not match at a distance of 0.6', () => {
  expect(isSamePerson(createDescriptor(0), createDescriptor(0.6))).toBe(false);
});

describe.each(FACE_NAMES)('%s', (face) => {
  test('front photo reproduces its recorded descriptor', async () => {
    const descriptor = await describePhoto(face, 'front');

    expect(
      computeDescriptorDistance(descriptor, descriptors[face]),
    ).toBeLessThan(0.001);
  });

  test('another photo matches this person and nobody else', async () => {
    const descriptor = await describePhoto(face, 'front-2');

    const matches = FACE_NAMES.filter((name) =>
      isSamePerson(descriptor, descriptors[name]),
    );

    expect(matches).toEqual([face]);
  });
});
