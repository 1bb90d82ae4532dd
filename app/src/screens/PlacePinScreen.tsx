import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Coordinates } from '@waft/core';
import { impactAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BackButton } from '@/components/layout/BackButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { MapBanner } from '@/components/map/MapBanner';
import { SearchPill } from '@/components/map/SearchPill';
import { ThemedMapSurface } from '@/components/map/ThemedMapSurface';
import { HighlightedPinIcon } from '@/components/pins/HighlightedPinIcon';
import { Button } from '@/components/ui/Button';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useStores } from '@/hooks/useRuntime';
import type { RootParamList } from '@/navigation/routes';
import { getContinentalCamera, MIN_LOADING_ZOOM, STREET_ZOOM } from '@/utils/camera';
import { isDraftPleasant } from '@/utils/reportDraft';

export function PlacePinScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootParamList, 'PlacePin'>) {
  const { map, reportDraft } = useStores();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isPleasant = useStore(reportDraft, isDraftPleasant);

  const { camera, moveCamera, surfaceProps } = useMapCamera(() => {
    const start = route.params.initialCenter ?? map.getState().center;
    return start
      ? { lat: start.lat, lon: start.lon, zoom: STREET_ZOOM }
      : getContinentalCamera(width);
  });
  const isZoomedOut = camera.zoom < MIN_LOADING_ZOOM;

  // A search from this screen moves this map too.
  useEffect(
    () =>
      map.subscribe(({ cameraTarget }, previous) => {
        if (!cameraTarget || cameraTarget === previous.cameraTarget) return;
        moveCamera({ lat: cameraTarget.lat, lon: cameraTarget.lon, zoom: STREET_ZOOM });
      }),
    [map, moveCamera],
  );

  function placePin({ lat, lon }: Coordinates) {
    if (isZoomedOut) return;
    void impactAsync();
    reportDraft.setState({ placedCoordinates: { lat, lon } });
    navigation.popTo('NewReport');
  }

  return (
    <View className="flex-1 bg-surface">
      <View className="flex-1">
        <ThemedMapSurface
          {...surfaceProps}
          testID="placement-map"
          isInteractive

          // "Use map center" can be pressed while the map is still decelerating.
          onCameraMove={surfaceProps.onCameraIdle}
          onLongPress={placePin}
        />
        {!isZoomedOut && (
          <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
            <HighlightedPinIcon kind={isPleasant ? 'pleasant' : 'unpleasant'} />
          </View>
        )}
        <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top: insets.top }}>
          <View className="flex-row gap-2 px-4 pb-1 pt-2">
            <BackButton isFloating />
            <SearchPill placeLabel={null} />
          </View>
          <MapBanner
            icon="hand-left-outline"
            message={
              isZoomedOut
                ? 'Search or zoom in to where you smell it.'
                : 'Long-press where you smell it, or move the map under the pin.'
            }
          />
        </View>
      </View>
      <BottomBar>
        <Button label="Use map center" isDisabled={isZoomedOut} onPress={() => placePin(camera)} />
      </BottomBar>
    </View>
  );
}
