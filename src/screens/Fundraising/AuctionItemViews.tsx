import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import type {AuctionItem} from '../../../domain/api/auctions';
import type {EventKind} from '../../../domain/api/events';
import {buildCoverArtSvg} from '../../../domain/brand/coverArt';
import {formatCount, joinDetails} from '../../../domain/text';
import type {AuctionItemView} from '../../api/fundraising';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip, type ChipProps} from '../../components/Chip';
import {EventCover} from '../../components/EventCover';
import {Column, Row} from '../../components/Layout';
import {RemoteImage} from '../../components/RemoteImage';
import {radii, spacing} from '../../constants/theme';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {describePrice, formatClosingTime} from './describeAuctionItem';

const THUMBNAIL_SIZE = 64;
const ART_ASPECT_RATIO = 400 / 220;
const ART_KINDS: EventKind[] = ['gala', 'conference', 'fundraiser'];

/** Items without a photo alternate between the cover art of several event kinds. */
function getArtKind({position}: AuctionItem): EventKind {
  return ART_KINDS[position % ART_KINDS.length] ?? 'gala';
}

const Thumbnail = memo(({artKind, photoUrl}: {artKind: EventKind; photoUrl: string | null}) => {
  const gradientId = `thumbnail${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={styles.thumbnail}>
      <SvgXml
        xml={buildCoverArtSvg(artKind, gradientId)}
        width={THUMBNAIL_SIZE * ART_ASPECT_RATIO}
        height={THUMBNAIL_SIZE}
      />
      {photoUrl && <RemoteImage url={photoUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
});

interface AuctionItemCoverProps extends AuctionItemView {
  chip: ChipProps | null;
  minHeight?: number;
  isRounded?: boolean;
}

export function AuctionItemCover({item, fundraising, ...coverProps}: AuctionItemCoverProps) {
  const closingText = formatClosingTime(item, fundraising.event.timezone, useCurrentTime(1000));
  return (
    <EventCover
      {...coverProps}
      event={{kind: getArtKind(item), coverUrl: item.photoUrl, title: item.title}}
      subtitle={joinDetails(item.bidCount > 0 ? formatCount(item.bidCount, 'bid') : 'No bids', closingText)}
    />
  );
}

interface AuctionItemRowProps {
  item: AuctionItem;
  chip: ChipProps | null;
  caption?: string | null;
  onPress(): void;
}

export function AuctionItemRow({item, chip, caption, onPress}: AuctionItemRowProps) {
  const {label, amountText} = describePrice(item);
  return (
    <Card variant="outlined" onPress={onPress} style={styles.row}>
      <Thumbnail artKind={getArtKind(item)} photoUrl={item.photoUrl} />
      <Row grow wrap gap="xxs">
        <Column gap="none" style={styles.rowText}>
          <AppText variant="bodyMedium" numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="detail" color="textMuted">{`${label} ${amountText}`}</AppText>
          {caption ? (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {caption}
            </AppText>
          ) : null}
        </Column>
        {chip && <Chip {...chip} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  row: {flexDirection: 'row', alignItems: 'center', padding: spacing.sm},
  rowText: {flexGrow: 1, flexBasis: 130},
});
