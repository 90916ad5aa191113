import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Each kind of result has its own colour, icon and number of vibrations. */
export const SCAN_TONES = {
  success: {background: 'success', foreground: 'textInverse', icon: CircleCheck, vibrationPattern: [80]},
  warning: {
    background: 'scannerWarning',
    foreground: 'text',
    icon: TriangleAlert,
    vibrationPattern: [140, 100, 140],
  },
  danger: {
    background: 'danger',
    foreground: 'textInverse',
    icon: CircleX,
    vibrationPattern: [300, 100, 300, 100, 300],
  },
} as const;

export type ScanTone = keyof typeof SCAN_TONES;
