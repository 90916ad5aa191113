import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {getErrorMessage} from '../api/apiError';

export interface ToastOptions {
  tone?: 'success' | 'warning' | 'danger' | 'info';
  action?: {label: string; onPress(): void};
}

let latestTimer: ReturnType<typeof setTimeout> | undefined;

/** Returns a function that hides the toast, unless another has replaced it. */
function presentToast(message: string, options: ToastOptions): () => void {
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = options.action || options.tone === 'danger' ? 6000 : 3000;
  // Deferred, so that a sheet that closes in the same event has unmounted its own toast host.
  const timer = setTimeout(
    () => Toast.show({type: 'message', text1: message, props: options, visibilityTime}),
    50,
  );
  latestTimer = timer;
  return () => {
    clearTimeout(timer);
    if (latestTimer === timer) {
      Toast.hide();
    }
  };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  presentToast(message, options);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), {tone: 'danger'});
}

/** Returns a function that hides the toast, for when `retry` is no longer valid. */
export function showRetryToast(error: unknown, retry: () => void): () => void {
  return presentToast(getErrorMessage(error), {tone: 'danger', action: {label: 'Retry', onPress: retry}});
}
