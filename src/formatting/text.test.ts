import { getInitials } from './text';

test.each([
  ['Zoë van Müller-Işık', 'ZM'],
  ['cher', 'C'],
  ['𠮷田 太郎', '𠮷太'],
])('the initials of %p are %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
