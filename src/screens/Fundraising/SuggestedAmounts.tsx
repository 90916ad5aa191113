import {StyleSheet} from 'react-native';
import type {Fundraising} from '../../../domain/api/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../constants/theme';

interface SuggestedAmountsProps {
  fundraising: Fundraising;
  value: number | null;
  onChange(amountCents: number): void;
}

export function SuggestedAmounts({fundraising, value, onChange}: SuggestedAmountsProps) {
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label="Suggested amounts">
      {fundraising.suggestedAmountsCents.map(amountCents => (
        <Touchable
          key={amountCents}
          role="radio"
          aria-checked={amountCents === value}
          onPress={() => onChange(amountCents)}
          style={[styles.option, amountCents === value && styles.selected]}>
          <AppText variant="bodyBold">{formatShortMoney(amountCents, fundraising.event.currency)}</AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primarySurface},
});
