import {getTimeZone} from 'react-native-localize';

export default {
  now: () => Date.now(),
  getUtcOffsetMinutes: (timestampMs) =>
    -new Date(timestampMs).getTimezoneOffset(),
  getTimeZone,
};
