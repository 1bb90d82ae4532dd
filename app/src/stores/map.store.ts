import { coordinatesSchema, roundCoordinates, type Coordinates, type Place } from '@waft/core';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { MapItem } from '@/utils/mapItem';
import { DEFAULT_REPORT_FILTER, type ReportFilter } from '@/utils/reportFilter';

/** The rounded center of the loaded area. The labels are null unless it came from a search. */
export const areaCenterSchema = coordinatesSchema.extend({
  label: z.string().nullable(),
  /** `label` without a street address. */
  publicLabel: z.string().nullable(),
});

export type AreaCenter = z.infer<typeof areaCenterSchema>;

/** Each new object is one command to the map. */
export interface CameraTarget extends Coordinates {
  zoom: 'radius' | 'street' | 'current';
  /** Positions the target above the detail sheet instead of at the center. */
  isSelection?: boolean;
}

/** The snap index at which the nearby sheet shows only its summary. */
export const PEEK_INDEX = 0;

interface MapState {
  center: AreaCenter | null;
  cameraTarget: CameraTarget | null;
  /** One item opens its detail sheet; several open a list. */
  selectedItems: MapItem[];
  nearbySheetIndex: number;
  reportFilter: ReportFilter;
}

export function hasSelectedItems(state: MapState): boolean {
  return state.selectedItems.length > 0;
}

export function createUnlabeledCenter(coordinates: Coordinates): AreaCenter {
  return { ...roundCoordinates(coordinates), label: null, publicLabel: null };
}

export function createPlaceCenter(place: Place): AreaCenter {
  const publicLabel = place.kind === 'address' ? (place.localityLabel ?? null) : place.label;
  return { ...roundCoordinates(place), label: place.label, publicLabel };
}

export function createMapStore(initialCenter: AreaCenter | null) {
  const store = createStore<MapState>(() => ({
    center: initialCenter,
    cameraTarget: initialCenter && { ...initialCenter, zoom: 'radius' },
    selectedItems: [],
    nearbySheetIndex: PEEK_INDEX,
    reportFilter: DEFAULT_REPORT_FILTER,
  }));

  function selectItems(selectedItems: MapItem[], zoom: CameraTarget['zoom']) {
    const [item] = selectedItems;
    if (!item) return;
    store.setState({
      selectedItems,
      cameraTarget: { lat: item.lat, lon: item.lon, zoom, isSelection: true },
    });
  }

  return {
    ...store,
    showArea: (center: AreaCenter) =>
      store.setState({
        center,
        cameraTarget: { ...center, zoom: 'radius' },
        selectedItems: [],
        nearbySheetIndex: PEEK_INDEX,
      }),
    selectItems,
    clearSelection: () => store.setState({ selectedItems: [] }),
    changeReportFilter: (changes: Partial<ReportFilter>) =>
      store.setState(({ reportFilter }) => ({ reportFilter: { ...reportFilter, ...changes } })),
  };
}
