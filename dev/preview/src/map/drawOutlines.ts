import type { Position } from 'geojson';
import { CRS, latLng, type Point } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import states from 'us-atlas/states-10m.json';
import countries from 'world-atlas/countries-50m.json';
import type { StreetColors } from '@/platform/map/streetColors';

function toSvgPath(ring: Position[]): string {
  const crossesAntimeridian = ring.some(([lon = 0]) => lon > 179);
  const points = ring.map(([lon = 0, lat = 0]) => {
    const unwrappedLon = crossesAntimeridian && lon < 0 ? lon + 360 : lon;
    const { x, y } = CRS.EPSG3857.latLngToPoint(latLng(lat, unwrappedLon), 0);
    return `${x} ${y}`;
  });
  return `M${points.join('L')}Z`;
}

/** Returns the outlines in the pixel coordinates of zoom 0. */
function buildPath(topology: Topology, collection: GeometryCollection): Path2D {
  const rings = feature(topology, collection).features.flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return geometry.coordinates;
    return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [];
  });
  return new Path2D(rings.map(toSvgPath).join(''));
}

const COUNTRIES_PATH = buildPath(countries, countries.objects.countries);
const STATES_PATH = buildPath(states, states.objects.states);

/** `origin` is the top left corner of the canvas in the pixel coordinates of `zoom`. */
export function drawOutlines(
  context: CanvasRenderingContext2D,
  origin: Point,
  zoom: number,
  colors: StreetColors,
): void {
  const scale = 2 ** zoom;
  context.translate(-origin.x, -origin.y);
  context.scale(scale, scale);
  context.fillStyle = colors.land;
  context.fill(COUNTRIES_PATH);
  context.fill(STATES_PATH);
  context.strokeStyle = colors.boundary;
  context.lineWidth = 0.75 / scale;
  context.stroke(STATES_PATH);
}
