import { useEffect } from 'react';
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
        isHttpsUrl(request.url) || request.url === 'about:blank'
      }
      mixedContentMode="never"
      allowFileAccess={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
    />
  );
}
