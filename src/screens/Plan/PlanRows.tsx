import Gem from 'lucide-react-native/icons/gem';
import {PLAN_CONFIGURATION} from '../../../domain/plans';
import {joinDetails} from '../../../domain/text';
import {usePlan} from '../../api/plans';
import {ListRow} from '../../components/ListRow';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';
import {describePlan} from './describePlan';

export function PlanRow({orgId}: {orgId: string}) {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const {data: plan} = usePlan(orgId);
  const description = plan && describePlan(plan, currentTimeMs);
  return (
    <ListRow
      icon={Gem}
      title="Plan"
      subtitle={joinDetails(description?.name, description?.status)}
      onPress={() => navigation.navigate('Plan', {orgId})}
    />
  );
}

/** A step of a draft's checklist, shown only while the plan would refuse to publish it. */
export function PlanLimitRow({orgId, onOpen}: {orgId: string; onOpen(): void}) {
  const navigation = useAppNavigation();
  const {data: plan} = usePlan(orgId);
  if (plan?.plan !== 'free' || plan.upcomingEventCount < PLAN_CONFIGURATION.freeEventLimit) {
    return null;
  }
  const openPlan = () => {
    onOpen();
    navigation.navigate('Plan', {orgId});
  };
  return (
    <ListRow
      icon={Gem}
      tone="warning"
      title={plan.trialEndsAt ? 'Move to the Paid plan' : 'Start your free trial'}
      subtitle={`Needed to publish more than ${PLAN_CONFIGURATION.freeEventLimit} upcoming events.`}
      onPress={openPlan}
    />
  );
}
