import { screen, userEvent } from '@testing-library/react-native';

import { fixDateForTests } from '@test/fixedDate';
import { renderApp } from '@test/renderApp';
import { ADMIN_PERMISSIONS, buildUser } from '@test/users';

import { homeFeature } from './feature';

fixDateForTests('2027-01-14T12:00:00Z');

const renderHome = (feature, user) =>
  renderApp({ features: [homeFeature, feature], user });

function buildTodoSource(order, titles, permission) {
  const items = titles.map((title) => ({
    id: title,
    title,
    icon: 'clock',
    tone: 'warning',
    onPress: jest.fn(),
  }));
  return {
    id: `source-${order}`,
    order,
    permission,
    useTodoItems: () => items,
  };
}

function buildQuickAction(order) {
  return {
    id: `action-${order}`,
    order,
    icon: 'star',
    tone: 'primary',
    getLabel: () => `Action ${order}`,
    onPress: jest.fn(),
  };
}

test('greets staff by their first name', async () => {
  await renderHome({});

  expect(screen.getByRole('heading', { name: 'Hi, Maya' })).toBeOnTheScreen();
});

test('heads the dashboard with the date', async () => {
  await renderHome({}, buildUser({ permissions: ADMIN_PERMISSIONS }));

  expect(
    screen.getByRole('heading', { name: 'Thursday 14 Jan' }),
  ).toBeOnTheScreen();
});

test('lists the to-dos of the permitted sources in order', async () => {
  await renderHome({
    todoSources: [
      buildTodoSource(2, ['Task B']),
      buildTodoSource(1, ['Task A']),
      buildTodoSource(3, ['Task C'], 'users.manage'),
    ],
  });

  expect(
    screen.getAllByText(/^Task/).map(({ props }) => props.children),
  ).toEqual(['Task A', 'Task B']);
});

test('says "Nothing pending" when no source has a to-do', async () => {
  await renderHome({ todoSources: [buildTodoSource(1, [])] });

  expect(screen.getByText('Nothing pending')).toBeOnTheScreen();
});

test('does not say "Nothing pending" while a source has no data', async () => {
  await renderHome({
    todoSources: [{ id: 'loading', order: 1, useTodoItems: () => undefined }],
  });

  expect(screen.queryByText('Nothing pending')).not.toBeOnTheScreen();
});

test('shows the first four quick actions', async () => {
  await renderHome({ quickActions: [5, 4, 3, 2, 1].map(buildQuickAction) });

  expect(screen.getByRole('button', { name: 'Action 4' })).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Action 5' }),
  ).not.toBeOnTheScreen();
});

test('a quick action runs when pressed', async () => {
  const action = buildQuickAction(1);
  await renderHome({ quickActions: [action] });

  await userEvent.press(screen.getByRole('button', { name: 'Action 1' }));

  expect(action.onPress).toHaveBeenCalledTimes(1);
});
