import 'react-native-get-random-values';
import {v4} from 'uuid';

export default function createUuid() {
  return v4();
}
