import Pencil from 'lucide-react-native/icons/pencil';
import type {LabelledAnswers, RegistrationDetail} from '../../../domain/api/registrations';
import {formatTicketCode} from '../../../domain/codes';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {TICKET_STATUS_CHIPS} from '../../components/statusChips';
import {useAppNavigation} from '../../navigation/types';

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

export function AttendeeCard({
  attendee: {name, ticket, labelledAnswers},
  timezone,
}: {
  attendee: RegistrationDetail['attendees'][number];
  timezone: string;
}) {
  const navigation = useAppNavigation();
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
                  onPress={() =>
                    navigation.navigate('NameCorrection', {ticketId: ticket.id, holderName: name})
                  }
                />
              )}
            </>
          )
        }
      />
      <AnswerList answers={labelledAnswers} />
    </Card>
  );
}
