import type { Map as LeafletMap } from 'leaflet';
import type { Camera } from '@/dependencies/MapComponents';
import { SECOND_MS } from '@waft/core';

/** Centers the camera inside the padding, as Google Maps does. Leaflet has no map padding. */
export class PaddedCamera {
  private offsetY = 0;
  private animation: { target: Camera; durationMs: number } | null = null;

  constructor(private readonly map: LeafletMap) {
    map.on('moveend dragstart', () => {
      this.animation = null;
    });
  }

  getCamera(): Camera {
    const { map } = this;
    const { lat, lng } = map
      .unproject(map.project(map.getCenter()).subtract([0, this.offsetY]))
      .wrap();
    return { lat, lon: lng, zoom: map.getZoom() };
  }

  moveCamera(target: Camera, durationMs: number): void {
    const { lat, lon, zoom } = target;
    const { map } = this;
    const center = map.unproject(map.project([lat, lon], zoom).add([0, this.offsetY]), zoom);
    this.animation = durationMs === 0 ? null : { target, durationMs };
    if (durationMs === 0) map.setView(center, zoom, { animate: false });
    else map.flyTo(center, zoom, { duration: durationMs / SECOND_MS });
  }

  /** Keeps the camera's target centered, as Google Maps does on Android. */
  setPadding(paddingTop: number, paddingBottom: number): void {
    const { target, durationMs } = this.animation ?? { target: this.getCamera(), durationMs: 0 };
    this.offsetY = (paddingBottom - paddingTop) / 2;
    this.moveCamera(target, durationMs);
  }
}
