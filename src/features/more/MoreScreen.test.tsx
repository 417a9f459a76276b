import { screen, userEvent } from '@testing-library/react-native';

import { ListRow, Screen, TabHeader } from '@/components';
import { renderApp } from '@test/renderApp';

import { moreFeature } from './feature';

const renderMore = (feature) =>
  renderApp({ features: [moreFeature, feature], screen: ['More'] });

function buildTab(name) {
  const TabScreen = () => (
    <Screen header={<TabHeader title={`${name} screen`} />} />
  );
  return { name, icon: 'star', getLabel: () => name, component: TabScreen };
}

function buildRow(title, group, permission) {
  const MoreRow = () => <ListRow title={title} />;
  return { id: title, order: 1, group, permission, component: MoreRow };
}

test('shows only the groups that have a permitted row', async () => {
  await renderMore({
    moreRows: [
      buildRow('Pay', 'work'),
      buildRow('Roles', 'administration', 'roles.manage'),
    ],
  });

  expect(
    screen.getByRole('heading', { name: 'Work and pay' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('heading', { name: 'Administration' }),
  ).not.toBeOnTheScreen();
});

test('opens a tab that does not fit in the bar, with a back button', async () => {
  await renderMore({ tabs: ['Events', 'Approvals', 'Schedule'].map(buildTab) });

  await userEvent.press(screen.getByRole('button', { name: 'Schedule' }));

  expect(
    await screen.findByRole('heading', { name: 'Schedule screen' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
