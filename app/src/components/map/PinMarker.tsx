import { memo } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/pins/CountBadge';
import { PinIcon } from '@/components/pins/PinIcon';
import { useRuntime } from '@/hooks/useRuntime';
import { PENDING_PIN_OPACITY } from '@/theme/colors';
import type { Pin } from '@/utils/pin';
import { MARKER_Z_INDEXES } from './markerZIndexes';

const ITEM_MARKER_SIZE = 44;
const CLUSTER_MARKER_SIZE = 52;
const ICON_SIZES = { report: 34, facility: 30, site: 32 };

interface PinMarkerProps {
  pin: Pin;
  onPress: (pinId: string) => void;
}

/** `pin.id` encodes the pin's appearance, so only its position can differ. */
function arePropsEqual(previous: PinMarkerProps, { pin, onPress }: PinMarkerProps): boolean {
  const { id, lat, lon } = previous.pin;
  return id === pin.id && lat === pin.lat && lon === pin.lon && previous.onPress === onPress;
}

export const PinMarker = memo(function PinMarker({ pin, onPress }: PinMarkerProps) {
  const { Marker } = useRuntime().dependencies.map;
  const isCluster = pin.itemCount > 1;
  const size = isCluster ? CLUSTER_MARKER_SIZE : ITEM_MARKER_SIZE;

  return (
    <Marker
      lat={pin.lat}
      lon={pin.lon}
      size={size}
      zIndex={MARKER_Z_INDEXES[pin.layer]}
      accessibilityLabel={pin.label}
      onPress={() => onPress(pin.id)}
    >
      <View
        className="items-center justify-center"
        style={{ width: size, height: size, opacity: pin.isPending ? PENDING_PIN_OPACITY : 1 }}
      >
        <PinIcon kind={pin.kind} size={ICON_SIZES[pin.layer]} />
        {isCluster && <CountBadge count={pin.itemCount} />}
      </View>
    </Marker>
  );
}, arePropsEqual);
