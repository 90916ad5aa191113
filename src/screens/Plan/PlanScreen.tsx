import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import type {Plan, PlanProduct} from '../../../domain/api/plans';
import {PLAN_CONFIGURATION} from '../../../domain/plans';
import {usePlan} from '../../api/plans';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {colors} from '../../constants/theme';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/context';
import {describePlan} from './describePlan';
import {DiscountCard} from './DiscountCard';
import {PlanComparison} from './PlanComparison';
import {ProductPicker} from './ProductPicker';
import {usePlanActions} from './usePlanActions';

function CurrentPlanCard({plan}: {plan: Plan}) {
  const {name, status, detail, fraction} = describePlan(plan, useCurrentTime());
  return (
    <Card variant="accent">
      <Column gap="none">
        <AppText role="heading" variant="headline">
          {name}
        </AppText>
        <AppText variant="bodyMedium" color="textAccent">
          {status}
        </AppText>
      </Column>
      {fraction !== undefined && (
        <ProgressBar label={status} fraction={fraction} trackColor={colors.background} />
      )}
      <AppText variant="detail" color="textMuted">
        {detail}
      </AppText>
    </Card>
  );
}

function OperatorContactCard({operatorEmail, subject}: Pick<Plan, 'operatorEmail'> & {subject: string}) {
  const openUrl = useOpenUrl();
  return (
    <Card>
      <ListRow
        icon={Mail}
        title="Paid plans are arranged with the operator"
        subtitle={`Write to ${operatorEmail ?? 'the team that runs Turnout for you'}, and they’ll activate yours.`}
        onPress={
          operatorEmail
            ? () => openUrl(`mailto:${operatorEmail}?subject=${encodeURIComponent(subject)}`)
            : undefined
        }
      />
    </Card>
  );
}

function PlanContent({orgId, plan, onRefresh}: {orgId: string; plan: Plan; onRefresh(): unknown}) {
  const [period, setPeriod] = useState<PlanProduct['period']>('month');
  const product = plan.products.find(candidate => candidate.period === period);
  const {trialStart, purchase, restoration} = usePlanActions(orgId, product?.id ?? '');
  const hasStoreBilling = useServices().billing.isAvailable && plan.hasStoreBilling;
  const isSubscribed = plan.subscription !== null && plan.subscription.status !== 'expired';
  const canStartTrial = !isSubscribed && plan.trialEndsAt === null;
  const canSubscribe = !isSubscribed && hasStoreBilling;
  const footer = (canStartTrial || canSubscribe) && (
    <>
      {canStartTrial && (
        <SubmitButton action={trialStart} label={`Start ${PLAN_CONFIGURATION.trialDays}-day free trial`} />
      )}
      {canSubscribe && (
        <SubmitButton
          action={purchase}
          variant={canStartTrial ? 'text' : 'primary'}
          isCompact={canStartTrial}
          label={`Subscribe ${period}ly`}
        />
      )}
    </>
  );
  return (
    <Screen title="Plan" footer={footer} onRefresh={onRefresh}>
      <CurrentPlanCard plan={plan} />
      {!isSubscribed && (
        <Section title="Go unlimited with Paid">
          <ProductPicker products={plan.products} selectedPeriod={period} onSelect={setPeriod} />
        </Section>
      )}
      {(isSubscribed ? plan.subscription?.source === 'operator' : !hasStoreBilling) && (
        <OperatorContactCard
          operatorEmail={plan.operatorEmail}
          subject={`Paid plan, ${period}ly (reference ${orgId})`}
        />
      )}
      <DiscountCard orgId={orgId} plan={plan} />
      {product && <PlanComparison product={product} />}
      {canSubscribe && (
        <Button
          isCompact
          variant="mutedText"
          label="Restore purchase"
          isLoading={restoration.isRunning}
          onPress={restoration.run}
        />
      )}
    </Screen>
  );
}

export function PlanScreen({
  route: {
    params: {orgId},
  },
}: ScreenProps<'Plan'>) {
  const query = usePlan(orgId);
  return (
    <QueryView query={query} screenTitle="Plan">
      {plan => <PlanContent orgId={orgId} plan={plan} onRefresh={query.refetch} />}
    </QueryView>
  );
}
