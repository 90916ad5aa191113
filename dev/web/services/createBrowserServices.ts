import type {AppServices} from '../../../src/services/types';
import {browserWallet} from '../wallet/browserWallet';
import {createFakeBillingGateway} from '../../shared/fakeBillingGateway';
import {canvasBadgeRasterizer, fakeBadgePrinter} from './badges';
import {browserCamera} from './camera';
import {browserClipboard, browserDisplay, browserLinks, browserSecureStorage} from './device';
import {browserFiles} from './files';
import {browserIdentity} from './identity';
import {browserPdf} from './pdf';
import {createBrowserPush} from './push';
import {presentWebSheet} from './systemSheet';
import {BrowserDateTimePicker, BrowserImageView} from './views';

export function createBrowserServices(): AppServices {
  return {
    serverUrl: location.origin,
    badgePrinter: fakeBadgePrinter,
    badgeRasterizer: canvasBadgeRasterizer,
    camera: browserCamera,
    billing: createFakeBillingGateway(location.origin),
    checkout: {
      async presentCheckout(checkoutUrl) {
        await presentWebSheet('Secure page', checkoutUrl);
      },
    },
    clipboard: browserClipboard,
    display: browserDisplay,
    files: browserFiles,
    identity: browserIdentity,
    links: browserLinks,
    pdf: browserPdf,
    push: createBrowserPush(),
    secureStorage: browserSecureStorage,
    wallet: browserWallet,
    DateTimePicker: BrowserDateTimePicker,
    ImageView: BrowserImageView,
  };
}
