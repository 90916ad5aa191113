import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, type ColorName, type Tone} from '../constants/theme';
import {AppText} from './AppText';
import {Icon, IconTile, type IconComponent} from './Icon';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({title, subtitle, icon, tone, leading, trailing, onPress}: ListRowProps) {
  const content = (
    <Row style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column gap="none" grow>
        <AppText variant="bodyMedium" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
      {onPress && <Icon icon={ChevronRight} color="textMuted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isEmphasized?: boolean;
}

/** A label on the left and its value on the right, as on a receipt. */
export function ValueRow({label, value, valueColor, isEmphasized}: ValueRowProps) {
  return (
    <Row align="flex-start" justify="space-between" gap="md">
      <AppText
        variant={isEmphasized ? 'bodyBold' : 'detail'}
        color={isEmphasized ? 'text' : 'textMuted'}
        grow>
        {label}
      </AppText>
      <AppText
        variant={isEmphasized ? 'bodyBold' : 'detail'}
        color={valueColor}
        align="right"
        style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({row: {minHeight: sizes.touchTarget}, value: {maxWidth: '62%'}});
