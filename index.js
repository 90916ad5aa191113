import {createNativeServices} from './src/native/createNativeServices';
import {registerApp} from './src/native/registerApp';

registerApp(createNativeServices());
