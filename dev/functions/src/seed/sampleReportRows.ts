import type { Coordinates, Emoji, SmellType } from '@waft/core';
import { DENVER, HOUSTON, PITTSBURGH } from '../sampleCities';

/** The distance and bearing are from the center of the row's area. */
export type SampleReportRow = [
  ageHours: number,
  smellType: SmellType,
  strength: number,
  distanceMiles: number,
  bearingDeg: number,
  ...emojis: Emoji[],
];

const DENVER_ROWS: SampleReportRow[] = [
  // These five share one grid point.
  [0.3, 'rotten', 4, 1.1, 25, '🤢'],
  [0.7, 'rotten', 5, 1.1, 25, '🥚', '😷'],
  [2.2, 'rotten', 4, 1.1, 25, '🤢', '🥚'],
  [25, 'sewage', 3, 1.1, 25],
  [73, 'rotten', 3, 1.1, 25, '🥚'],

  [1.2, 'rotten', 3, 1.5, 40],
  [1.7, 'coffee', 3, 2.9, 205, '☕'],
  [2.6, 'fuel', 2, 1.6, 105, '⛽'],
  [4, 'baking', 4, 3.6, 160, '🥐', '😋'],
  [6, 'animal', 4, 0.7, 250, '🐄'],
  [9, 'chemical', 3, 1.9, 35, '🧪'],
  [11, 'sewage', 4, 1.7, 350, '🚽', '😖'],
  [15, 'smoke', 2, 3.4, 285, '🔥'],
  [20, 'food', 3, 3.1, 215, '🍕'],
  [23, 'rotten', 4, 1.4, 15, '😷'],
  [24.5, 'rotten', 5, 1.3, 45, '🤮', '🥚'],
  [26, 'chemical', 4, 2.1, 50],
  [30, 'flowers', 2, 3.3, 168, '🌸'],
  [35, 'garbage', 3, 2.8, 70, '🗑️'],
  [46, 'animal', 3, 0.9, 235],
  [48, 'rotten', 4, 1.6, 20, '🥚'],
  [49, 'sewage', 5, 1.8, 355, '💩', '🤢'],
  [50, 'coffee', 4, 2.7, 210, '☕', '😍'],
  [55, 'fuel', 2, 1.3, 95],
  [62, 'other', 2, 4.2, 320, '🤔'],
  [71, 'rotten', 3, 2.3, 30],
  [74, 'fuel', 4, 2, 60, '🚚'],
  [79, 'baking', 3, 3.7, 158, '🍞'],
  [88, 'smoke', 3, 4.1, 110],
  [95, 'sewage', 3, 1.5, 340],
  [97, 'rotten', 5, 1.2, 10, '😵'],
  [103, 'flowers', 3, 4.3, 255, '🌹', '😌'],
  [112, 'garbage', 4, 3, 75, '😖'],
  [119, 'chemical', 2, 2.4, 20],
  [121, 'animal', 5, 0.8, 245, '🐄', '🤢'],
  [128, 'food', 4, 2.2, 190, '🍔', '😋'],
  [143, 'rotten', 2, 2.6, 5],
  [146, 'coffee', 2, 4, 225],
  [152, 'smoke', 4, 3.8, 300, '🔥', '🤧'],
  [160, 'other', 3, 4.4, 130, '🦨'],

  // 8 days old, so the map must not show it.
  [192, 'garbage', 5, 0.5, 150, '🐟'],
];

const PITTSBURGH_ROWS: SampleReportRow[] = [
  [0.5, 'rotten', 5, 3.6, 100, '🥚', '😷'],
  [1.4, 'chemical', 4, 3.9, 115, '🧪'],
  [2.1, 'rotten', 4, 2.8, 120],
  [5, 'coffee', 3, 1.1, 45, '☕'],
  [13, 'smoke', 3, 2.4, 170, '🔥'],
  [24, 'rotten', 4, 4.2, 95, '🤢'],
  [27, 'baking', 4, 2.6, 50, '🍪', '😊'],
  [47, 'sewage', 3, 3.3, 315, '🚽'],
  [72, 'chemical', 3, 3.5, 130],
  [98, 'fuel', 2, 1.5, 260],
  [125, 'flowers', 3, 2.5, 92, '🌸'],
  [145, 'rotten', 3, 4.4, 110],
];

const HOUSTON_ROWS: SampleReportRow[] = [
  [0.8, 'chemical', 4, 4.1, 105, '🧪', '😷'],
  [1.9, 'fuel', 3, 3.7, 95, '⛽'],
  [2.5, 'chemical', 5, 4.4, 112, '🤢'],
  [7, 'coffee', 4, 1.9, 125, '☕', '😍'],
  [18, 'sewage', 3, 3.2, 80],
  [29, 'food', 4, 2.2, 235, '🍖'],
  [44, 'garbage', 3, 3.5, 30, '🗑️'],
  [52, 'rotten', 4, 4.3, 98, '🥚'],
  [77, 'smoke', 2, 2.7, 350],
  [101, 'flowers', 2, 3.1, 205, '🌿'],
  [122, 'chemical', 3, 3.9, 120],
  [150, 'fuel', 4, 2.9, 88, '🚚'],
];

/** Every row is invented. */
export const SAMPLE_AREAS: { center: Coordinates; rows: SampleReportRow[] }[] = [
  { center: DENVER, rows: DENVER_ROWS },
  { center: PITTSBURGH, rows: PITTSBURGH_ROWS },
  { center: HOUSTON, rows: HOUSTON_ROWS },
];
