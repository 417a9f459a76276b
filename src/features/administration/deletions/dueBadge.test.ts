import { getDueBadge } from './dueBadge';

test.each([
  ['2027-02-02T12:00:00Z', '8 days left', 'neutral'],
  ['2027-02-03T12:00:00Z', '7 days left', 'warning'],
  ['2027-02-10T11:59:59Z', 'Due today', 'warning'],
  ['2027-02-10T12:00:00Z', 'Overdue', 'danger'],
])(
  'at %s a request due at noon on 10 February shows %s',
  (now, label, tone) => {
    expect(getDueBadge('2027-02-10T12:00:00Z', Date.parse(now))).toEqual({
      label,
      tone,
    });
  },
);
