import { isInCoverage } from './isInCoverage';

test.each([
  ['Denver', 39.7877, -104.9611],
  ['Washington, DC', 38.8977, -77.0365],
  ['Honolulu', 21.3069, -157.8583],
  ['Key West, Duval St', 24.5551, -81.801],
  ['Key West, southern tip', 24.5465, -81.7975],
  ['Manhattan, Battery Park', 40.7033, -74.017],
  ['Manhattan, Pier 86', 40.7645, -73.9996],
  ['Detroit, Hart Plaza', 42.3277, -83.0445],
  ['El Paso, Segundo Barrio', 31.752, -106.483],
  ['Adak', 51.88, -176.6581],
  ['Attu', 52.9, 172.91],
  ['Guam', 13.4757, 144.7489],
  ['Saipan', 15.2123, 145.7545],
  ['Pago Pago', -14.2781, -170.7025],
  ['Old San Juan', 18.4666, -66.118],
  ['Charlotte Amalie', 18.3419, -64.9307],
])('includes %s', async (_name, lat, lon) => {
  expect(await isInCoverage({ lat, lon })).toBe(true);
});

test.each([
  ['Windsor', 42.3173, -83.0353],
  ['Ciudad Juárez', 31.7386, -106.487],
  ['Road Town, British Virgin Islands', 18.4286, -64.6185],
  ['London', 51.5072, -0.1276],
  ['the Atlantic off New Jersey', 39.5, -73.65],
  ['the Gulf of Alaska', 58, -145],
  ['the origin', 0, 0],
  ['the North Pole', 90, 0],
  ['the antimeridian', 0, 180],
])('excludes %s', async (_name, lat, lon) => {
  expect(await isInCoverage({ lat, lon })).toBe(false);
});
