import {PrinterError} from '../../services/badges';

const FAILURE_MESSAGES = {
  denied: 'Allow Turnout to use Bluetooth to reach your printer.',
  bluetooth_off: 'Bluetooth is off. Turn it on and try again.',
  unsupported: 'That device isn’t a printer Turnout can use.',
  unpaired: 'There’s no printer yet. Choose Pair printer to add one, or to turn badges off.',
  unreachable: 'We couldn’t reach the printer. Check that it’s on, nearby and has paper.',
};

export function describePrinterError(error: unknown): string {
  return FAILURE_MESSAGES[error instanceof PrinterError ? error.failure : 'unreachable'];
}
