import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type Camera as GoogleCamera,
  type Region,
} from 'react-native-maps';
import type { Camera, MapSurfaceProps } from '@/dependencies/MapComponents';
import { getRegionCamera } from './getRegionCamera';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';
import { MAX_ZOOM, MIN_ZOOM } from './mapSettings';

function toGoogleCamera({ lat, lon, zoom }: Camera): GoogleCamera {
  return { center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 };
}

export function GoogleMapSurface({
  ref,
  testID,
  initialCamera,
  mapStyle,
  colorScheme,
  paddingTop = 0,
  paddingBottom = 0,
  isInteractive,
  showsUserLocation = false,
  onReady,
  onTilesLoaded,
  onCameraIdle,
  onPress,
  onLongPress,
  children,
}: MapSurfaceProps) {
  const mapRef = useRef<MapView>(null);
  const widthRef = useRef(useWindowDimensions().width);
  const isReadyRef = useRef(false);
  const isSatellite = mapStyle === 'satellite';

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs) {
        // animateCamera replaces a duration of 0 with 500.
        if (durationMs === 0) mapRef.current?.setCamera(toGoogleCamera(camera));
        else mapRef.current?.animateCamera(toGoogleCamera(camera), { duration: durationMs });
      },
      async takeSnapshot() {
        if (!mapRef.current) throw new Error('takeSnapshot requires a mounted map.');
        // With a size, Android stretches the image. With result 'file', iOS leaves it in Documents.
        const base64 = await mapRef.current.takeSnapshot({ format: 'png', result: 'base64' });
        return `data:image/png;base64,${base64}`;
      },
    }),
    [],
  );

  function handleMapReady() {
    // Android repeats the event whenever the view is attached again, such as after navigation.
    if (isReadyRef.current) return;
    isReadyRef.current = true;
    onReady?.();
  }

  function handleRegionChangeComplete(region: Region) {
    const hasSize = widthRef.current > 0 && region.longitudeDelta !== 0;
    if (hasSize) onCameraIdle?.(getRegionCamera(region, widthRef.current));
  }

  return (
    <MapView
      ref={mapRef}
      testID={testID}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={toGoogleCamera(initialCamera)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      // Android reads userInterfaceStyle only once, so customMapStyle alone applies colorScheme.
      userInterfaceStyle="light"
      customMapStyle={GOOGLE_MAP_STYLES[isSatellite ? 'satellite' : colorScheme]}
      mapPadding={{ top: paddingTop, right: 0, bottom: paddingBottom, left: 0 }}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsUserLocation={showsUserLocation}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onMapReady={handleMapReady}
      onMapLoaded={() => onTilesLoaded?.()}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={({ nativeEvent }) => {
        // A marker's press event bubbles to the map.
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {children}
    </MapView>
  );
}
