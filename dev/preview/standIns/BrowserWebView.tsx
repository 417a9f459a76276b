import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { WebViewProps } from '@/device';

const LINE_WIDTHS_PERCENT = [100, 94, 97, 62, 100, 91, 96, 78, 40];

/** Draws the outline of a page, because the preview makes no outside request. */
export function BrowserWebView(props: WebViewProps) {
  const finishLoad = useEffectEvent((url: string) =>
    url.startsWith('https://') ? props.onLoad() : props.onError(),
  );
  useEffect(() => finishLoad(props.url), [props.url]);

  return (
    <View style={[{ flex: 1 }, props.style]}>
      <article className="web-page" aria-label={props.accessibilityLabel}>
        <div className="web-page-banner">
          <strong>{props.accessibilityLabel}</strong>
          <span>A phone shows {props.url} here.</span>
        </div>
        {LINE_WIDTHS_PERCENT.map((width, index) => (
          <div
            key={index}
            className="web-page-line"
            style={{ width: `${width}%` }}
          />
        ))}
      </article>
    </View>
  );
}
