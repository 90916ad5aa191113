import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Column, Row} from '../Layout';
import {SCAN_TONES, type ScanTone} from './scanTones';

export interface ScanResultCardProps {
  tone: ScanTone;
  status: string;
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

export function ScanResultCard({tone, status, title, detail, trailing}: ScanResultCardProps) {
  const {background, foreground, icon} = SCAN_TONES[tone];
  return (
    <Row
      role="status"
      aria-label="Scan result"
      gap="md"
      style={[styles.card, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} size={40} color={foreground} />
      <Column gap="none" grow>
        <AppText variant="labelBold" color={foreground}>
          {status}
        </AppText>
        <AppText variant={title.length > 16 ? 'heading' : 'headline'} color={foreground} numberOfLines={3}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color={foreground}>
            {detail}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 102, padding: spacing.md, borderRadius: radii.imageCard},
});
