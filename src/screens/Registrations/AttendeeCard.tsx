import {zodResolver} from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import type {LabelledAnswers, RegistrationDetail} from '../../../domain/api/registrations';
import {ticketUpdateSchema} from '../../../domain/api/tickets';
import {formatTicketCode} from '../../../domain/codes';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {registrationApi} from '../../api/registrations';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {FormField} from '../../components/form/FormField';
import {NAME_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {TICKET_STATUS_CHIPS} from '../../components/statusChips';
import {SubmitButton} from '../../components/SubmitButton';
import {useFormSubmit} from '../../hooks/useFormSubmit';

export function AnswerList({answers}: {answers: LabelledAnswers}) {
  return answers.map(({label, value}, index) => (
    <Column key={index} gap="none">
      <AppText variant="detail" color="textMuted">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </Column>
  ));
}

function NameCorrectionSheet({
  ticketId,
  holderName,
  onClose,
}: {
  ticketId: string;
  holderName: string;
  onClose(): void;
}) {
  const [correctHolderName] = registrationApi.useCorrectHolderNameMutation();
  const form = useForm({resolver: zodResolver(ticketUpdateSchema), defaultValues: {holderName}});
  const submission = useFormSubmit(form, async body => {
    await correctHolderName({params: {id: ticketId}, body}).unwrap();
    onClose();
  });
  return (
    <Sheet
      title="Correct the name"
      onClose={onClose}
      footer={<SubmitButton action={submission} label="Save" />}>
      <FormField form={form} name="holderName">
        {field => <TextField {...field} {...NAME_INPUT_PROPS} label="Name on ticket" />}
      </FormField>
    </Sheet>
  );
}

export function AttendeeCard({
  attendee: {name, ticket, labelledAnswers},
  timezone,
}: {
  attendee: RegistrationDetail['attendees'][number];
  timezone: string;
}) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card variant="outlined">
      <ListRow
        title={name}
        subtitle={
          ticket
            ? joinDetails(
                formatTicketCode(ticket.code),
                ticket.checkedInAt && formatDateTime(ticket.checkedInAt, timezone),
              )
            : 'No ticket issued'
        }
        trailing={
          ticket && (
            <>
              <Chip {...TICKET_STATUS_CHIPS[ticket.status]} />
              {ticket.status !== 'void' && (
                <IconButton
                  icon={Pencil}
                  label={`Correct the name ${name}`}
                  onPress={() => setIsEditing(true)}
                />
              )}
            </>
          )
        }
      />
      <AnswerList answers={labelledAnswers} />
      {isEditing && ticket && (
        <NameCorrectionSheet ticketId={ticket.id} holderName={name} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
