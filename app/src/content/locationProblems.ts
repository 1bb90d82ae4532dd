import type { LocationProblem } from '@/services/location.service';

export type LocationRemedy = 'request_permission' | 'open_settings' | 'retry';

export const LOCATION_REMEDY_LABELS: Record<LocationRemedy, string> = {
  request_permission: 'Allow location',
  open_settings: 'Open settings',
  retry: 'Try again',
};

export const LOCATION_PROBLEM_CONTENT: Record<
  LocationProblem,
  { message: string; remedy: LocationRemedy }
> = {
  denied: { message: 'Waft isn’t allowed to use your location.', remedy: 'request_permission' },
  blocked: {
    message: 'Location is off for Waft in your phone’s settings.',
    remedy: 'open_settings',
  },
  services_off: {
    message: 'Location services are off. Turn them on in your phone’s settings.',
    remedy: 'retry',
  },
  approximate: {
    message: 'Your phone gave only an approximate location.',
    remedy: 'open_settings',
  },
  no_fix: { message: 'Your phone couldn’t find your location.', remedy: 'retry' },
};
