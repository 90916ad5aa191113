import {openAuthSessionAsync} from 'expo-web-browser';
import {AppState, Linking} from 'react-native';
import {APP_LINK_PREFIX, PAYMENT_RETURN_PATH} from '../../domain/appLinks';
import type {CheckoutPresenter} from '../services/payments';

export function waitForForeground(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export const nativeCheckout: CheckoutPresenter = {
  async presentCheckout(checkoutUrl, presentation) {
    if (presentation === 'browser') {
      await Promise.all([waitForForeground(), Linking.openURL(checkoutUrl)]);
    } else {
      // An ephemeral session spares the user iOS's prompt about signing in.
      await openAuthSessionAsync(checkoutUrl, APP_LINK_PREFIX + PAYMENT_RETURN_PATH, {
        preferEphemeralSession: true,
      });
    }
  },
};
