import { describeChange } from './auditChanges';

const FORMATS = { currency: 'GBP', timeZone: 'Europe/London' };

test.each([
  ['role', 'Staff', 'Manager', 'Role: Staff → Manager'],
  ['role', null, 'Staff', 'Role: Staff'],
  ['phone', '+447700900010', null, 'Mobile: +447700900010 → removed'],
  ['email', null, null, 'Email: removed'],
  ['status', 'active', 'deactivated', 'Status: Active → Deactivated'],
  ['isFaceExempt', 'false', 'true', 'Face checks: On → Off'],
  ['rateCents', '1550', '1600', 'Rate: £15.50/h → £16.00/h'],
  [
    'clockIn',
    '2027-01-08T09:25:00Z',
    '2027-01-08T09:00:00Z',
    'Clock-in: Fri 8 Jan, 09:25 → 09:00',
  ],
  [
    'clockOut',
    '2027-01-08T23:30:00Z',
    '2027-01-09T00:30:00Z',
    'Clock-out: Fri 8 Jan, 23:30 → Sat 9 Jan, 00:30',
  ],
  ['name', 'active', 'true', 'Name: active → true'],
  ['unknownField', 'a', 'b', 'unknownField: a → b'],
])(
  'describes %s changing from %s to %s',
  (field, oldValue, newValue, expected) => {
    expect(
      describeChange({ field, old: oldValue, new: newValue }, FORMATS),
    ).toEqual([expected]);
  },
);

test('lists only the permissions that were added or removed', () => {
  const change = {
    field: 'permissions',
    old: 'pay.view, shifts.view',
    new: 'map.view, shifts.view',
  };

  expect(describeChange(change, FORMATS)).toEqual([
    'Added: See the live map',
    'Removed: See their pay',
  ]);
});
