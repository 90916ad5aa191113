import {StyleSheet} from 'react-native';
import type {PlanProduct} from '../../../domain/api/plans';
import {PLAN_CONFIGURATION} from '../../../domain/plans';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Divider, Row} from '../../components/Layout';
import {formatPlanPrice} from './describePlan';

function ComparisonRow({cells: [label, ...values], isHeader}: {cells: string[]; isHeader?: boolean}) {
  return (
    <Row accessible gap="xxs">
      <AppText
        variant={isHeader ? 'bodyBold' : 'detail'}
        color={isHeader ? 'text' : 'textMuted'}
        style={styles.label}>
        {label}
      </AppText>
      {values.map((value, index) => (
        <AppText
          key={index}
          variant={isHeader ? 'bodyBold' : 'label'}
          color={index > 0 ? 'textAccent' : 'text'}
          align="center"
          grow>
          {value}
        </AppText>
      ))}
    </Row>
  );
}

export function PlanComparison({product}: {product: PlanProduct}) {
  return (
    <Card variant="outlined">
      <ComparisonRow isHeader cells={['Compare', 'Free', 'Paid']} />
      <Divider />
      <ComparisonRow
        cells={['Upcoming published events', `Up to ${PLAN_CONFIGURATION.freeEventLimit}`, 'Unlimited']}
      />
      <ComparisonRow cells={['Drafts, past events', 'Unlimited', 'Unlimited']} />
      <ComparisonRow cells={['Features', 'All', 'All']} />
      <ComparisonRow
        cells={[`Price a ${product.period}`, formatPlanPrice(0), formatPlanPrice(product.priceCents)]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({label: {flex: 1.6}});
