import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {IconButton} from './Button';
import {Row} from './Layout';

interface StepperProps {
  /** Completes the buttons' labels, as in "Increase quantity". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({label, value, min, max, step = 1, formatValue = String, onChange}: StepperProps) {
  return (
    <Row gap="xs">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="heading" align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        variant="primary"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({value: {minWidth: 24}});
