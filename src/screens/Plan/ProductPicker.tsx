import {StyleSheet} from 'react-native';
import type {PlanProduct} from '../../../domain/api/plans';
import {AppText} from '../../components/AppText';
import {CheckIndicator} from '../../components/form/ChoiceFields';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {colors, radii, spacing} from '../../constants/theme';
import {formatPlanPrice} from './describePlan';

const PERIOD_LABELS = {month: 'Monthly', year: 'Yearly'};

interface ProductPickerProps {
  products: readonly PlanProduct[];
  selectedPeriod: PlanProduct['period'];
  onSelect(period: PlanProduct['period']): void;
}

export function ProductPicker({products, selectedPeriod, onSelect}: ProductPickerProps) {
  const monthlyPriceCents = products.find(({period}) => period === 'month')?.priceCents ?? 0;
  return (
    <Row role="radiogroup" aria-label="Billing period" align="stretch">
      {products.map(({period, priceCents, listPriceCents}) => (
        <Touchable
          key={period}
          role="radio"
          aria-checked={period === selectedPeriod}
          onPress={() => onSelect(period)}
          style={[styles.option, period === selectedPeriod && styles.selected]}>
          <Row gap="xxs">
            <AppText variant="label" grow>
              {PERIOD_LABELS[period]}
            </AppText>
            <CheckIndicator isRound isChecked={period === selectedPeriod} />
          </Row>
          <AppText variant="headline">{formatPlanPrice(priceCents)}</AppText>
          {priceCents < listPriceCents && (
            <AppText variant="captionBold" color="success">
              Instead of {formatPlanPrice(listPriceCents)}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted">
            {period === 'year'
              ? `Saves ${formatPlanPrice(12 * monthlyPriceCents - priceCents)} a year`
              : 'Stop any time'}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primarySurface},
});
