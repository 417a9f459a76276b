import { getAssignmentStatus } from './assignmentStatus';

const TODAY = '2027-01-14';

test.each([
  ['2027-01-13', 'overdue'],
  ['2027-01-14', 'dueSoon'],
  ['2027-01-21', 'dueSoon'],
  ['2027-01-22', 'open'],
])('an assignment due on %s is %s', (dueDate, expected) => {
  expect(getAssignmentStatus({ status: 'assigned', dueDate }, TODAY)).toBe(
    expected,
  );
});

test('a completed assignment is not overdue', () => {
  expect(
    getAssignmentStatus({ status: 'completed', dueDate: '2027-01-01' }, TODAY),
  ).toBe('completed');
});
