import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const keyValueStore = createAsyncStorage('turnout');
