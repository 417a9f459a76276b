import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  type LatLng,
  type Region,
} from 'react-native-maps';

import type { MapMarker, MapRegion, MapViewProps } from '../map';
import type { Coordinates } from '../types';

const ANIMATION_DURATION_MS = 350;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toNativeRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

function toMapRegion(region: Region): MapRegion {
  return {
    ...toCoordinates(region),
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

function NativeMarker({ marker }: { marker: MapMarker }) {
  // While tracksViewChanges is true, Android redraws the marker's bitmap continuously.
  const [isLaidOut, setIsLaidOut] = useState(false);

  return (
    <Marker
      coordinate={toLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={!isLaidOut}
      stopPropagation
      draggable={marker.onDragEnd !== undefined}
      onPress={() => marker.onPress?.()}
      onDragEnd={(event) =>
        marker.onDragEnd?.(toCoordinates(event.nativeEvent.coordinate))
      }
    >
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {marker.content}
      </View>
    </Marker>
  );
}

export function NativeMapView({
  ref,
  isInteractive = true,
  padding,
  ...props
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [readyMapKey, setReadyMapKey] = useState<string | null>(null);
  // Android reads userInterfaceStyle only when it creates the map.
  const mapKey = props.colorScheme;
  // Android crashes when mapPadding changes between the layout and onMapReady.
  const canSetPadding = Platform.OS === 'ios' || readyMapKey === mapKey;

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) =>
      mapRef.current?.animateToRegion(
        toNativeRegion(region),
        ANIMATION_DURATION_MS,
      ),
  }));

  return (
    <View style={props.style}>
      <MapView
        key={mapKey}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={props.accessibilityLabel}
        userInterfaceStyle={props.colorScheme}
        initialRegion={toNativeRegion(props.initialRegion)}
        mapPadding={
          padding && canSetPadding
            ? { ...padding, left: 0, right: 0 }
            : undefined
        }
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReadyMapKey(mapKey)}
        onRegionChangeComplete={(region) =>
          props.onRegionChange?.(toMapRegion(region))
        }
        onPress={({ nativeEvent }) => {
          // Android also reports a press on a marker to the map.
          if (nativeEvent.action !== 'marker-press') {
            props.onPress?.(toCoordinates(nativeEvent.coordinate));
          }
        }}
      >
        {props.circles?.map((circle) => (
          <Circle
            key={circle.id}
            center={toLatLng(circle.center)}
            radius={circle.radiusM}
            strokeWidth={2}
            strokeColor={circle.strokeColor}
            fillColor={circle.fillColor}
          />
        ))}
        {props.polylines?.map((polyline) => (
          <Polyline
            key={polyline.id}
            coordinates={polyline.points.map(toLatLng)}
            strokeWidth={4}
            strokeColor={polyline.color}
          />
        ))}
        {props.markers?.map((marker) => (
          <NativeMarker key={marker.id} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}
