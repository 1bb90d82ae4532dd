import type { ZipCode } from './gazetteerFile';

type ZipRange = [firstZip: string, lastZip: string];

/** The cities in which mail is addressed to a neighborhood, such as Roxbury Crossing. */
const NEIGHBORHOOD_ZIP_RANGES: { cityName: string; ranges: ZipRange[] }[] = [
  { cityName: 'Boston', ranges: [['02108', '02137']] },
  {
    cityName: 'Queens',
    ranges: [
      ['11004', '11005'],
      ['11101', '11109'],
      ['11351', '11436'],
      ['11691', '11697'],
    ],
  },
  {
    cityName: 'Los Angeles',
    ranges: [
      ['90001', '90068'],
      ['90272', '90272'],
      ['90291', '90291'],
      ['90293', '90293'],
      ['90710', '90710'],
      ['90731', '90734'],
      ['90744', '90744'],
      ['91040', '91042'],
      ['91303', '91316'],
      ['91324', '91335'],
      ['91342', '91345'],
      ['91352', '91352'],
      ['91356', '91356'],
      ['91364', '91371'],
      ['91401', '91436'],
      ['91601', '91608'],
    ],
  },
];

/** Returns the city or town that contains a ZIP code. */
export function getCityName({ key, townName }: Pick<ZipCode, 'key' | 'townName'>): string {
  const city = NEIGHBORHOOD_ZIP_RANGES.find(({ ranges }) =>
    ranges.some(([firstZip, lastZip]) => firstZip <= key && key <= lastZip),
  );
  return city?.cityName ?? townName;
}
