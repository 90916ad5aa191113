import type {AppServices} from '../services/types';
import {nativeCamera} from './camera/nativeCamera';
import {nativeCheckout} from './checkout';
import {nativeClipboard, nativeDisplay, nativeLinks} from './device';
import {nativeFiles} from './files';
import {nativeIdentity} from './identity';
import {keychainStorage} from './keychain';
import {NativeDateTimePicker} from './NativeDateTimePicker';
import {NativeImageView} from './NativeImageView';
import {nativePdf} from './pdf';

export function createNativeServices(): AppServices {
  // babel-preset-expo inlines the variable when the bundle is built.
  const serverUrl: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the bundle was built');
  }
  return {
    serverUrl: serverUrl.replace(/\/$/, ''),
    camera: nativeCamera,
    checkout: nativeCheckout,
    clipboard: nativeClipboard,
    display: nativeDisplay,
    files: nativeFiles,
    identity: nativeIdentity,
    links: nativeLinks,
    pdf: nativePdf,
    secureStorage: keychainStorage,
    DateTimePicker: NativeDateTimePicker,
    ImageView: NativeImageView,
  };
}
