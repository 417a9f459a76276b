import { buildCertification, buildDocument } from '@test/documents';

import { describeExpiry, getItemState, listProblemItems } from './items';
import { certificationSchema } from './schemas';

test.each([
  [31, 'valid', 'Expires 14 Jan 2028'],
  [30, 'expiring', 'Expires in 30 days'],
  [1, 'expiring', 'Expires tomorrow'],
  [0, 'expiring', 'Expires today'],
  [-1, 'expired', 'Expired 14 Jan 2028'],
])('describes %d days left (%s) as "%s"', (daysLeft, status, expectedText) => {
  expect(describeExpiry(buildCertification({ daysLeft, status }))).toBe(
    expectedText,
  );
});

test.each([
  ['expired', 'rejected', 'rejected'],
  ['expired', 'verified', 'expired'],
  ['expiring', 'pending', 'expiring'],
  ['valid', 'pending', 'pending'],
  ['valid', 'verified', 'verified'],
])('shows %s and %s as %s', (status, reviewStatus, expectedState) => {
  expect(getItemState(buildCertification({ status, reviewStatus }))).toBe(
    expectedState,
  );
});

test('gives a document without an expiry no state', () => {
  expect(getItemState(buildDocument())).toBeUndefined();
});

describe('listProblemItems', () => {
  const expired = buildCertification({
    status: 'expired',
    expiresAt: '2026-12-01',
  });

  test('puts the most urgent item first', () => {
    const expiring = buildCertification({ name: 'SIA', status: 'expiring' });

    expect(listProblemItems([expiring, expired])).toEqual([expired, expiring]);
  });

  test('leaves out an item that has been renewed', () => {
    const renewal = buildCertification({ name: 'personal LICENCE' });

    expect(listProblemItems([expired, renewal])).toEqual([]);
  });

  test('leaves out a rejected item that was uploaded again', () => {
    const rejected = buildCertification({ reviewStatus: 'rejected' });
    const replacement = buildCertification({ reviewStatus: 'pending' });

    expect(listProblemItems([rejected, replacement])).toEqual([]);
  });

  test('keeps an item whose renewal was rejected', () => {
    const renewal = buildCertification({ reviewStatus: 'rejected' });

    expect(listProblemItems([expired, renewal])).toContain(expired);
  });
});

test.each([
  ['2027-01-13', false],
  ['2027-01-14', true],
])(
  'validates an expiry of %s, issued on 2027-01-14, as %s',
  (expiresAt, isValid) => {
    const values = { name: 'First aid', issuedAt: '2027-01-14', expiresAt };

    expect(certificationSchema.isValidSync(values)).toBe(isValid);
  },
);
