import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import type { Camera, MapSurfaceHandle } from '@/dependencies/MapComponents';

const MOVE_DURATION_MS = 400;

/** Tracks the camera of one map surface, and moves it. */
export function useMapCamera(getInitialCamera: () => Camera) {
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const [initialCamera] = useState(getInitialCamera);
  const [camera, setCamera] = useState(initialCamera);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  const moveCamera = useLatestCallback((target: Camera) => {
    setCamera(target);
    if (isReady) surfaceRef.current?.moveCamera(target, isMotionReduced ? 0 : MOVE_DURATION_MS);
  });

  function handleReady() {
    setIsReady(true);
    // Applies a move made before the map was ready, and centers inside the padding.
    surfaceRef.current?.moveCamera(camera, 0);
  }

  return {
    camera,
    moveCamera,
    surfaceProps: { ref: surfaceRef, initialCamera, onReady: handleReady, onCameraIdle: setCamera },
  };
}
