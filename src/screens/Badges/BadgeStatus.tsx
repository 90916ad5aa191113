import PrinterCheck from 'lucide-react-native/icons/printer-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {Button} from '../../components/Button';
import {usePrinterState} from './useBadgePrintQueue';

const STATUS_BUTTONS = {
  printing: {label: 'Printing badge', isLoading: true},
  printed: {label: 'Badge printed — reprint', icon: PrinterCheck},
  failed: {label: 'Badge not printed — retry', icon: RotateCw},
};

interface BadgeStatusProps {
  ticketId: string;
  variant?: 'dark' | 'secondary';
  hidesSuccess?: boolean;
  onPrint(ticketId: string): void;
}

export function BadgeStatus({ticketId, variant = 'secondary', hidesSuccess, onPrint}: BadgeStatusProps) {
  const status = usePrinterState(state => state.jobStatuses.get(ticketId));
  return !status || (hidesSuccess && status === 'printed') ? null : (
    <Button isCompact variant={variant} {...STATUS_BUTTONS[status]} onPress={() => onPrint(ticketId)} />
  );
}
