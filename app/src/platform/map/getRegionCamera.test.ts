import { getRegionCamera } from './getRegionCamera';

const REGION = { latitude: 0, longitude: -100, latitudeDelta: 1, longitudeDelta: 1 };

test.each([
  { longitudeDelta: 90, widthPt: 256, expectedZoom: 2 },
  { longitudeDelta: 90, widthPt: 512, expectedZoom: 3 },
  { longitudeDelta: 0.18936, widthPt: 390, expectedZoom: 11.5 },
])(
  '$longitudeDelta° across $widthPt pt is zoom $expectedZoom',
  ({ longitudeDelta, widthPt, expectedZoom }) => {
    expect(getRegionCamera({ ...REGION, longitudeDelta }, widthPt).zoom).toBeCloseTo(
      expectedZoom,
      3,
    );
  },
);

test('returns the latitude at the center of the view', () => {
  // The tile rows of zoom 3 have edges at 0°, 40.9799° and 66.5133°.
  const region = { ...REGION, latitude: 66.5133 / 2, latitudeDelta: 66.5133 };

  expect(getRegionCamera(region, 256).lat).toBeCloseTo(40.9799, 3);
});

test.each([
  ['iOS', { longitude: 190, longitudeDelta: 45 }],
  ['Android', { longitude: -170, longitudeDelta: -315 }],
])('normalizes a region across the antimeridian as %s reports it', (_platform, region) => {
  expect(getRegionCamera({ ...REGION, ...region }, 256)).toMatchObject({ lon: -170, zoom: 3 });
});
