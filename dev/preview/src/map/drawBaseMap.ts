import type { Map as LeafletMap } from 'leaflet';
import { STREET_COLORS } from '@/platform/map/streetColors';
import { drawOutlines } from './drawOutlines';
import { drawTown } from './drawTown';

const MIN_TOWN_ZOOM = 9;

export const BASE_MAP_COLORS = {
  ...STREET_COLORS,
  satellite: {
    land: '#525E48',
    park: '#2F4A2E',
    water: '#22404F',
    road: '#8587797A',
    highway: '#A3A193',
    boundary: '#C9CCBE',
    label: '#FFFFFF',
  },
};

export function drawBaseMap(
  canvas: HTMLCanvasElement,
  map: LeafletMap,
  styleName: keyof typeof BASE_MAP_COLORS,
): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context.');
  const colors = BASE_MAP_COLORS[styleName];
  const size = map.getSize();
  const bounds = map.getPixelBounds();
  const zoom = map.getZoom();
  const showsTown = zoom >= MIN_TOWN_ZOOM;

  // Assigning a size also resets the context.
  canvas.width = size.x * devicePixelRatio;
  canvas.height = size.y * devicePixelRatio;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.imageSmoothingEnabled = false;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fillStyle = showsTown ? colors.land : colors.water;
  context.fillRect(0, 0, size.x, size.y);

  if (showsTown) drawTown(context, bounds, zoom, colors, styleName === 'satellite');
  else drawOutlines(context, bounds.getTopLeft(), zoom, colors);
}
