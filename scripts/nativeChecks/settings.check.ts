import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runExpoTool } from './expoCommand';

function readExtra(settings: Record<string, string>): Record<string, unknown> {
  return JSON.parse(runExpoTool(['expo', 'config', '--json'], { settings }))
    .extra;
}

test('a release accepts an https API_URL and drops its trailing slash', () => {
  const { apiUrl } = readExtra({ API_URL: 'https://crew.example.com/' });
  assert.equal(apiUrl, 'https://crew.example.com');
});

for (const apiUrl of ['http://crew.example.com', '']) {
  test(`a release refuses API_URL="${apiUrl}"`, () => {
    assert.throws(
      () => readExtra({ API_URL: apiUrl }),
      /API_URL must be an https URL/,
    );
  });
}

test('a development build needs no API_URL', () => {
  assert.doesNotThrow(() =>
    readExtra({ APP_VARIANT: 'development', API_URL: '' }),
  );
});

test('the app is told when the build has no map key', () => {
  const { hasGoogleMapsKey } = readExtra({ GOOGLE_MAPS_ANDROID_API_KEY: '' });
  assert.equal(hasGoogleMapsKey, false);
});
