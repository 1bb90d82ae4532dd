import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Coordinates } from '@waft/core';
import CheapRuler from 'cheap-ruler';
import { feature } from 'topojson-client';
import nationJson from 'us-atlas/nation-10m.json';
import { z } from 'zod';
import { createLazyGetter } from '../createLazyGetter';

/** Includes the piers, keys and harbors that the 1:10,000,000 outline omits. */
const SHORE_MARGIN_KM = 15;

const positionSchema = z.tuple([z.number(), z.number()]);
const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  arcs: z.number().array().array().array(),
});
const topologySchema = z.object({
  type: z.literal('Topology'),
  transform: z.object({ scale: positionSchema, translate: positionSchema }),
  arcs: positionSchema.array().array(),
  objects: z.object({
    nation: z.object({
      type: z.literal('GeometryCollection'),
      geometries: z.tuple([multiPolygonSchema]),
    }),
  }),
});

const getLand = createLazyGetter(() => {
  const topology = topologySchema.parse(nationJson);
  const { geometry } = feature(topology, topology.objects.nation.geometries[0]);
  return { geometry, rings: positionSchema.array().array().parse(geometry.coordinates.flat()) };
});

/** Returns whether the point is on US land or within `SHORE_MARGIN_KM` of its outline. */
export function isNearUsLand({ lat, lon }: Coordinates): boolean {
  const { geometry, rings } = getLand();
  const position: [number, number] = [lon, lat];
  if (booleanPointInPolygon(position, geometry)) return true;

  const ruler = new CheapRuler(lat, 'kilometers');
  return rings.some(
    (ring) => ruler.distance(position, ruler.pointOnLine(ring, position).point) <= SHORE_MARGIN_KM,
  );
}
