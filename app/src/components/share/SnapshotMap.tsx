import { SECOND_MS, type Area } from '@waft/core';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { MapPins } from '@/components/map/MapPins';
import { RadiusRing } from '@/components/map/RadiusRing';
import { ThemedMapSurface } from '@/components/map/ThemedMapSurface';
import type { MapSurfaceHandle } from '@/dependencies/MapComponents';
import { getRadiusCamera, type Size } from '@/utils/camera';
import type { FacilityItem, ReportItem } from '@/utils/mapItem';

/** Markers are rasterized some time after the tiles load, and no event reports it. */
const MARKER_RENDER_DELAY_MS = 600;
const SNAPSHOT_TIMEOUT_MS = 12 * SECOND_MS;
/** Keeps a pin at the edge of the radius inside the image. */
const EDGE_MARGIN = 18;

interface SnapshotMapProps {
  area: Area;
  size: Size;
  facilities: FacilityItem[];
  ownReports: ReportItem[];
  onSnapshot: (imageUri: string) => void;
  onError: () => void;
}

/**
 * A snapshot captures everything on a map, so the share image has a map of its own, with no
 * other contributor's pin and no location dot. It takes one snapshot after it mounts.
 */
export function SnapshotMap({
  area,
  size,
  facilities,
  ownReports,
  onSnapshot,
  onError,
}: SnapshotMapProps) {
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const [areTilesLoaded, setAreTilesLoaded] = useState(false);
  const camera = useMemo(
    () => getRadiusCamera(area, area.radiusMiles, size.height - 2 * EDGE_MARGIN),
    [area, size.height],
  );

  const reportTimeout = useEffectEvent(onError);
  useEffect(() => {
    const timer = setTimeout(() => reportTimeout(), SNAPSHOT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const takeSnapshot = useEffectEvent(() =>
    surfaceRef.current?.takeSnapshot().then(onSnapshot, onError),
  );
  useEffect(() => {
    if (!areTilesLoaded) return;
    const timer = setTimeout(() => void takeSnapshot(), MARKER_RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [areTilesLoaded]);

  return (
    <ThemedMapSurface
      ref={surfaceRef}
      testID="share-map"
      initialCamera={camera}
      isInteractive={false}
      onTilesLoaded={() => setAreTilesLoaded(true)}
    >
      <RadiusRing {...area} />
      <MapPins reports={ownReports} facilities={facilities} camera={camera} {...size} />
    </ThemedMapSurface>
  );
}
