import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RegistrationSummary} from '../../../domain/api/registrations';
import {colors} from '../../../domain/brand/colors';
import type {Currency} from '../../../domain/currencies';
import {formatPrice} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {Chip, type ChipProps} from '../../components/Chip';
import {CheckIndicator} from '../../components/form/ChoiceFields';
import {Column} from '../../components/Layout';
import {FAILED_REFUND_CHIP, getOrderChip, PARTIAL_REFUND_CHIP} from '../../components/statusChips';
import {Touchable} from '../../components/Touchable';
import {SCREEN_GUTTER, sizes, spacing} from '../../constants/theme';

function getRegistrationChip(registration: RegistrationSummary): ChipProps {
  if (registration.hasFailedRefund) {
    return FAILED_REFUND_CHIP;
  }
  return registration.isPartlyRefunded ? PARTIAL_REFUND_CHIP : getOrderChip(registration);
}

interface RegistrationRowProps {
  registration: RegistrationSummary;
  currency: Currency;
  /** True while its detail is shown beside the list. */
  isActive: boolean;
  /** Undefined unless rows can be selected. */
  isSelected?: boolean;
  onOpen(orderId: string): void;
  onToggle(orderId: string): void;
}

export const RegistrationRow = memo(
  ({registration, currency, isActive, isSelected, onOpen, onToggle}: RegistrationRowProps) => {
    const {id, buyerName, qty, tierName, totalCents} = registration;
    const {label, tone} = getRegistrationChip(registration);
    const isSelectable = isSelected !== undefined;
    return (
      <View style={[styles.row, isActive && styles.active]}>
        {isSelectable && (
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`Select ${buyerName}`}
            onPress={() => onToggle(id)}
            style={styles.checkbox}>
            <CheckIndicator isChecked={isSelected} />
          </Touchable>
        )}
        <Touchable onPress={() => onOpen(id)} style={styles.summary}>
          <Column gap="none" grow>
            <AppText variant="bodyMedium" numberOfLines={2}>
              {buyerName}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {joinDetails(`${qty} × ${tierName}`, formatPrice(totalCents, currency))}
            </AppText>
          </Column>
          {!isSelectable && <Chip label={label} tone={tone} />}
        </Touchable>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: SCREEN_GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  active: {backgroundColor: colors.primarySurface},
  checkbox: {width: sizes.touchTarget, justifyContent: 'center'},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
