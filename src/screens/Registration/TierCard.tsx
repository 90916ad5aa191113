import {StyleSheet, View} from 'react-native';
import type {EventDetail} from '../../../domain/api/events';
import type {TicketTier} from '../../../domain/api/tiers';
import {getRemainingCapacity, getTierAvailability} from '../../../domain/availability';
import {MAX_TICKETS_PER_ORDER} from '../../../domain/limits';
import {formatPrice} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import {formatDay} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {getTierChip} from '../../components/statusChips';
import {Stepper} from '../../components/Stepper';
import {Touchable} from '../../components/Touchable';
import {colors, radii, spacing} from '../../constants/theme';
import {useCurrentTime} from '../../hooks/useCurrentTime';

interface TierCardProps {
  event: EventDetail;
  tier: TicketTier;
  isSelected: boolean;
  qty: number;
  onSelect(qty: number): void;
}

export function TierCard({event, tier, isSelected, qty, onSelect}: TierCardProps) {
  const currentTimeMs = useCurrentTime();
  const isAvailable = getTierAvailability(event, tier, currentTimeMs) === 'available';
  const isActive = isSelected && isAvailable;
  const maxQty = Math.min(MAX_TICKETS_PER_ORDER, getRemainingCapacity(event, tier));
  const chipProps = getTierChip(event, tier, currentTimeMs);
  const chip = chipProps && <Chip {...chipProps} />;
  const description = joinDetails(
    tier.description,
    tier.salesEnd && `Sales end ${formatDay(tier.salesEnd, event.timezone)}`,
  );
  return (
    <View style={[styles.card, isActive && styles.selected, !isAvailable && styles.unavailable]}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        disabled={!isAvailable}
        onPress={() => onSelect(Math.min(qty, maxQty))}
        style={styles.summary}>
        <Row>
          <AppText variant="heading" color={isAvailable ? 'text' : 'textMuted'} grow>
            {tier.name}
          </AppText>
          {isAvailable ? (
            <AppText variant="heading">{formatPrice(tier.priceCents, event.currency)}</AppText>
          ) : (
            chip
          )}
        </Row>
        {isAvailable && description !== '' && (
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        )}
      </Touchable>
      {isActive && (
        <Row style={styles.quantity}>
          <Row grow>{chip}</Row>
          <Stepper
            label="quantity"
            value={qty}
            min={1}
            max={maxQty}
            onChange={value => onSelect(Math.min(value, maxQty))}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 1.5, borderColor: colors.border, borderRadius: radii.card},
  selected: {borderColor: colors.primary, backgroundColor: colors.primarySurface},
  unavailable: {backgroundColor: colors.surface},
  summary: {padding: spacing.md, opacity: 1},
  quantity: {marginTop: -spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
});
