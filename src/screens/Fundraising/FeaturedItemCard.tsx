import Gavel from 'lucide-react-native/icons/gavel';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getBidderStatus, isBiddingOpen} from '../../../domain/fundraising';
import {MAX_AMOUNT_CENTS} from '../../../domain/limits';
import {formatShortMoney} from '../../../domain/money';
import type {AuctionItemView} from '../../api/fundraising';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {Stepper} from '../../components/Stepper';
import {SubmitButton} from '../../components/SubmitButton';
import {Touchable} from '../../components/Touchable';
import {colors, radii, shadows, spacing} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {AuctionItemCover} from './AuctionItemViews';
import {describePrice, getBidderChip} from './describeAuctionItem';
import {useBidSubmission} from './useBidSubmission';
import {WinnerPaymentButton} from './WinnerPaymentButton';

export function FeaturedItemCard({onPress, ...view}: AuctionItemView & {onPress(): void}) {
  const {item} = view;
  const isOpen = isBiddingOpen(item, useCurrentTime(1000));
  const bidderStatus = getBidderStatus(item);
  const [chosenCents, setChosenCents] = useState(0);
  const amountCents = Math.max(chosenCents, item.minimumBidCents);
  const submitBid = useBidSubmission(item);
  const submission = useAsyncAction(() => submitBid(amountCents), 'inline');
  const formatAmount = (cents: number) => formatShortMoney(cents, item.currency);
  const price = describePrice(item);
  return (
    <View style={styles.card}>
      <Touchable onPress={onPress}>
        <AuctionItemCover
          {...view}
          minHeight={150}
          isRounded={false}
          chip={bidderStatus === 'outbid' ? {label: 'You were outbid', tone: 'danger'} : getBidderChip(item)}
        />
      </Touchable>
      <Column style={styles.controls}>
        <Row wrap justify="space-between">
          <Column gap="none">
            <AppText variant="detail" color="textMuted">
              {price.label}
            </AppText>
            <AppText variant="title">{price.amountText}</AppText>
          </Column>
          {isOpen && (
            <Stepper
              label="bid"
              value={amountCents}
              min={item.minimumBidCents}
              max={MAX_AMOUNT_CENTS}
              step={item.incrementCents}
              formatValue={formatAmount}
              onChange={setChosenCents}
            />
          )}
        </Row>
        {isOpen && (
          <SubmitButton
            action={submission}
            icon={Gavel}
            variant={bidderStatus === 'winning' ? 'secondary' : 'primary'}
            label={`Bid ${formatAmount(amountCents)}`}
          />
        )}
        {bidderStatus === 'payment_due' && <WinnerPaymentButton {...view} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.imageCard,
    backgroundColor: colors.background,
    boxShadow: shadows.card,
  },
  controls: {padding: spacing.md, paddingTop: spacing.sm},
});
