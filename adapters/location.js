import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const POSITION_OPTIONS = {
  accuracy: {android: 'balanced', ios: 'hundredMeters'},
  timeout: 10 * 1000,
  maximumAge: 5 * 60 * 1000,
  // LocationManager also works on phones without Google Play services.
  forceLocationManager: true,
};

export default {
  /** Prompts if the system allows it, and resolves to true when granted. */
  async requestPermission() {
    if (Platform.OS === 'ios') {
      const status = await Geolocation.requestAuthorization('whenInUse');
      return status === 'granted';
    }
    const result = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
    );
    return result === PermissionsAndroid.RESULTS.GRANTED;
  },

  /**
   * Resolves to `{lat, lng}`, or to null after a timeout or when the position
   * is unavailable.
   */
  getPosition() {
    return new Promise((resolve) => {
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        () => resolve(null),
        POSITION_OPTIONS,
      );
    });
  },
};
