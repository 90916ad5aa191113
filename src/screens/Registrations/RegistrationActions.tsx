import Ban from 'lucide-react-native/icons/ban';
import Mail from 'lucide-react-native/icons/mail';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import type {RegistrationDetail} from '../../../domain/api/registrations';
import {isOrderFulfilled} from '../../../domain/orderTransitions';
import {formatCount} from '../../../domain/text';
import {orderApi} from '../../api/orders';
import {registrationApi} from '../../api/registrations';
import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {ReasonSheet} from '../../components/ReasonSheet';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {RefundSheet} from './RefundSheet';

export function RegistrationActions({registration}: {registration: RegistrationDetail}) {
  const [resendConfirmation] = registrationApi.useResendConfirmationMutation();
  const [cancelOrder] = orderApi.useCancelOrderMutation();
  const [openSheet, setOpenSheet] = useState<'refund' | 'cancel'>();
  const {id, status, buyerName, buyerEmail, qty} = registration;
  const closeSheet = () => setOpenSheet(undefined);
  const resendAction = useAsyncAction(async () => {
    await resendConfirmation({params: {id}}).unwrap();
    showToast(`Sent to ${buyerEmail}`);
  });

  if (!isOrderFulfilled(status) && status !== 'awaiting_payment') {
    return null;
  }
  return (
    <Row>
      {isOrderFulfilled(status) && buyerEmail !== null && (
        <Button
          grow
          isCompact
          variant="secondary"
          icon={Mail}
          label="Resend"
          isLoading={resendAction.isRunning}
          onPress={resendAction.run}
        />
      )}
      {status === 'paid' ? (
        <Button
          grow
          isCompact
          variant="secondary"
          icon={Undo2}
          label="Refund"
          onPress={() => setOpenSheet('refund')}
        />
      ) : (
        <Button
          grow
          isCompact
          variant="secondary"
          icon={Ban}
          label="Cancel order"
          onPress={() => setOpenSheet('cancel')}
        />
      )}
      {openSheet === 'refund' && <RefundSheet registration={registration} onClose={closeSheet} />}
      {openSheet === 'cancel' && (
        <ReasonSheet
          isDestructive
          title={`Cancel ${buyerName}’s registration?`}
          message={`This releases ${formatCount(qty, 'ticket')}.${buyerEmail ? ' We’ll let them know.' : ''}`}
          confirmLabel="Cancel registration"
          onConfirm={reason => cancelOrder({params: {id}, body: {reason}}).unwrap()}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
