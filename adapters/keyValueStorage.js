import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** The app uses `getMany`, `setMany` (one transaction), `removeMany` and `getAllKeys`. */
export default createAsyncStorage('keviut');
