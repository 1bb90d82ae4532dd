import type { BoundingBox } from '@waft/core';
import Supercluster from 'supercluster';
import type { Camera } from '@/dependencies/MapComponents';
import { WORLD_WIDTH_AT_ZOOM_0 } from './camera';
import type { MapItem, MapLayer } from './mapItem';
import { createItemPin, getClusterLabel, getPinKind, type Pin, type PinKind } from './pin';

/** Items that still overlap at this zoom stay one cluster, which opens a list. */
const MAX_CLUSTER_ZOOM = 17;

/** The pin limits leave room under 150 markers for the center marker and the selected pin. */
const LAYER_OPTIONS: Record<MapLayer, { radius: number; maxPinCount: number; mixedKind: PinKind }> =
  {
    report: { radius: 76, maxPinCount: 60, mixedKind: 'mixed_reports' },
    facility: { radius: 60, maxPinCount: 55, mixedKind: 'other' },
    site: { radius: 110, maxPinCount: 30, mixedKind: 'mixed_sites' },
  };

export interface IndexedPin extends Pin {
  getItems: () => MapItem[];
  /** Returns the camera at which a cluster splits, or null when zooming separates nothing. */
  getExpansionCamera: () => Camera | null;
}

export function createClusterIndex(layer: MapLayer, items: MapItem[]) {
  const { radius, maxPinCount, mixedKind } = LAYER_OPTIONS[layer];
  const index = new Supercluster<{ item: MapItem }, { kind: PinKind }>({
    radius,
    extent: WORLD_WIDTH_AT_ZOOM_0,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ item }) => ({ kind: getPinKind(item) }),
    reduce: (cluster, { kind }) => {
      if (cluster.kind !== kind) cluster.kind = mixedKind;
    },
  }).load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
    })),
  );

  /** Keeps the order of `items`. */
  function getClusterItems(clusterId: number): MapItem[] {
    const members = new Set(
      index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.item),
    );
    return items.filter((item) => members.has(item));
  }

  function createPin({
    properties,
    geometry,
  }: ReturnType<typeof index.getClusters>[number]): IndexedPin {
    if ('item' in properties) {
      const { item } = properties;
      return { ...createItemPin(item), getItems: () => [item], getExpansionCamera: () => null };
    }
    const { kind, cluster_id: clusterId, point_count: itemCount } = properties;
    const [lon = 0, lat = 0] = geometry.coordinates;
    return {
      id: [kind, lat, lon, itemCount].join(':'),
      layer,
      kind,
      lat,
      lon,
      itemCount,
      isPending: false,
      label: getClusterLabel(layer, itemCount),
      getItems: () => getClusterItems(clusterId),
      getExpansionCamera: () => {
        const zoom = index.getClusterExpansionZoom(clusterId);
        return zoom > MAX_CLUSTER_ZOOM ? null : { lat, lon, zoom };
      },
    };
  }

  /** Over the layer's pin limit, it clusters as for a lower zoom, and so drops no item. */
  function getPins({ west, south, east, north }: BoundingBox, zoom: number): IndexedPin[] {
    let clusterZoom = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM);
    let features = index.getClusters([west, south, east, north], clusterZoom);
    while (features.length > maxPinCount && clusterZoom > 0) {
      clusterZoom -= 1;
      features = index.getClusters([west, south, east, north], clusterZoom);
    }
    return features.map(createPin);
  }

  return { getPins };
}

export type ClusterIndex = ReturnType<typeof createClusterIndex>;
