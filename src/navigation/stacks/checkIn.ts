import {BadgePrinterScreen} from '../../screens/Badges/BadgePrinterScreen';
import {CheckInScreen} from '../../screens/CheckIn/CheckInScreen';
import {ScanLogScreen} from '../../screens/CheckIn/ScanLogScreen';
import {WalkInScreen} from '../../screens/CheckIn/WalkInScreen';
import {KioskScreen} from '../../screens/Kiosk/KioskScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    CheckIn: {eventId: string; walkInTicketIds?: string[]};
    WalkIn: {eventId: string};
    ScanLog: {eventId: string; timezone: string};
    BadgePrinter: {eventTitle: string};
    Kiosk: undefined;
  }
}

export const checkInScreens = [
  defineScreen('CheckIn', CheckInScreen, {linkPath: 'check-in/:eventId'}),
  defineScreen('WalkIn', WalkInScreen),
  defineScreen('ScanLog', ScanLogScreen),
  defineScreen('BadgePrinter', BadgePrinterScreen),
];

/** Replaces every other screen, so that there is nowhere to navigate to. */
export const kioskScreens = [
  defineScreen('Kiosk', KioskScreen, {
    options: {
      gestureEnabled: false,
      orientation: 'all',
      autoHideHomeIndicator: true,
      navigationBarHidden: true,
    },
  }),
];
