import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Ticket from 'lucide-react-native/icons/ticket';
import {formatAnswer} from '../../../domain/answers';
import type {Answers} from '../../../domain/api/customFields';
import type {Quote} from '../../../domain/api/orders';
import {formatPrice} from '../../../domain/money';
import {RESERVATION_SECONDS} from '../../../domain/orderTransitions';
import {formatDateTime} from '../../../domain/time';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {EventCover} from '../../components/EventCover';
import {Column, Divider} from '../../components/Layout';
import {ListRow, ValueRow} from '../../components/ListRow';
import {QuoteLines} from './QuoteLines';
import {validateDraft, type RegistrationStepProps} from './useRegistrationDraft';

export function ReviewStep({event, draft, quote}: RegistrationStepProps & {quote: Quote}) {
  const {details} = validateDraft(event, draft);
  const isPaid = quote.totalCents > 0;
  const renderAnswers = (answers: Answers = {}) =>
    event.customFields
      .filter(field => field.id in answers)
      .map(field => <ValueRow key={field.id} label={field.label} value={formatAnswer(answers[field.id])} />);
  const orderAnswerRows = renderAnswers(details.answers);

  return (
    <>
      <EventCover event={event} minHeight={116} subtitle={formatDateTime(event.startsAt, event.timezone)} />
      <Card>
        {details.holderNames.map((name, index) => (
          <Column key={index} gap="xs">
            <ListRow icon={Ticket} title={name} />
            {renderAnswers(details.ticketAnswers[index])}
          </Column>
        ))}
        {orderAnswerRows.length > 0 && <Divider />}
        {orderAnswerRows}
      </Card>
      <Card variant="outlined">
        <QuoteLines event={event} draft={draft} quote={quote} />
        <Divider />
        <ValueRow isEmphasized label="Total" value={formatPrice(quote.totalCents, quote.currency)} />
      </Card>
      {event.requiresApproval ? (
        <Banner
          icon={Hourglass}
          message={`${event.organizationName} approves each registration.${isPaid ? ' You pay only once you’re approved.' : ''}`}
        />
      ) : (
        isPaid && (
          <Banner
            tone="neutral"
            icon={Lock}
            message={`We hold your place for ${RESERVATION_SECONDS / 60} minutes while you pay by card.`}
          />
        )
      )}
    </>
  );
}
