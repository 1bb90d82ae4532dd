import type { Coordinates } from '@waft/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import type { Camera } from '@/dependencies/MapComponents';
import { createUnlabeledCenter, type AreaCenter, type CameraTarget } from '@/stores/map.store';
import {
  getContinentalCamera,
  getRadiusCamera,
  shiftCameraSouth,
  shouldReloadArea,
  STREET_ZOOM,
} from '@/utils/camera';
import { isInArea } from '@/utils/mapItem';
import { useAreaData } from './useAreaData';
import { useMapCamera } from './useMapCamera';
import { useRuntime } from './useRuntime';

const RELOAD_DEBOUNCE_MS = 600;

interface MapGeometry {
  /** The height in pt of the map between its overlays. */
  visibleHeight: number;
  /** How far in pt above the camera center a selected pin must be to clear its sheet. */
  selectionOffset: number;
}

/** Moves the home map's camera for the map store, and reloads the area after the user pans. */
export function useAreaCamera({ visibleHeight, selectionOffset }: MapGeometry) {
  const { stores, areaCacheService } = useRuntime();
  const { isOffline, isShowingCache } = useAreaData();
  const { width } = useWindowDimensions();
  const cameraTarget = useStore(stores.map, (state) => state.cameraTarget);
  const radiusMiles = useStore(stores.settings, (state) => state.radiusMiles);

  function getAreaCamera(center: Coordinates): Camera {
    return getRadiusCamera(center, radiusMiles, Math.min(width, visibleHeight));
  }

  const { camera, moveCamera, surfaceProps } = useMapCamera(() =>
    cameraTarget ? getAreaCamera(cameraTarget) : getContinentalCamera(width),
  );

  /** Offline, a pan into the cached circle returns to it, since no other center has data. */
  function getCenterToLoad(coordinates: Coordinates): AreaCenter {
    const savedCenter = isOffline ? areaCacheService.getSavedCenter() : null;
    if (savedCenter && isInArea(coordinates, { ...savedCenter, radiusMiles })) return savedCenter;
    return createUnlabeledCenter(coordinates);
  }

  // Moves that the app makes, such as to a selected pin, must not reload the area.
  const lastAppCameraRef = useRef<Camera | null>(null);
  const reloadAfterPan = useDebouncedCallback((idleCamera: Camera) => {
    const { center } = stores.map.getState();
    if (!isShowingCache && shouldReloadArea(idleCamera, [center, lastAppCameraRef.current])) {
      lastAppCameraRef.current = null;
      stores.map.setState({ center: getCenterToLoad(idleCamera) });
    }
  }, RELOAD_DEBOUNCE_MS);

  const moveWithoutReload = useLatestCallback((target: Camera) => {
    lastAppCameraRef.current = target;
    moveCamera(target);
  });

  const showTarget = useEffectEvent(({ lat, lon, zoom, isSelection }: CameraTarget) => {
    const zooms = {
      radius: getAreaCamera({ lat, lon }).zoom,
      street: Math.max(camera.zoom, STREET_ZOOM),
      current: camera.zoom,
    };
    moveWithoutReload(
      shiftCameraSouth({ lat, lon, zoom: zooms[zoom] }, isSelection ? selectionOffset : 0),
    );
  });

  useEffect(() => {
    const { center } = stores.map.getState();
    if (center) showTarget({ ...center, zoom: 'radius' });
  }, [radiusMiles, stores]);

  useEffect(() => {
    if (cameraTarget) showTarget(cameraTarget);
  }, [cameraTarget]);

  // Also runs on reconnect, to load the area that the user panned to while offline.
  useEffect(() => void reloadAfterPan(camera), [camera, isShowingCache, reloadAfterPan]);

  return { camera, moveWithoutReload, surfaceProps };
}
