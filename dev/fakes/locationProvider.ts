import type { Coordinates } from '@fuelmark/domain/directory';
import { AppError } from '@fuelmark/domain/errors';
import type { LocationProvider } from '@fuelmark/frontend/src/services/location';
import { parsePermissionOutcome } from './permissionOutcome';

/** Downtown Portland, Oregon, where most of the sample profiles are. */
const SAMPLE_LOCATION: Coordinates = { lat: 45.52, lng: -122.68 };

/** `outcomeName` is `granted` (the default), `denied` or `unavailable`. */
export function createFakeLocationProvider(
  outcomeName?: string | null,
  location = SAMPLE_LOCATION,
): LocationProvider {
  const outcome = parsePermissionOutcome(outcomeName);
  return {
    async getApproximateLocation() {
      if (outcome === 'granted') return location;
      const reason = outcome === 'denied' ? 'locationPermissionDenied' : 'locationUnavailable';
      throw new AppError(reason, `The fake location provider has outcome=${outcome}.`);
    },
  };
}
