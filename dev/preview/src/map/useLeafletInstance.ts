import type { Coordinates } from '@waft/core';
import { Map as LeafletMap } from 'leaflet';
import { useEffectEvent, useLayoutEffect, useState, type RefObject } from 'react';
import type { MapSurfaceProps } from '@/dependencies/MapComponents';
import { MAX_ZOOM, MIN_ZOOM } from '@/platform/map/mapSettings';
import { addPressListeners } from './addPressListeners';
import { PaddedCamera } from './PaddedCamera';

const MAP_OPTIONS = {
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  zoomSnap: 0,
  // The base map is redrawn on `move`, which a CSS zoom animation does not emit.
  zoomAnimation: false,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  keyboard: false,
};

/** Creates a Leaflet map in the container and forwards its events to the callbacks in `props`. */
export function useLeafletInstance(
  containerRef: RefObject<HTMLDivElement | null>,
  props: Pick<
    MapSurfaceProps,
    'initialCamera' | 'onCameraMove' | 'onCameraIdle' | 'onPress' | 'onLongPress'
  >,
) {
  const [initialCamera] = useState(props.initialCamera);
  const [instance, setInstance] = useState<{ map: LeafletMap; camera: PaddedCamera }>();
  const handleMove = useEffectEvent((camera: PaddedCamera) =>
    props.onCameraMove?.(camera.getCamera()),
  );
  const handleMoveEnd = useEffectEvent((camera: PaddedCamera) =>
    props.onCameraIdle?.(camera.getCamera()),
  );
  const handlePress = useEffectEvent(() => props.onPress?.());
  const handleLongPress = useEffectEvent((point: Coordinates) => props.onLongPress?.(point));

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = new LeafletMap(container, MAP_OPTIONS);
    const camera = new PaddedCamera(map);
    const createdInstance = { map, camera };
    camera.moveCamera(initialCamera, 0);
    map.on('move', () => handleMove(camera));
    map.on('moveend', () => handleMoveEnd(camera));
    addPressListeners(
      map,
      () => handlePress(),
      (point) => handleLongPress(point),
    );

    const resizeObserver = new ResizeObserver(() => {
      // An inactive screen has no size.
      if (container.clientWidth === 0) return;
      map.invalidateSize();
      setInstance(createdInstance);
    });
    resizeObserver.observe(container);

    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, [containerRef, initialCamera]);

  return instance;
}
