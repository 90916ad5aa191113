import type {RegistrationDetail} from '../../../domain/api/registrations';
import {formatMoney} from '../../../domain/money';
import {registrationApi} from '../../api/registrations';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Section} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {DetailPane} from '../../components/DetailPane';
import {Column, Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {getOrderChip} from '../../components/statusChips';
import type {ScreenProps} from '../../navigation/types';
import {OrderReceipt} from '../Orders/OrderReceipt';
import {ApprovalButtons} from './ApprovalButtons';
import {AnswerList, AttendeeCard} from './AttendeeCard';
import {FailedRefundBanner} from './FailedRefundBanner';
import {RegistrationActions} from './RegistrationActions';
import {RegistrationHistory} from './RegistrationHistory';

const SCREEN_TITLE = 'Registration';
const REFUND_POLLING_INTERVAL_MS = 2000;

/** Polls while a refund awaits the processor's answer. */
function useRegistration(orderId: string) {
  const request = {params: {id: orderId}};
  const {data} = registrationApi.endpoints.getRegistration.useQueryState(request);
  const hasPendingRefund = data?.refunds.some(refund => refund.status === 'pending');
  return registrationApi.useGetRegistrationQuery(request, {
    pollingInterval: hasPendingRefund ? REFUND_POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
}

function RegistrationContent({registration}: {registration: RegistrationDetail}) {
  const {buyerName, buyerEmail, attendees, labelledAnswers, refunds, currency, event} = registration;
  return (
    <>
      <Row gap="md">
        <Avatar name={buyerName} size={60} />
        <Column gap="xxs" grow>
          <AppText variant="title">{buyerName}</AppText>
          <AppText selectable variant="detail" color="textMuted">
            {buyerEmail ?? 'No email address'}
          </AppText>
          <Row>
            <Chip {...getOrderChip(registration)} />
          </Row>
        </Column>
      </Row>
      {refunds
        .filter(refund => refund.status === 'failed')
        .map(({id, amountCents}) => (
          <FailedRefundBanner
            key={id}
            refundId={id}
            message={`The ${formatMoney(amountCents, currency)} refund failed and is still owed.`}
          />
        ))}
      <RegistrationActions registration={registration} />
      <Section title={`${registration.qty} × ${registration.tierName}`}>
        {attendees.map((attendee, index) => (
          <AttendeeCard key={index} attendee={attendee} timezone={event.timezone} />
        ))}
      </Section>
      {labelledAnswers.length > 0 && (
        <Section title="Answers">
          <AnswerList answers={labelledAnswers} />
        </Section>
      )}
      <OrderReceipt order={registration} />
      <RegistrationHistory registration={registration} />
    </>
  );
}

function renderFooter({id, eventId, status}: RegistrationDetail) {
  return status === 'pending_approval' && <ApprovalButtons eventId={eventId} orderIds={[id]} />;
}

export function RegistrationDetailPane({orderId}: {orderId: string}) {
  return (
    <QueryView query={useRegistration(orderId)}>
      {registration => (
        <DetailPane footer={renderFooter(registration)}>
          <RegistrationContent registration={registration} />
        </DetailPane>
      )}
    </QueryView>
  );
}

export function RegistrationDetailScreen({route}: ScreenProps<'RegistrationDetail'>) {
  const query = useRegistration(route.params.orderId);
  return (
    <QueryView query={query} screenTitle={SCREEN_TITLE}>
      {registration => (
        <Screen title={SCREEN_TITLE} footer={renderFooter(registration)} onRefresh={query.refetch}>
          <RegistrationContent registration={registration} />
        </Screen>
      )}
    </QueryView>
  );
}
