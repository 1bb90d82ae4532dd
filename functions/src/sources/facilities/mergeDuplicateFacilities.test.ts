import { getDestination, METERS_PER_MILE } from '@waft/core';
import { DENVER } from '../../../test/sources/sourceFactories';
import { mergeDuplicateFacilities } from './mergeDuplicateFacilities';

const PLANT = {
  id: '1',
  name: 'Heron Bend WWTP 1',
  category: 'wastewater',
  address: '6100 Outfall Rd, Denver, CO',
  programs: ['Air'],
  ...DENVER,
};

function buildNeighbor(distanceMeters, overrides = {}) {
  return {
    ...PLANT,
    id: '2',
    name: 'Heron Bend Wastewater Treatment Plant',
    address: 'Denver, CO',
    programs: ['Air', 'Water'],
    ...getDestination(DENVER, distanceMeters / METERS_PER_MILE, 45),
    ...overrides,
  };
}

test('merges two ids of one plant under the lower id, with the programs of both', () => {
  expect(mergeDuplicateFacilities([buildNeighbor(195), PLANT])).toEqual([
    { ...PLANT, programs: ['Air', 'Water'] },
  ]);
});

test('merges two names at one street address', () => {
  const neighbor = buildNeighbor(450, { name: 'North Yard', address: '6100 Outfall Road, CO' });

  expect(mergeDuplicateFacilities([PLANT, neighbor])).toHaveLength(1);
});

test('lists a repeated id once', () => {
  expect(mergeDuplicateFacilities([PLANT, buildNeighbor(5000, { id: '1' })])).toEqual([PLANT]);
});

test.each([
  ['over 200 m away', buildNeighbor(205)],
  ['of another category', buildNeighbor(50, { category: 'landfill' })],
  ['that shares only generic words', buildNeighbor(50, { name: 'Otter Slough WWTP' })],
  ['with another plant number', buildNeighbor(50, { name: 'Heron Bend WWTP 2' })],
])('keeps a neighbor %s', (_case, neighbor) => {
  expect(mergeDuplicateFacilities([PLANT, neighbor])).toEqual([PLANT, neighbor]);
});
