import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {ticketUpdateSchema, type ListedTicket} from '../../../../domain/api/tickets';
import {transferApi} from '../../../api/transfers';
import {FormField} from '../../../components/form/FormField';
import {NAME_INPUT_PROPS, TextField} from '../../../components/form/TextField';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {SubmitButton} from '../../../components/SubmitButton';
import {showToast} from '../../../components/toast';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useAppNavigation, type ScreenProps} from '../../../navigation/types';
import {useListedTicket} from './useListedTicket';

const SCREEN_TITLE = 'Edit name';

export function HolderNameForm({
  ticket: {id, holderName},
}: {
  ticket: Pick<ListedTicket, 'id' | 'holderName'>;
}) {
  const navigation = useAppNavigation();
  const [updateHolderName] = transferApi.useUpdateHolderNameMutation();
  const form = useForm({resolver: zodResolver(ticketUpdateSchema), defaultValues: {holderName}});
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async body => {
    await updateHolderName({params: {id}, body}).unwrap();
    disableGuard();
    navigation.goBack();
    showToast('Name saved');
  });
  return (
    <Screen title={SCREEN_TITLE} footer={<SubmitButton action={submission} label="Save" />}>
      <FormField form={form} name="holderName">
        {field => (
          <TextField
            {...field}
            {...NAME_INPUT_PROPS}
            autoFocus
            label="Name on the ticket"
            hint="It also goes on the badge and the wallet pass. The QR code stays the same."
            onSubmitEditing={() => submission.run()}
          />
        )}
      </FormField>
    </Screen>
  );
}

export function TicketHolderNameScreen({route}: ScreenProps<'TicketHolderName'>) {
  return (
    <QueryView query={useListedTicket(route.params.ticketId)} screenTitle={SCREEN_TITLE}>
      {ticket => <HolderNameForm ticket={ticket} />}
    </QueryView>
  );
}
