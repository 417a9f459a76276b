import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const REGION = { lat: 51, lng: 1, latDelta: 0.1, lngDelta: 0.2 };
const NATIVE_REGION = {
  latitude: 51,
  longitude: 1,
  latitudeDelta: 0.1,
  longitudeDelta: 0.2,
};
const MARKER = {
  id: 'venue',
  position: REGION,
  content: <View testID="content" />,
  accessibilityLabel: 'Venue',
};
const coordinate = { latitude: 2, longitude: 3 };

function renderMap(props) {
  render(
    <NativeMapView
      initialRegion={REGION}
      colorScheme="dark"
      accessibilityLabel="Map"
      {...props}
    />,
  );
  return screen.getByLabelText('Map');
}

test('passes the region and the colour scheme to the map', () => {
  expect(renderMap().props).toMatchObject({
    initialRegion: NATIVE_REGION,
    userInterfaceStyle: 'dark',
  });
});

test('disables pan and zoom when it is not interactive', () => {
  expect(renderMap({ isInteractive: false }).props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

test('reports the region at the end of a gesture', () => {
  const onRegionChange = jest.fn();

  renderMap({ onRegionChange }).props.onRegionChangeComplete(NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  const map = renderMap({ onPress });

  map.props.onPress({ nativeEvent: { action: 'marker-press', coordinate } });
  map.props.onPress({ nativeEvent: { action: 'press', coordinate } });

  expect(onPress.mock.calls).toEqual([[{ lat: 2, lng: 3 }]]);
});

test('makes a marker with onDragEnd draggable, and reports its position', () => {
  const onDragEnd = jest.fn();
  renderMap({ markers: [{ ...MARKER, onDragEnd }] });

  fireEvent(screen.getByLabelText('Venue'), 'dragEnd', {
    nativeEvent: { coordinate },
  });

  expect(screen.getByLabelText('Venue')).toHaveProp('draggable', true);
  expect(onDragEnd).toHaveBeenCalledWith({ lat: 2, lng: 3 });
});

test('stops redrawing a marker once its content has a layout', () => {
  renderMap({ markers: [MARKER] });

  fireEvent(screen.getByTestId('content'), 'layout');

  expect(screen.getByLabelText('Venue')).toHaveProp('tracksViewChanges', false);
});

describe('padding', () => {
  const padding = { top: 80, bottom: 20 };
  const mapPadding = { ...padding, left: 0, right: 0 };

  test('is withheld on Android until the map is ready', () => {
    expect(renderMap({ padding }).props.mapPadding).toEqual(
      Platform.select({ ios: mapPadding, android: undefined }),
    );
  });

  test('is set once the map is ready', () => {
    fireEvent(renderMap({ padding }), 'mapReady');

    expect(screen.getByLabelText('Map')).toHaveProp('mapPadding', mapPadding);
  });
});
