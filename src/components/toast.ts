import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {getErrorMessage, isTransientError} from '../api/apiError';

export interface ToastOptions {
  tone?: 'success' | 'warning' | 'danger' | 'info';
  action?: {label: string; onPress(): void};
}

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = options.action || options.tone === 'danger' ? 6000 : 3000;
  // Deferred, so that a sheet that closes in the same event has unmounted its own toast host.
  setTimeout(() => Toast.show({type: 'message', text1: message, props: options, visibilityTime}), 50);
}

/** Offers `retry` when the server did not answer. */
export function showRetryableErrorToast(error: unknown, retry: () => void): void {
  const action = isTransientError(error) ? {label: 'Retry', onPress: retry} : undefined;
  showToast(getErrorMessage(error), {tone: 'danger', action});
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), {tone: 'danger'});
}
