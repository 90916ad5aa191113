import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {TransferredTicket} from '../../../../domain/api/tickets';
import {findTransferRestriction} from '../../../../domain/transfers';
import {transferApi} from '../../../api/transfers';
import {Button} from '../../../components/Button';
import {requestConfirmation} from '../../../components/confirmation';
import {Column, Row} from '../../../components/Layout';
import {showToast} from '../../../components/toast';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useAppNavigation} from '../../../navigation/types';

export function TransferredTicketActions({ticket}: {ticket: TransferredTicket}) {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const [revokeTransfer] = transferApi.useRevokeTransferMutation();
  const ticketId = ticket.id;
  const revocation = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Take this ticket back from ${ticket.holderName}?`,
      message: 'Their QR code and wallet pass stop working, and we let them know.',
      confirmLabel: 'Take it back',
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeTransfer({params: {id: ticketId}}).unwrap();
      showToast('The ticket is yours again');
    }
  });
  return findTransferRestriction(ticket, currentTimeMs) ? null : (
    <Column>
      <Button
        variant="secondary"
        icon={Undo2}
        label="Take back"
        isLoading={revocation.isRunning}
        onPress={revocation.run}
      />
      <Row align="stretch">
        <Button
          grow
          variant="secondary"
          icon={Pencil}
          label="Edit name"
          onPress={() => navigation.navigate('TicketHolderName', {ticketId})}
        />
        <Button
          grow
          variant="secondary"
          icon={Send}
          label="Send again"
          onPress={() => navigation.navigate('TicketTransfer', {ticketId})}
        />
      </Row>
    </Column>
  );
}
