import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, typography, type ColorName} from '../constants/theme';
import {createStyleGetter, getColorStyle} from './createStyleGetter';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a `Row`. */
  grow?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  grow,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      {...props}
      style={[
        variantStyles[variant],
        getColorStyle(colors[color]),
        getAlignStyle(align),
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const getAlignStyle = createStyleGetter('textAlign');
const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({grow: {flex: 1}});
