import Star from 'lucide-react-native/icons/star';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Touchable} from '../../components/Touchable';
import {colors, sizes} from '../../constants/theme';

const StarIcon = memo(({isFilled}: {isFilled: boolean}) => (
  <Star
    size={24}
    color={isFilled ? colors.textAccent : colors.textMuted}
    fill={isFilled ? colors.primary : colors.transparent}
  />
));

export function ScheduleToggle({
  title,
  isScheduled,
  onPress,
}: {
  title: string;
  isScheduled: boolean;
  onPress(): void;
}) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isScheduled}
      aria-label={`Star ${title}`}
      onPress={onPress}
      style={styles.toggle}>
      <StarIcon isFilled={isScheduled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
