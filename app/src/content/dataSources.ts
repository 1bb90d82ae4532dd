import type { InfoSection } from './InfoSection';

export const DATA_SOURCES: InfoSection[] = [
  {
    icon: 'business-outline',
    title: 'Facilities',
    body: 'US Environmental Protection Agency, Enforcement and Compliance History Online (ECHO). Waft assigns each category from the industry codes and name on record.',
    link: { label: 'echo.epa.gov', url: 'https://echo.epa.gov' },
  },
  {
    icon: 'trail-sign-outline',
    title: 'Superfund sites and brownfields',
    body: 'US Environmental Protection Agency, Cleanups in My Community and the National Priorities List.',
    link: { label: 'epa.gov/cleanups', url: 'https://www.epa.gov/cleanups/cleanups-my-community' },
  },
  {
    icon: 'compass-outline',
    title: 'Wind',
    body: 'National Weather Service observations from the nearest reporting station.',
    link: { label: 'weather.gov', url: 'https://www.weather.gov' },
  },
  {
    icon: 'leaf-outline',
    title: 'Air quality',
    body: 'Federal, state, local and tribal air agencies, through the EPA AirNow program. The data is preliminary and not for regulatory decisions.',
    link: { label: 'airnow.gov', url: 'https://www.airnow.gov' },
  },
  {
    icon: 'search-outline',
    title: 'Place names and ZIP codes',
    body: 'GeoNames, licensed under CC BY 4.0. Waft combines and filters the data.',
    link: { label: 'geonames.org', url: 'https://www.geonames.org' },
  },
  {
    icon: 'location-outline',
    title: 'Addresses and boundaries',
    body: 'US Census Bureau geocoder, ZIP code areas and national boundary, with country borders from the Rapid editor’s country-coder.',
    link: { label: 'census.gov', url: 'https://geocoding.geo.census.gov' },
  },
  {
    icon: 'map-outline',
    title: 'Map and satellite imagery',
    body: 'Google Maps.',
    link: { label: 'Google Maps terms', url: 'https://maps.google.com/help/terms_maps/' },
  },
];
