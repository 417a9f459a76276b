import { compareNames, getInitials } from './text';

test.each([
  ['Zoë van Müller-Işık', 'ZM'],
  ['cher', 'C'],
  ['𠮷田 太郎', '𠮷太'],
])('the initials of %p are %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('names sort regardless of case and accents', () => {
  expect(['Zoë', 'Émile', 'adam'].sort(compareNames)).toEqual([
    'adam',
    'Émile',
    'Zoë',
  ]);
});
