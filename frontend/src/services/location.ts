import { MINUTE_MS } from '@fuelmark/domain/dates';
import { type Coordinates, roundCoordinates } from '@fuelmark/domain/directory';
import { AppError } from '@fuelmark/domain/errors';
import * as Location from 'expo-location';
import { sendRequest } from './firebase/sendRequest';

export interface LocationProvider {
  /** Asks for permission if needed. Throws `locationPermissionDenied` or `locationUnavailable`. */
  getApproximateLocation(): Promise<Coordinates>;
}

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

async function readPosition(): Promise<Location.LocationObject> {
  try {
    return (
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }))
    );
  } catch (error) {
    throw new AppError('locationUnavailable', `Reading the position failed: ${String(error)}`);
  }
}

export const deviceLocationProvider: LocationProvider = {
  async getApproximateLocation() {
    const { granted, status } = await Location.requestForegroundPermissionsAsync();
    if (!granted) {
      throw new AppError('locationPermissionDenied', `Location permission status=${status}.`);
    }
    // A coarse position comes from the network, and expo-location has no timeout of its own.
    const { coords } = await sendRequest(readPosition);
    return roundCoordinates({ lat: coords.latitude, lng: coords.longitude });
  },
};
