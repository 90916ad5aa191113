import {PLAN_CONFIGURATION} from '../../../domain/plans';
import {planApi} from '../../api/plans';
import {requestConfirmation} from '../../components/confirmation';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {StorePurchase} from '../../services/billing';
import {useServices} from '../../services/context';

export function usePlanActions(orgId: string, productId: string) {
  const {billing} = useServices();
  const [startTrial] = planApi.useStartTrialMutation();
  const [recordSubscription] = planApi.useRecordSubscriptionMutation();
  const params = {id: orgId};
  const submitPurchase = async ({purchaseToken}: StorePurchase) => {
    await recordSubscription({params, body: {purchaseToken}}).unwrap();
    showToast('You’re subscribed');
  };

  const trialStart = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Start your trial now?',
      message: `Each organization gets one trial of ${PLAN_CONFIGURATION.trialDays} days. You don’t need a card, and afterwards you go back to Free.`,
      confirmLabel: 'Start trial',
    });
    return isConfirmed && startTrial({params}).unwrap();
  }, 'inline');
  const purchase = useAsyncAction(async () => {
    const storePurchase = await billing.purchaseSubscription(orgId, productId);
    return storePurchase && submitPurchase(storePurchase);
  }, 'inline');
  const restoration = useAsyncAction(async () => {
    const storePurchase = await billing.restorePurchase(orgId);
    return storePurchase
      ? submitPurchase(storePurchase)
      : showToast('We found no purchase for this organization.', {tone: 'info'});
  });
  return {trialStart, purchase, restoration};
}
