import { memo, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Camera } from '@/dependencies/MapComponents';
import type { Size } from '@/utils/camera';
import { createClusterIndex, type IndexedPin } from '@/utils/createClusterIndex';
import { layOutPins } from '@/utils/layOutPins';
import type { FacilityItem, ReportItem, SiteItem } from '@/utils/mapItem';
import { PinMarker } from './PinMarker';

interface MapPinsProps extends Size {
  reports: ReportItem[];
  facilities: FacilityItem[];
  sites?: SiteItem[];
  camera: Camera;
  onPinPress?: (pin: IndexedPin) => void;
}

/** Clusters each layer's items and draws the pins that are in view. */
export const MapPins = memo(function MapPins({
  reports,
  facilities,
  sites,
  camera,
  width,
  height,
  onPinPress,
}: MapPinsProps) {
  const reportIndex = useMemo(() => createClusterIndex('report', reports), [reports]);
  const facilityIndex = useMemo(() => createClusterIndex('facility', facilities), [facilities]);
  const siteIndex = useMemo(() => createClusterIndex('site', sites ?? []), [sites]);
  const pins = layOutPins([reportIndex, facilityIndex, siteIndex], camera, { width, height });

  const handlePress = useLatestCallback((pinId: string) => {
    const pin = pins.find(({ id }) => id === pinId);
    if (pin) onPinPress?.(pin);
  });

  return pins.map((pin) => <PinMarker key={pin.id} pin={pin} onPress={handlePress} />);
});
