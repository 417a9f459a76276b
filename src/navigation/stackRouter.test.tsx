import { act } from '@testing-library/react-native';

import { Button, StackHeader } from '@/components';
import { pressButton } from '@test/actions';
import { renderApp } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';

import { navigationRef, openScreen } from './navigationRef';

function listRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

/** Opens List and then Detail, and starts a write on Detail. Returns a function that finishes it. */
async function startWrite(onSuccess) {
  let finishWrite;
  function DetailScreen({ navigation }) {
    return (
      <>
        <StackHeader title="Detail" />
        <Button
          label="Save"
          onPress={() => (finishWrite = () => onSuccess(navigation))}
        />
      </>
    );
  }
  const EmptyScreen = () => null;
  const screens = [
    { name: 'List', component: EmptyScreen },
    { name: 'Detail', component: DetailScreen },
    { name: 'Chat', component: EmptyScreen },
    { name: 'Result', component: EmptyScreen },
  ];
  await renderApp({
    features: buildFeatures(undefined, { screens }),
    screen: ['List'],
  });
  await act(async () => openScreen('Detail'));
  await pressButton('Save');
  return () => act(async () => finishWrite());
}

const goBack = (navigation) => navigation.goBack();
const replace = (navigation) => navigation.replace('Result');

test('goBack closes the calling screen', async () => {
  const finishWrite = await startWrite(goBack);

  await finishWrite();

  expect(listRouteNames()).toEqual(['Tabs', 'List']);
});

test.each([
  ['goBack', goBack],
  ['replace', replace],
])('%s from a closed screen changes nothing', async (_, onSuccess) => {
  const finishWrite = await startWrite(onSuccess);
  await pressButton('Back');

  await finishWrite();

  expect(listRouteNames()).toEqual(['Tabs', 'List']);
});

test.each([
  ['goBack', goBack, ['Tabs', 'List', 'Chat']],
  ['replace', replace, ['Tabs', 'List', 'Result', 'Chat']],
])(
  '%s from a covered screen keeps the top one',
  async (_, onSuccess, expected) => {
    const finishWrite = await startWrite(onSuccess);
    await act(async () => openScreen('Chat'));

    await finishWrite();

    expect(listRouteNames()).toEqual(expected);
  },
);
