import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop, SvgXml} from 'react-native-svg';
import type {EventSummary} from '../../domain/api/events';
import {buildCoverArtSvg} from '../../domain/brand/coverArt';
import {colors, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Chip, type ChipProps} from './Chip';
import {Column, Row} from './Layout';
import {RemoteImage} from './RemoteImage';

type CoverSource = Pick<EventSummary, 'kind' | 'coverUrl'>;

/** The vector art stays under the photo, so the cover is never blank while that loads or offline. */
const CoverBackground = memo(({kind, coverUrl}: CoverSource) => {
  const svgId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SvgXml xml={buildCoverArtSvg(kind, `art${svgId}`)} width="100%" height="100%" />
      {coverUrl && <RemoteImage url={coverUrl} style={StyleSheet.absoluteFill} />}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={`scrim${svgId}`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={coverUrl ? 0 : 0.35} stopColor={colors.black} stopOpacity={coverUrl ? 0.1 : 0} />
            <Stop offset={1} stopColor={colors.black} stopOpacity={0.8} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#scrim${svgId})`} />
      </Svg>
    </View>
  );
});

interface EventCoverProps {
  event: CoverSource & Pick<EventSummary, 'title'>;
  subtitle: string;
  chip?: ChipProps | null;
  minHeight?: number;
  /** False when an enclosing card clips the corners. */
  isRounded?: boolean;
}

export function EventCover({event, subtitle, chip, minHeight = 176, isRounded = true}: EventCoverProps) {
  return (
    <Column justify="space-between" gap="md" style={[styles.cover, {minHeight}, isRounded && styles.rounded]}>
      <CoverBackground kind={event.kind} coverUrl={event.coverUrl} />
      <Row>{chip && <Chip tone="plain" {...chip} />}</Row>
      <Column gap="none">
        <AppText variant="title" color="textInverse" numberOfLines={4}>
          {event.title}
        </AppText>
        <AppText variant="detail" color="textInverse" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: {overflow: 'hidden', padding: spacing.md, backgroundColor: colors.text},
  rounded: {borderRadius: radii.imageCard},
});
