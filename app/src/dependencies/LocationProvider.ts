import type { Coordinates } from '@waft/core';

export interface LocationPermission {
  /** `blocked`: denied, and the system no longer shows the prompt. */
  status: 'undetermined' | 'granted' | 'denied' | 'blocked';
  isApproximate: boolean;
}

export interface Position extends Coordinates {
  accuracyMeters: number | null;
}

export interface LocationProvider {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  hasServicesEnabled: () => Promise<boolean>;
  /** Has no timeout and may never settle. */
  getCurrentPosition: () => Promise<Position>;
  getLastKnownPosition: (maxAgeMs: number) => Promise<Position | null>;
}
