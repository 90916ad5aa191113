import appConfig from '../../app.json';
import {unavailableBillingGateway} from '../services/billing';
import type {AppServices} from '../services/types';
import {bluetoothBadgePrinter} from './badgePrinter';
import {nativeBadgeRasterizer} from './badgeRasterizer';
import {nativeCamera} from './camera/nativeCamera';
import {nativeCheckout} from './checkout';
import {nativeClipboard, nativeDisplay, nativeLinks} from './device';
import {nativeFiles} from './files';
import {nativeIdentity} from './identity';
import {keychainStorage} from './keychain';
import {NativeDateTimePicker} from './NativeDateTimePicker';
import {NativeImageView} from './NativeImageView';
import {nativePdf} from './pdf';
import {createNativePush} from './push';
import {nativeWallet} from './wallet';

export function createNativeServices(serverUrl = appConfig.serverUrl): AppServices {
  return {
    serverUrl,
    badgePrinter: bluetoothBadgePrinter,
    badgeRasterizer: nativeBadgeRasterizer,
    camera: nativeCamera,
    billing: unavailableBillingGateway,
    checkout: nativeCheckout,
    clipboard: nativeClipboard,
    display: nativeDisplay,
    files: nativeFiles,
    identity: nativeIdentity,
    links: nativeLinks,
    pdf: nativePdf,
    push: createNativePush(serverUrl),
    secureStorage: keychainStorage,
    wallet: nativeWallet,
    DateTimePicker: NativeDateTimePicker,
    ImageView: NativeImageView,
  };
}
