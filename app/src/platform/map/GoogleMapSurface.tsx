import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type Camera as GoogleCamera,
  type Details,
  type Region,
} from 'react-native-maps';
import type { Camera, MapSurfaceProps } from '@/dependencies/MapComponents';
import { getRegionCamera } from './getRegionCamera';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';
import { isSameCamera } from './isSameCamera';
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
  onCameraMove,
  onCameraIdle,
  onPress,
  onLongPress,
  children,
}: MapSurfaceProps) {
  const mapRef = useRef<MapView>(null);
  const widthRef = useRef(useWindowDimensions().width);
  const animationTargetRef = useRef<Camera | null>(null);
  const isReadyRef = useRef(false);
  const isSatellite = mapStyle === 'satellite';

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs) {
        animationTargetRef.current = durationMs === 0 ? null : camera;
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

  function hasSize(region: Region): boolean {
    return widthRef.current > 0 && region.longitudeDelta !== 0;
  }

  function handleRegionChange(region: Region) {
    if (hasSize(region)) onCameraMove?.(getRegionCamera(region, widthRef.current));
  }

  function handleRegionChangeComplete(region: Region, { isGesture }: Details) {
    if (!hasSize(region)) return;
    const camera = getRegionCamera(region, widthRef.current);
    const target = animationTargetRef.current;
    animationTargetRef.current = null;

    // On Android, a change of mapPadding cancels a running animation.
    const isCanceled = target && isGesture === false && !isSameCamera(camera, target);
    if (isCanceled) mapRef.current?.setCamera(toGoogleCamera(target));
    else onCameraIdle?.(camera);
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
      onRegionChange={handleRegionChange}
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
