import {EventScreen} from '../../screens/Event/EventScreen';
import {OrderListScreen} from '../../screens/Orders/OrderListScreen';
import {OrderScreen} from '../../screens/Orders/OrderScreen';
import {RegistrationScreen} from '../../screens/Registration/RegistrationScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    Event: {idOrCode: string};
    Registration: {eventId: string; previousOrderId?: string};
    Order: {orderId: string; shouldStartPayment?: boolean};
    OrderList: undefined;
  }
}

export const registrationScreens = [
  defineScreen('Event', EventScreen, {linkPath: 'e/:idOrCode'}),
  defineScreen('Registration', RegistrationScreen),
  defineScreen('Order', OrderScreen, {linkPath: 'orders/:orderId'}),
  defineScreen('OrderList', OrderListScreen, {linkPath: 'orders'}),
];
