import type {ComponentType} from 'react';
import type {BadgePrinter, BadgeRasterizer} from './badges';
import type {BillingGateway} from './billing';
import type {CameraService} from './camera';
import type {ClipboardService, DisplayService, LinkService, SecureStorage} from './device';
import type {FileService} from './files';
import type {IdentityService} from './identity';
import type {CheckoutPresenter} from './payments';
import type {PdfService} from './pdf';
import type {PushService} from './push';
import type {DateTimePickerProps, ImageViewProps} from './views';
import type {WalletService} from './wallet';

/** Everything that needs a phone. An entry point supplies the implementations. */
export interface AppServices {
  /** The API's origin, without a trailing slash. */
  serverUrl: string;
  billing: BillingGateway;
  badgePrinter: BadgePrinter;
  badgeRasterizer: BadgeRasterizer;
  camera: CameraService;
  checkout: CheckoutPresenter;
  clipboard: ClipboardService;
  display: DisplayService;
  files: FileService;
  identity: IdentityService;
  links: LinkService;
  pdf: PdfService;
  push: PushService;
  secureStorage: SecureStorage;
  wallet: WalletService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  ImageView: ComponentType<ImageViewProps>;
}
