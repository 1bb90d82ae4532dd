import type { Bounds } from 'leaflet';
import type { StreetColors } from '@/platform/map/streetColors';

/** One invented town repeats over the whole map. Its coordinates are pixels at TOWN_ZOOM. */
const TOWN_ZOOM = 11;
const TOWN_SIZE = 384;
const BLOCK_SIZE = 6;
const SMALL_PARK_COUNT = 110;
const MIN_STREET_SPACING_PT = 12;

const RIVER = new Path2D('M300 0C280 60 262 110 236 160S150 230 170 280S320 324 300 384');
const HIGHWAYS = new Path2D(
  'M0 204C90 194 150 222 240 218S330 210 384 204M84 0C80 120 96 250 84 384',
);
const PARKS = new Path2D(
  'M24 72h48v48h-48zM264 240h72v48h-72zM144 24h48v24h-48zM312 120h24v48h-24zM120 144h48v24h-48zM24 288h48v24h-48zM120 336h72v24h-72z',
);
const LAKE = new Path2D('M288 256c8-9 26-7 30 3s-6 18-18 17s-18-11-12-20z');
const STREET_GRIDS = [
  { spacing: BLOCK_SIZE / 4, widthPt: 0.25 },
  { spacing: BLOCK_SIZE, widthPt: 0.5 },
  { spacing: BLOCK_SIZE * 4, widthPt: 1 },
  { spacing: BLOCK_SIZE * 16, widthPt: 2.75 },
];
const SATELLITE_BLOCK_COLORS = ['#4B5843', '#55604A', '#626552', '#43523E', '#6B6A5C', '#4F5C48'];

/** Returns a pseudorandom integer. It is deterministic, so that screenshots are reproducible. */
function hashIndex(index: number): number {
  return Math.floor(Math.abs(Math.sin(index)) * 1e6);
}

function buildSmallParksPath(): Path2D {
  const path = new Path2D();
  const blockCount = TOWN_SIZE / BLOCK_SIZE;
  for (let index = 0; index < SMALL_PARK_COUNT; index++) {
    const x = (hashIndex(2 * index) % blockCount) * BLOCK_SIZE;
    const y = (hashIndex(2 * index + 1) % blockCount) * BLOCK_SIZE;
    path.rect(x, y, BLOCK_SIZE * (1 + (index % 2)), BLOCK_SIZE);
  }
  return path;
}

function buildGridPath(spacing: number): Path2D {
  const path = new Path2D();
  for (let offset = 0; offset <= TOWN_SIZE; offset += spacing) {
    path.addPath(new Path2D(`M${offset} 0V${TOWN_SIZE}M0 ${offset}H${TOWN_SIZE}`));
  }
  return path;
}

function buildSatelliteTexture(): OffscreenCanvas {
  const blockCount = (2 * TOWN_SIZE) / BLOCK_SIZE;
  const canvas = new OffscreenCanvas(blockCount, blockCount);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context.');
  for (let index = 0; index < blockCount ** 2; index++) {
    const colorIndex = hashIndex(index) % SATELLITE_BLOCK_COLORS.length;
    context.fillStyle = SATELLITE_BLOCK_COLORS[colorIndex] ?? 'transparent';
    context.fillRect(index % blockCount, Math.floor(index / blockCount), 1, 1);
  }
  return canvas;
}

const STREETS = STREET_GRIDS.map((grid) => ({ ...grid, path: buildGridPath(grid.spacing) }));
const SMALL_PARKS = buildSmallParksPath();
const SATELLITE_TEXTURE = buildSatelliteTexture();

function drawFeatures(context: CanvasRenderingContext2D, scale: number, colors: StreetColors) {
  function fillPath(path: Path2D, color: string) {
    context.fillStyle = color;
    context.fill(path);
  }

  function strokePath(path: Path2D, color: string, widthPt: number) {
    context.strokeStyle = color;
    // On screen, a line widens with the square root of the scale.
    context.lineWidth = widthPt / Math.sqrt(scale);
    context.stroke(path);
  }

  fillPath(PARKS, colors.park);
  if (BLOCK_SIZE * scale >= MIN_STREET_SPACING_PT) fillPath(SMALL_PARKS, colors.park);
  for (const { path, spacing, widthPt } of STREETS) {
    if (spacing * scale >= MIN_STREET_SPACING_PT) strokePath(path, colors.road, widthPt);
  }
  fillPath(LAKE, colors.water);
  strokePath(RIVER, colors.water, 9);
  strokePath(HIGHWAYS, colors.highway, 4.5);
}

/** `bounds` is the canvas in the pixel coordinates of `zoom`. */
export function drawTown(
  context: CanvasRenderingContext2D,
  bounds: Bounds,
  zoom: number,
  colors: StreetColors,
  isSatellite: boolean,
): void {
  const scale = 2 ** (zoom - TOWN_ZOOM);
  const sizePt = TOWN_SIZE * scale;
  const origin = bounds.getTopLeft();
  const start = origin.divideBy(sizePt).floor().multiplyBy(sizePt).subtract(origin);
  const end = bounds.getSize();

  for (let x = start.x; x < end.x; x += sizePt) {
    for (let y = start.y; y < end.y; y += sizePt) {
      context.save();
      context.translate(x, y);
      context.scale(scale, scale);
      if (isSatellite) context.drawImage(SATELLITE_TEXTURE, 0, 0, TOWN_SIZE, TOWN_SIZE);
      drawFeatures(context, scale, colors);
      context.restore();
    }
  }
}
