import { expect, test } from '../support/fixtures';
import { loadScenes } from './scene';

// The admin has every permission, so their routes are all the routes.
test('every route has a scene', async ({ page, phone }) => {
  const coveredRoutes = loadScenes().flatMap((scene) => [
    scene.route,
    scene.reachesRoute,
  ]);
  await phone.launchSignedIn('admin');

  const routes = await page.evaluate(() =>
    window.crewpinPreview.getRouteNames(),
  );

  // Tabs is the navigator that holds the tab screens.
  const screens = routes.filter((route) => route !== 'Tabs');
  expect(screens.filter((route) => !coveredRoutes.includes(route))).toEqual([]);
});
