import {useState} from 'react';
import {MAX_BULK_DECISION_COUNT, type BulkDecision} from '../../../domain/api/registrations';
import {splitIntoBatches} from '../../../domain/collections';
import {formatCount, joinDetails} from '../../../domain/text';
import {registrationApi} from '../../api/registrations';
import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {ReasonSheet} from '../../components/ReasonSheet';
import {showToast} from '../../components/toast';

const DECISION_TEXTS = {
  approve: {
    verb: 'Approve',
    outcome: 'approved',
    message: 'Free tickets are issued at once. For paid tickets, we ask the attendee to pay within 3 days.',
  },
  reject: {
    verb: 'Reject',
    outcome: 'rejected',
    message: 'We’ll let them know and release their seats. Nobody is charged.',
  },
};

/** Approves or rejects the pending orders in `orderIds`. */
export function ApprovalButtons({eventId, orderIds}: {eventId: string; orderIds: string[]}) {
  const [decideRegistrations] = registrationApi.useDecideRegistrationsMutation();
  const [openDecision, setOpenDecision] = useState<BulkDecision['decision']>();
  const subject = formatCount(orderIds.length, 'registration');

  const submitDecision = async (decision: BulkDecision['decision'], reason: string) => {
    let decidedCount = 0;
    for (const batchIds of splitIntoBatches(orderIds, MAX_BULK_DECISION_COUNT)) {
      const body = {decision, reason, orderIds: batchIds};
      decidedCount += (await decideRegistrations({params: {id: eventId}, body}).unwrap()).decidedCount;
    }
    const skippedCount = orderIds.length - decidedCount;
    showToast(
      joinDetails(
        `${formatCount(decidedCount, 'registration')} ${DECISION_TEXTS[decision].outcome}`,
        skippedCount > 0 && `${skippedCount} no longer pending`,
      ),
      {tone: skippedCount > 0 ? 'warning' : 'success'},
    );
  };

  return (
    <Row>
      <Button grow variant="secondary" label="Reject" onPress={() => setOpenDecision('reject')} />
      <Button grow label="Approve" onPress={() => setOpenDecision('approve')} />
      {openDecision && (
        <ReasonSheet
          title={`${DECISION_TEXTS[openDecision].verb} ${subject}?`}
          message={DECISION_TEXTS[openDecision].message}
          confirmLabel={`${DECISION_TEXTS[openDecision].verb} ${subject}`}
          isDestructive={openDecision === 'reject'}
          onConfirm={reason => submitDecision(openDecision, reason)}
          onClose={() => setOpenDecision(undefined)}
        />
      )}
    </Row>
  );
}
