import {ReceiptScreen} from '../../screens/Orders/ReceiptScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    Receipt: {paymentId: string};
  }
}

export const fundraisingScreens = [defineScreen('Receipt', ReceiptScreen, {linkPath: 'receipts/:paymentId'})];
