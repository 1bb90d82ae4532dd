import type { Place } from '@waft/core';
import { IconTile } from '@/components/ui/IconTile';
import { PressableRow } from '@/components/ui/PressableRow';
import type { IconName } from '@/theme/fonts';

const KIND_CONTENT: Record<Place['kind'], { label: string; icon: IconName }> = {
  city: { label: 'City', icon: 'business-outline' },
  zip: { label: 'ZIP code', icon: 'mail-outline' },
  address: { label: 'Address', icon: 'location-outline' },
  current: { label: 'Current location', icon: 'locate-outline' },
};

interface PlaceRowProps {
  place: Place;
  isRecent?: boolean;
  onSelect: (place: Place) => void;
}

export function PlaceRow({ place, isRecent = false, onSelect }: PlaceRowProps) {
  const { label, icon } = KIND_CONTENT[place.kind];
  return (
    <PressableRow
      leading={
        isRecent ? <IconTile icon="time-outline" tone="neutral" /> : <IconTile icon={icon} />
      }
      title={place.label}
      subtitle={label}
      trailing={null}
      onPress={() => onSelect(place)}
    />
  );
}
