import type { MapStyleElement } from 'react-native-maps';
import { STREET_COLORS, type StreetColors } from './streetColors';

const HIDDEN_POINTS_OF_INTEREST: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

function createStreetStyle(colors: StreetColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.boundary }],
    },
    { featureType: 'administrative.land_parcel', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.highway }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: colors.highway }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    ...HIDDEN_POINTS_OF_INTEREST,
  ];
}

/** Satellite has a style too, because Android keeps the previous style when the prop is unset. */
export const GOOGLE_MAP_STYLES = {
  light: createStreetStyle(STREET_COLORS.light),
  dark: createStreetStyle(STREET_COLORS.dark),
  satellite: HIDDEN_POINTS_OF_INTEREST,
};
