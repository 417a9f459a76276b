import { useImperativeHandle, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import type { DateTimePickerProps, MapViewProps, WebViewProps } from '@/device';

/**
 * Renders each marker as a button. The view with the test id "map" exposes the
 * props and the current `region`. `fireEvent(marker, 'dragEnd', position)` ends a drag.
 */
export function FakeMapView({ ref, markers = [], ...props }: MapViewProps) {
  const [region, setRegion] = useState(props.initialRegion);

  useImperativeHandle(ref, () => ({
    animateToRegion(nextRegion) {
      setRegion(nextRegion);
      props.onRegionChange?.(nextRegion);
    },
  }));

  return (
    <View testID="map" {...{ ...props, region }}>
      {markers.map(({ id, content, ...marker }) => (
        <Pressable key={id} accessibilityRole="button" {...marker}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

/** `fireEvent(view, 'load')` and `fireEvent(view, 'error')` end the load. */
export function FakeWebView(props: WebViewProps) {
  return <View testID="web-view" {...props} />;
}

/** `fireEvent.changeText(input, value)` picks a value. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return (
    <View>
      {props.children}
      <TextInput
        accessibilityLabel={props.accessibilityLabel}
        value={props.value ?? ''}
        editable={!props.isDisabled}
        onChangeText={props.onChange}
      />
    </View>
  );
}
