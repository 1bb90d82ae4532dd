import 'leaflet/dist/leaflet.css';
import { toPng } from 'html-to-image';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
} from 'react';
import type { MapSurfaceProps } from '@/dependencies/MapComponents';
import { BASE_MAP_COLORS, drawBaseMap } from './drawBaseMap';
import { FakeUserLocationMarker } from './FakeUserLocationMarker';
import { LeafletMapContext } from './LeafletMapContext';
import { useLeafletInstance } from './useLeafletInstance';

const LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  isolation: 'isolate',
  background: 'transparent',
};
const ATTRIBUTION_STYLE: CSSProperties = {
  position: 'absolute',
  left: 0,
  margin: '6px 10px',
  font: '11px Inter_500Medium, sans-serif',
  pointerEvents: 'none',
};

export function FakeMapSurface({
  ref,
  testID,
  mapStyle,
  colorScheme,
  paddingTop = 0,
  paddingBottom = 0,
  isInteractive,
  showsUserLocation,
  onReady,
  onTilesLoaded,
  children,
  ...instanceProps
}: MapSurfaceProps) {
  const rootRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const containerRef = useRef<HTMLDivElement>(null);
  const { map, camera } = useLeafletInstance(containerRef, instanceProps) ?? {};
  const styleName = mapStyle === 'satellite' ? 'satellite' : colorScheme;

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (target, durationMs) => camera?.moveCamera(target, durationMs),
      async takeSnapshot() {
        if (!rootRef.current) throw new Error('takeSnapshot requires a mounted map.');
        return toPng(rootRef.current);
      },
    }),
    [camera],
  );

  useLayoutEffect(
    () => camera?.setPadding(paddingTop, paddingBottom),
    [camera, paddingTop, paddingBottom],
  );

  useLayoutEffect(() => {
    const canvas = canvasRef.current;
    if (!map || !canvas) return;
    const redrawCanvas = () => drawBaseMap(canvas, map, styleName);
    redrawCanvas();
    map.on('move resize', redrawCanvas);
    return () => void map.off('move resize', redrawCanvas);
  }, [map, styleName]);

  const handleReady = useEffectEvent(() => {
    onReady?.();
    onTilesLoaded?.();
  });
  useEffect(() => {
    if (map) handleReady();
  }, [map]);

  return (
    <div
      ref={rootRef}
      data-testid={testID}
      style={{ ...LAYER_STYLE, pointerEvents: isInteractive ? 'auto' : 'none' }}
    >
      <canvas ref={canvasRef} style={LAYER_STYLE} />
      <div ref={containerRef} style={LAYER_STYLE} />
      <div
        style={{
          ...ATTRIBUTION_STYLE,
          bottom: paddingBottom,
          color: BASE_MAP_COLORS[styleName].label,
        }}
      >
        Preview map
      </div>
      {map && (
        <LeafletMapContext value={map}>
          {showsUserLocation && <FakeUserLocationMarker />}
          {children}
        </LeafletMapContext>
      )}
    </div>
  );
}
