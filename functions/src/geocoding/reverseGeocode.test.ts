import { getGazetteer } from '../../test/getGazetteer';
import { reverseGeocode } from './reverseGeocode';

test.each([
  ['Elyria-Swansea', 39.7877, -104.9611, 'Denver, CO'],
  ['Central Park in Denver', 39.77, -104.885, 'Denver, CO'],
  ['Squirrel Hill', 40.438, -79.923, 'Pittsburgh, PA'],
  ['Manchester in Houston', 29.719, -95.27, 'Houston, TX'],
  ['Bridgeport in Chicago', 41.838, -87.651, 'Chicago, IL'],
  ['Roxbury', 42.325, -71.095, 'Boston, MA'],
  ['Van Nuys', 34.187, -118.449, 'Los Angeles, CA'],
  ['Times Square', 40.758, -73.9855, 'New York, NY'],
  ['Rego Park', 40.726, -73.862, 'Queens, NY'],
  ['the Outer Sunset', 37.755, -122.494, 'San Francisco, CA'],
  ['the center of Commerce City', 39.8083, -104.9339, 'Commerce City, CO'],
  ['Seal Beach', 33.7414, -118.1048, 'Seal Beach, CA'],
  ['Clairton', 40.2923, -79.8817, 'Clairton, PA'],
  ['downtown Fargo', 46.877, -96.79, 'Fargo, ND'],
  ['Elko', 40.8324, -115.7631, 'Elko, NV'],
  ['Old San Juan', 18.4666, -66.118, 'San Juan, PR'],
  ['Attu, across the antimeridian', 52.9, 172.91, 'Adak, AK'],
])('labels %s (%d, %d) as %s', async (_name, lat, lon, label) => {
  expect(await reverseGeocode({ getGazetteer }, { lat, lon })).toEqual({
    isInCoverage: true,
    label,
  });
});

test.each([
  ['Windsor', 42.3173, -83.0353],
  ['the Atlantic off New Jersey', 39.5, -73.65],
])('gives no label for %s', async (_name, lat, lon) => {
  expect(await reverseGeocode({ getGazetteer }, { lat, lon })).toEqual({
    isInCoverage: false,
    label: null,
  });
});
