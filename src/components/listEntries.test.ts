import { buildListEntries } from './listEntries';

const NAMES = ['Ada', 'Alex', 'Ben'];
const getKey = (name) => name;
const getSection = (name) => ({ title: name[0] });

test('puts a heading before the first item of each section', () => {
  const entries = buildListEntries(NAMES, getKey, getSection);

  expect(entries.map((entry) => entry.item ?? entry.section.title)).toEqual([
    'A',
    'Ada',
    'Alex',
    'B',
    'Ben',
  ]);
});

test('marks the first and the last item of each section', () => {
  const entries = buildListEntries(NAMES, getKey, getSection);

  expect(entries.filter(({ type }) => type === 'item')).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});

test('keeps sections with the same title apart by their id', () => {
  const entries = buildListEntries(NAMES, getKey, (name) => ({
    id: name,
    title: 'Gala',
  }));

  expect(entries.filter(({ type }) => type === 'section')).toHaveLength(3);
});
