import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Send from 'lucide-react-native/icons/send';
import {ticketRoutes, type Ticket} from '../../../domain/api/tickets';
import {isEventOpen} from '../../../domain/availability';
import {findTransferRestriction} from '../../../domain/transfers';
import {downloadFile, openLocalFile} from '../../api/fileTransfers';
import {useServerConfig} from '../../api/serverConfig';
import {Button} from '../../components/Button';
import {Column, Row} from '../../components/Layout';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {JoinOnlineButton} from './JoinOnlineButton';
import {WalletButtons} from './wallet/WalletButtons';

export function HeldTicketActions({ticket, heldTickets}: {ticket: Ticket; heldTickets: readonly Ticket[]}) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const currentTimeMs = useCurrentTime();
  const passTypeIdentifier = useServerConfig()?.passTypeIdentifier;
  const calendarExport = useAsyncAction(async () => {
    const file = await dispatch(
      downloadFile(ticketRoutes.getTicketCalendar, {params: {id: ticket.id}}, `${ticket.event.title}.ics`),
    );
    await dispatch(openLocalFile(file));
  });
  if (ticket.status === 'void' || !isEventOpen(ticket.event, currentTimeMs)) {
    return null;
  }
  return (
    <Column>
      <JoinOnlineButton eventId={ticket.eventId} />
      {passTypeIdentifier ? (
        <WalletButtons passTypeIdentifier={passTypeIdentifier} ticket={ticket} tickets={heldTickets} />
      ) : null}
      <Row align="stretch">
        <Button
          grow
          variant="secondary"
          icon={CalendarPlus}
          label="Calendar"
          isLoading={calendarExport.isRunning}
          onPress={calendarExport.run}
        />
        {ticket.isHeldByBuyer && !findTransferRestriction(ticket, currentTimeMs) && (
          <Button
            grow
            variant="secondary"
            icon={Send}
            label="Send to guest"
            onPress={() => navigation.navigate('TicketTransfer', {ticketId: ticket.id})}
          />
        )}
      </Row>
    </Column>
  );
}
