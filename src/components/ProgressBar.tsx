import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../constants/theme';

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  fillColor?: string;
  trackColor?: string;
}

export function ProgressBar({
  label,
  fraction,
  fillColor = colors.primary,
  trackColor = colors.border,
}: ProgressBarProps) {
  const percent = Math.min(1, Math.max(0, fraction || 0)) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, {backgroundColor: trackColor}]}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: fillColor}]} />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 10, overflow: 'hidden', borderRadius: radii.round}});
