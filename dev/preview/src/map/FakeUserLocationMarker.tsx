import type { Coordinates } from '@waft/core';
import { useEffect, useState } from 'react';
import { browserLocation } from '../browserLocation';
import { FakeMapMarker } from './FakeMapMarker';

const SIZE_PT = 18;
const DOT_STYLE = {
  width: SIZE_PT,
  height: SIZE_PT,
  border: '3px solid white',
  borderRadius: '50%',
  background: '#3B82F6',
  boxShadow: '0 0 0 8px #3B82F633',
};

export function FakeUserLocationMarker() {
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    browserLocation.getCurrentPosition().then(setPosition, () => setPosition(null));
  }, []);

  if (!position) return null;
  return (
    <FakeMapMarker {...position} size={SIZE_PT} zIndex={0} accessibilityLabel="Your location">
      <div style={DOT_STYLE} />
    </FakeMapMarker>
  );
}
