import type {ServerModule} from '../../module';
import {routes} from './routes';
import {donationPaymentHandler} from './service';

export const donationsModule: ServerModule = {routes, paymentHandlers: {donation: donationPaymentHandler}};
