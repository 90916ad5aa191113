import {createNativeServices} from '../../src/native/createNativeServices';
import {registerApp} from '../../src/native/registerApp';
import {createFakeBillingGateway} from '../shared/fakeBillingGateway';

/** The default `PUBLIC_URL` of `npm run dev:server`. */
const DEV_SERVER_URL = 'http://127.0.0.1:4000';

const services = createNativeServices(DEV_SERVER_URL);
registerApp({...services, billing: createFakeBillingGateway(services.serverUrl)});
