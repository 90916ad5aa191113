import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop, SvgXml} from 'react-native-svg';
import type {EventSummary} from '../../domain/api/events';
import {buildCoverArtSvg, COVER_PALETTES} from '../../domain/brand/coverArt';
import {radii, spacing, typography} from '../constants/theme';
import {AppText} from './AppText';
import {Chip, type ChipProps} from './Chip';
import {Column, Row} from './Layout';
import {RemoteImage} from './RemoteImage';

type CoverSource = Pick<EventSummary, 'kind' | 'coverUrl'>;

/** A one-line title and its subtitle, with the cover's padding. */
const TEXT_HEIGHT = typography.title.lineHeight + typography.detail.lineHeight + 2 * spacing.md;

/** The vector art stays under the photo, so the cover is never blank while that loads or offline. */
const CoverBackground = memo(({kind, coverUrl, height}: CoverSource & {height: number}) => {
  const svgId = useId().replace(/\W/g, '');
  const {shade} = COVER_PALETTES[kind];
  return (
    <View aria-hidden style={[styles.background, {height}]}>
      <SvgXml xml={buildCoverArtSvg(kind, `art${svgId}`)} width="100%" height="100%" />
      {coverUrl && <RemoteImage url={coverUrl} style={StyleSheet.absoluteFill} />}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={`scrim${svgId}`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={Math.max(0, 1 - (1.7 * TEXT_HEIGHT) / height)} stopColor={shade} stopOpacity={0} />
            <Stop offset={1 - TEXT_HEIGHT / height} stopColor={shade} stopOpacity={coverUrl ? 0.5 : 0.1} />
            <Stop offset={1} stopColor={shade} />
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
  /** False omits the art and the photo, leaving the palette's shade. */
  hasBackground?: boolean;
}

/** The art is `minHeight` tall. Further lines of text extend the cover below it, so they never overlap it. */
export function EventCover({
  event,
  subtitle,
  chip,
  minHeight = 176,
  isRounded = true,
  hasBackground = true,
}: EventCoverProps) {
  return (
    <Column
      gap="none"
      style={[
        styles.cover,
        {minHeight, backgroundColor: COVER_PALETTES[event.kind].shade},
        isRounded && styles.rounded,
      ]}>
      {hasBackground && <CoverBackground kind={event.kind} coverUrl={event.coverUrl} height={minHeight} />}
      <Row align="flex-start" style={{minHeight: minHeight - TEXT_HEIGHT}}>
        {chip && <Chip tone="plain" {...chip} />}
      </Row>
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
  cover: {overflow: 'hidden', padding: spacing.md},
  background: {position: 'absolute', top: 0, left: 0, right: 0},
  rounded: {borderRadius: radii.imageCard},
});
