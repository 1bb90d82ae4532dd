import type { Map as LeafletMap } from 'leaflet';
import type { Camera } from '@/dependencies/MapComponents';
import { SECOND_MS } from '@waft/core';

/** Centers the camera inside the padding, as Google Maps does. Leaflet has no map padding. */
export class PaddedCamera {
  private offsetY = 0;

  constructor(private readonly map: LeafletMap) {}

  getCamera(): Camera {
    const { map } = this;
    const { lat, lng } = map
      .unproject(map.project(map.getCenter()).subtract([0, this.offsetY]))
      .wrap();
    return { lat, lon: lng, zoom: map.getZoom() };
  }

  moveCamera({ lat, lon, zoom }: Camera, durationMs: number): void {
    const { map } = this;
    const center = map.unproject(map.project([lat, lon], zoom).add([0, this.offsetY]), zoom);
    if (durationMs === 0) map.setView(center, zoom, { animate: false });
    else map.flyTo(center, zoom, { duration: durationMs / SECOND_MS });
  }

  /** Keeps the camera's target and cancels an animation, as on Android. */
  setPadding(paddingTop: number, paddingBottom: number): void {
    const camera = this.getCamera();
    this.offsetY = (paddingBottom - paddingTop) / 2;
    this.moveCamera(camera, 0);
  }
}
