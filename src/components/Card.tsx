import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

interface CardProps {
  variant?: 'muted' | 'outlined' | 'accent';
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({variant = 'muted', onPress, style, children}: CardProps) {
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Section({
  title,
  trailing,
  children,
}: {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column>
      <Row>
        <AppText role="heading" variant="heading" grow>
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  muted: {backgroundColor: colors.surface},
  outlined: {backgroundColor: colors.background},
  accent: {backgroundColor: colors.primarySurface, borderColor: colors.primarySurface},
});
