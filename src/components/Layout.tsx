import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import {colors, spacing} from '../constants/theme';
import {createStyleGetter} from './createStyleGetter';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
}

export function Column({gap = 'sm', align, justify, grow, style, ...props}: StackProps) {
  const layout = [
    gap !== 'none' && getGapStyle(spacing[gap]),
    getAlignStyle(align),
    getJustifyStyle(justify),
  ];
  return <View {...props} style={[layout, grow && styles.grow, style]} />;
}

export function Row({align = 'center', wrap, style, ...props}: StackProps & {wrap?: boolean}) {
  return <Column {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider({grow}: {grow?: boolean}) {
  return <View style={[styles.divider, grow && styles.grow]} />;
}

const getGapStyle = createStyleGetter('gap');
const getAlignStyle = createStyleGetter('alignItems');
const getJustifyStyle = createStyleGetter('justifyContent');
const styles = StyleSheet.create({
  grow: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  divider: {height: 1, backgroundColor: colors.border},
});
