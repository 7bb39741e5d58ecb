import * as Location from 'expo-location';
import { FIX_TIMEOUT_MS, RECENT_FIX_MS, type Whereabouts } from './whereabouts';

async function isAllowed(): Promise<boolean> {
  const { status, granted } = await Location.getForegroundPermissionsAsync();
  // Asking sends Android to the background and back, so asking at every return would never end.
  if (status !== Location.PermissionStatus.UNDETERMINED) return granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

function freshFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, FIX_TIMEOUT_MS, new Error('No position in time'));
    Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function locateDevice(): Promise<Whereabouts> {
  try {
    if (!(await isAllowed())) return 'denied';
    const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS });
    const { coords } = recent ?? (await freshFix());
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
