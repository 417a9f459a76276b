import { recordAnnouncements } from '@test/announcements';
import { renderComponent } from '@test/renderComponent';

import { Banner } from './Banner';
import { Field } from './forms/Field';

test('a field announces its error with its label', () => {
  const listAnnouncements = recordAnnouncements();
  const { rerender } = renderComponent(<Field label="Email" />);

  rerender(<Field label="Email" error="Enter your email" />);

  expect(listAnnouncements()).toEqual(['Email. Enter your email']);
});

test.each([
  ['danger', ['Not saved. Try again']],
  ['primary', []],
])('a %s banner announces %j', (tone, expected) => {
  const listAnnouncements = recordAnnouncements();

  renderComponent(<Banner tone={tone} title="Not saved" message="Try again" />);

  expect(listAnnouncements()).toEqual(expected);
});
