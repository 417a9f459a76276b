import { buildTrainingModule } from '@test/training';

import {
  getCorrectIndexAfterRemoval,
  moduleSchema,
  toModuleValues,
} from './moduleForm';

test.each([
  [0, 0],
  [1, -1],
  [2, 1],
])(
  'removing option %d changes correct index 1 to %d',
  (removedIndex, expected) => {
    expect(getCorrectIndexAfterRemoval(1, removedIndex)).toBe(expected);
  },
);

test.each([
  [{ contentUrl: 'https://example.com' }, true],
  [{ contentUrl: 'http://example.com' }, false],
  [{ passMark: 100 }, true],
  [{ passMark: 101 }, false],
  [{ title: ' ' }, false],
])('a module with %o is valid: %s', (overrides, expected) => {
  const values = toModuleValues(buildTrainingModule(overrides));

  expect(moduleSchema.isValidSync(values)).toBe(expected);
});
