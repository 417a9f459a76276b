import { useEffect } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../views';

// The library passes a URL outside originWhitelist to another app, so the list allows
// everything and onShouldStartLoadWithRequest decides.
const ALL_ORIGINS = ['*'];

function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

/** Without an onMessage prop, the library installs no bridge in the page. */
export function NativeWebView({
  url,
  onLoad,
  onError,
  ...viewProps
}: WebViewProps) {
  // Android does not call onShouldStartLoadWithRequest for the first URL.
  const isAllowed = isHttpsUrl(url);

  useEffect(() => {
    if (!isAllowed) {
      onError();
    }
  }, [isAllowed, onError]);

  if (!isAllowed) {
    return null;
  }
  return (
    <WebView
      {...viewProps}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) =>
        isHttpsUrl(request.url) || request.url.startsWith('about:')
      }
      // Without this handler, Android loads a `target="_blank"` link in an invisible view.
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isHttpsUrl(targetUrl)) void Linking.openURL(targetUrl);
      }}
      mixedContentMode="never"
      allowFileAccess={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
      // The system ends the page's process to free memory, which leaves the view blank.
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
