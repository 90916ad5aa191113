import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EventDetail} from '../../../domain/api/events';
import {formatMoney, formatPrice} from '../../../domain/money';
import {isApiError, isTransientError} from '../../api/apiError';
import {useEvent} from '../../api/events';
import {orderApi, useOrders} from '../../api/orders';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {colors, radii} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useSaveProfile} from '../../hooks/useSaveProfile';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';
import {DetailsStep} from './DetailsStep';
import {ReviewStep} from './ReviewStep';
import {TierStep} from './TierStep';
import {useQuote} from './useQuote';
import {useRegistrationDraft, validateDraft} from './useRegistrationDraft';

const STEP_TITLES = ['Choose your tickets', 'Who’s coming?', 'Review your order'];
const [TIER_STEP, DETAILS_STEP, REVIEW_STEP] = [0, 1, 2];
const DOUBLE_TAP_INTERVAL_MS = 350;

function getSubmitLabel(event: EventDetail, totalCents: number): string {
  if (event.requiresApproval) {
    return 'Send request';
  }
  return totalCents === 0 ? 'Confirm' : `Pay ${formatMoney(totalCents, event.currency)}`;
}

function RegistrationForm({event, previousOrderId}: {event: EventDetail; previousOrderId?: string}) {
  const navigation = useAppNavigation();
  const previousOrder = useOrders().data?.items.find(({id}) => id === previousOrderId);
  const {draft, hasTypedDetails, updateDraft} = useRegistrationDraft(event, previousOrder);
  const [stepIndex, setStepIndex] = useState<number>(TIER_STEP);
  // The submit button takes the position of Continue, so a double tap would skip the review step.
  const isEnteringReview =
    useDebouncedValue(stepIndex, DOUBLE_TAP_INTERVAL_MS) !== stepIndex && stepIndex === REVIEW_STEP;
  const [hasAttemptedDetails, setHasAttemptedDetails] = useState(false);
  const [createOrder] = orderApi.useCreateOrderMutation();
  const user = useCurrentUser();
  const saveProfile = useSaveProfile();
  const showPreviousStep = () => {
    submission.clearError();
    setStepIndex(stepIndex - 1);
  };
  const onBack = stepIndex === TIER_STEP ? undefined : showPreviousStep;
  const disableGuard = useDiscardGuard(hasTypedDetails, onBack);
  const selection = {eventId: event.id, tierId: draft.tierId, qty: draft.qty};
  const quoteState = useQuote(selection, draft.promoText);
  const {quote} = quoteState;
  const {details, errors} = validateDraft(event, draft);
  const quoteError = stepIndex === TIER_STEP ? quoteState.error : undefined;

  const submission = useAsyncAction(async () => {
    if (quoteError) {
      quoteState.refetch();
    } else if (stepIndex !== TIER_STEP && Object.keys(errors).length > 0) {
      setHasAttemptedDetails(true);
      setStepIndex(DETAILS_STEP);
    } else if (stepIndex !== REVIEW_STEP) {
      setStepIndex(stepIndex + 1);
    } else {
      if (draft.phone !== user.phone) {
        await saveProfile({phone: draft.phone});
      }
      const {data: order, error} = await createOrder({
        body: {...selection, ...details, promoCode: draft.promoText, expectedTotalCents: quote?.totalCents},
      });
      if (!order) {
        // A refusal can mean a new price. After a timeout the request must stay the same, to keep its idempotency key.
        if (!isTransientError(error)) {
          quoteState.refetch();
        }
        if (isApiError(error) && error.code === 'invalid_promo_code') {
          // The refetched quote shows the refusal under the promo code field.
          setStepIndex(TIER_STEP);
          return;
        }
        throw error;
      }
      disableGuard();
      navigation.replace('Order', {
        orderId: order.id,
        shouldStartPayment: order.status === 'awaiting_payment',
      });
    }
  }, 'inline');

  const isSelectionRefused = Boolean(quoteState.promoError || (quoteError && !isTransientError(quoteError)));
  const footer = (
    <SubmitButton
      action={{
        ...submission,
        error: quoteError ?? submission.error,
        isRunning: submission.isRunning || !quoteState.isSettled,
      }}
      label={stepIndex === REVIEW_STEP && quote ? getSubmitLabel(event, quote.totalCents) : 'Continue'}
      disabled={isEnteringReview || (stepIndex === TIER_STEP && isSelectionRefused)}
      summary={
        <Column gap="none" aria-live="polite" testID="order-total">
          <AppText variant="detail" color="textMuted">
            Total
          </AppText>
          <AppText variant="title">
            {quote && !quoteError ? formatPrice(quote.totalCents, quote.currency) : '–'}
          </AppText>
        </Column>
      }
    />
  );

  const stepProps = {event, draft, onChange: updateDraft};
  return (
    <Screen key={stepIndex} title="Register" footer={footer} onBack={onBack}>
      <Row gap="xs" accessible role="img" aria-label={`Step ${stepIndex + 1} of ${STEP_TITLES.length}`}>
        {STEP_TITLES.map((title, index) => (
          <View key={title} style={[styles.step, index <= stepIndex && styles.reachedStep]} />
        ))}
      </Row>
      <AppText role="heading" variant="title">
        {STEP_TITLES[stepIndex]}
      </AppText>
      {stepIndex === TIER_STEP && <TierStep {...stepProps} quoteState={quoteState} />}
      {stepIndex === DETAILS_STEP && (
        <DetailsStep {...stepProps} errors={hasAttemptedDetails ? errors : {}} />
      )}
      {stepIndex === REVIEW_STEP && quote && <ReviewStep {...stepProps} quote={quote} />}
    </Screen>
  );
}

export function RegistrationScreen({route}: ScreenProps<'Registration'>) {
  const {eventId, previousOrderId} = route.params;
  return (
    <QueryView query={useEvent(eventId)} screenTitle="Register">
      {event => <RegistrationForm event={event} previousOrderId={previousOrderId} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  step: {flex: 1, height: 8, borderRadius: radii.round, backgroundColor: colors.border},
  reachedStep: {backgroundColor: colors.primary},
});
