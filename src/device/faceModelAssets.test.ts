import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

const checksums = readFileSync('assets/models/SHA256SUMS', 'utf8')
  .trim()
  .split('\n')
  .map((line) => line.split('  ').reverse());

test.each(checksums)('%s has its recorded hash', (fileName, expectedHash) => {
  const bytes = readFileSync(`assets/models/${fileName}`);

  expect(createHash('sha256').update(bytes).digest('hex')).toBe(expectedHash);
});
