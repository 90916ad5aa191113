import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, with pressed and disabled feedback. */
export function Touchable({style, disabled, onPress, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.7}, disabled: {opacity: 0.45}});
