import {createNativeServices} from '../../src/native/createNativeServices';
import {registerApp} from '../../src/native/registerApp';
import {createFakeBillingGateway} from '../shared/fakeBillingGateway';

const services = createNativeServices();
registerApp({...services, billing: createFakeBillingGateway(services.serverUrl)});
