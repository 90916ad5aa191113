import {zodResolver} from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useForm} from 'react-hook-form';
import {isHeldTicket, type ListedTicket} from '../../../../domain/api/tickets';
import {transferInputSchema} from '../../../../domain/api/transfers';
import {joinDetails} from '../../../../domain/text';
import {transferApi} from '../../../api/transfers';
import {Card} from '../../../components/Card';
import {EventCover} from '../../../components/EventCover';
import {FormField} from '../../../components/form/FormField';
import {EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, TextField} from '../../../components/form/TextField';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {SubmitButton} from '../../../components/SubmitButton';
import {showToast} from '../../../components/toast';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useAppNavigation, type ScreenProps} from '../../../navigation/types';
import {useCurrentUser} from '../../../store/hooks';
import {useListedTicket} from './useListedTicket';

const SCREEN_TITLE = 'Send to guest';

function TransferForm({ticket}: {ticket: ListedTicket}) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const [transferTicket] = transferApi.useTransferTicketMutation();
  const isHeld = isHeldTicket(ticket);
  const form = useForm({
    resolver: zodResolver(transferInputSchema),
    defaultValues: {
      holderName: ticket.holderName === user.name ? '' : ticket.holderName,
      email: isHeld ? '' : (ticket.recipientEmail ?? ''),
    },
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async body => {
    await transferTicket({params: {id: ticket.id}, body}).unwrap();
    disableGuard();
    navigation.goBack();
    showToast(`Ticket sent to ${body.holderName}`);
  });

  return (
    <Screen
      title={SCREEN_TITLE}
      footer={<SubmitButton action={submission} icon={Send} label="Send ticket" />}>
      <EventCover event={ticket.event} minHeight={112} subtitle={joinDetails('1 ticket', ticket.tierName)} />
      <FormField form={form} name="holderName">
        {field => <TextField {...field} {...NAME_INPUT_PROPS} autoComplete="off" label="Guest’s name" />}
      </FormField>
      <FormField form={form} name="email">
        {field => <TextField {...field} {...EMAIL_INPUT_PROPS} autoComplete="off" label="Guest’s email" />}
      </FormField>
      <Card>
        <ListRow icon={Mail} title="They get it by email" subtitle="No app or account needed." />
        <ListRow
          icon={QrCode}
          title={isHeld ? 'Your copy stops working' : 'A new address gets a new code'}
          subtitle={
            isHeld ? 'Your guest gets a QR code of their own.' : 'The one you sent before then stops working.'
          }
        />
        <ListRow icon={Undo2} title="You can take it back" subtitle="Until your guest checks in." />
      </Card>
    </Screen>
  );
}

export function TicketTransferScreen({route}: ScreenProps<'TicketTransfer'>) {
  return (
    <QueryView query={useListedTicket(route.params.ticketId)} screenTitle={SCREEN_TITLE}>
      {ticket => <TransferForm ticket={ticket} />}
    </QueryView>
  );
}
