import type { Coordinates } from '@waft/core';
import type { ComponentType, ReactNode, Ref } from 'react';

/** The center of the map inside its padding. At `zoom` 0 the world is 256 pt wide. */
export interface Camera extends Coordinates {
  zoom: number;
}

export interface MapSurfaceHandle {
  /** Call after `onReady`. A `durationMs` of 0 moves without animation. */
  moveCamera: (camera: Camera, durationMs: number) => void;
  /** Returns the visible map, with its markers and attribution, as a data URI. */
  takeSnapshot: () => Promise<string>;
}

/** The surface fills its parent, with north up and no tilt. */
export interface MapSurfaceProps {
  ref?: Ref<MapSurfaceHandle>;
  testID: string;
  initialCamera: Camera;
  mapStyle: 'street' | 'satellite';
  colorScheme: 'light' | 'dark';
  /** Height in pt that overlays cover. The camera center and the attribution stay clear of it. */
  paddingTop?: number;
  paddingBottom?: number;
  isInteractive: boolean;
  showsUserLocation?: boolean;
  onReady?: () => void;
  onTilesLoaded?: () => void;
  /** Called on every frame of a movement. */
  onCameraMove?: (camera: Camera) => void;
  /** Called when the camera stops, after a gesture or `moveCamera`. */
  onCameraIdle?: (camera: Camera) => void;
  /** Not called for a press on a marker. */
  onPress?: () => void;
  onLongPress?: (coordinates: Coordinates) => void;
  children?: ReactNode;
}

/** The marker may rasterize `children` once: change its `key` to change its appearance. */
export interface MapMarkerProps extends Coordinates {
  /** Side length in pt of the square, centered on the coordinates, that centers `children`. */
  size: number;
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
  children: ReactNode;
}

export interface MapCircleProps extends Coordinates {
  radiusMeters: number;
  strokeColor: string;
}

export interface MapComponents {
  Surface: ComponentType<MapSurfaceProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
}
