import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(url = 'https://example.com/course') {
  const onError = jest.fn();
  render(
    <NativeWebView
      url={url}
      accessibilityLabel="Course"
      onLoad={jest.fn()}
      onError={onError}
    />,
  );
  return { onError, props: screen.toJSON()?.props };
}

test('installs no bridge and injects no script', () => {
  const { props } = renderWebView();

  expect(props.source).toEqual({ uri: 'https://example.com/course' });
  expect(props).not.toHaveProperty('onMessage');
  expect(props).not.toHaveProperty('injectedJavaScript');
});

test.each([
  ['https://example.org/next', true],
  ['about:srcdoc', true],
  ['http://example.org/next', false],
  ['file:///data/app', false],
  ['tel:+447700900123', false],
])('decides whether to follow a link to %s', (url, isExpectedToLoad) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(
    isExpectedToLoad,
  );
});

test('reports an error instead of loading a first URL that is not https', () => {
  const { props, onError } = renderWebView('http://example.com');

  expect(props).toBeUndefined();
  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([
  ['https://example.org/guide', 1],
  ['intent://example.org', 0],
])(
  'passes a new window for %s to the browser %i times',
  (targetUrl, expectedCount) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockClear();

    renderWebView().props.onOpenWindow({ nativeEvent: { targetUrl } });

    expect(openUrl).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  (eventName) => {
    const { props, onError } = renderWebView();

    props[eventName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
