import Sparkles from 'lucide-react-native/icons/sparkles';
import Tickets from 'lucide-react-native/icons/tickets';
import Trophy from 'lucide-react-native/icons/trophy';
import type {EventSummary} from '../../../domain/api/events';
import type {Raffle} from '../../../domain/api/raffles';
import {formatRaffleNumber} from '../../../domain/fundraising';
import {formatCount, joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {useRaffle} from '../../api/fundraising';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {EmptyState} from '../../components/StateViews';
import {useAppNavigation} from '../../navigation/types';
import type {FundraisingTabProps} from '../Fundraising/GoalCard';
import {RafflePrizeCover} from '../Fundraising/RafflePrizeCover';
import {ContributionList} from './ContributionList';
import {ManageTabScreen} from './ManageTabScreen';

interface RaffleProps {
  raffle: Raffle;
  event: EventSummary;
}

function DrawRecord({raffle, event}: RaffleProps) {
  return raffle.drawnAt && raffle.winningNumber ? (
    <Card>
      <ListRow
        icon={Trophy}
        title={raffle.winnerName || 'Winner'}
        subtitle={joinDetails(`Ticket ${formatRaffleNumber(raffle.winningNumber)}`, raffle.winnerEmail)}
      />
      <AppText variant="detail" color="textMuted">
        {`Drawn by ${raffle.drawnByName ?? 'a former organizer'} from ${formatCount(raffle.ticketCount, 'ticket')} on ${formatDateTime(raffle.drawnAt, event.timezone)}`}
      </AppText>
    </Card>
  ) : null;
}

function RaffleActions({raffle, event}: RaffleProps) {
  const navigation = useAppNavigation();
  const isDrawn = raffle.status === 'drawn';
  return (
    <Row>
      {!isDrawn && (
        <Button
          variant="secondary"
          label="Edit raffle"
          onPress={() => navigation.navigate('RaffleEditor', {event, raffle})}
        />
      )}
      <Button
        grow
        icon={Sparkles}
        label={isDrawn ? 'Show the winner' : 'Start the draw'}
        disabled={raffle.ticketCount === 0}
        onPress={() => navigation.navigate('RaffleDraw', {eventId: event.id})}
      />
    </Row>
  );
}

function RaffleSales({fundraising, header}: FundraisingTabProps) {
  const {event} = fundraising;
  const query = useRaffle(event.id);
  return (
    <ManageTabScreen
      event={event}
      footer={
        query.data && query.data.status !== 'cancelled' && <RaffleActions raffle={query.data} event={event} />
      }>
      <ContributionList
        fundraising={fundraising}
        purpose="raffle"
        emptyState={
          <AppText color="textMuted" align="center">
            No tickets sold yet. Guests buy them under Give on your event page.
          </AppText>
        }>
        {header}
        <QueryView query={query}>
          {raffle => (
            <>
              <RafflePrizeCover raffle={raffle} currency={event.currency} />
              <DrawRecord raffle={raffle} event={event} />
            </>
          )}
        </QueryView>
      </ContributionList>
    </ManageTabScreen>
  );
}

export function ManageRaffleTab({fundraising, header}: FundraisingTabProps) {
  const navigation = useAppNavigation();
  const {event} = fundraising;
  return fundraising.hasRaffle ? (
    <RaffleSales fundraising={fundraising} header={header} />
  ) : (
    <ManageTabScreen
      event={event}
      layout="scroll"
      footer={
        event.status !== 'cancelled' && (
          <Button label="Set up a raffle" onPress={() => navigation.navigate('RaffleEditor', {event})} />
        )
      }>
      {header}
      <EmptyState
        icon={Tickets}
        title="The raffle is off"
        message="Set a prize, a ticket price and the rules, then draw the winner in front of the room."
      />
    </ManageTabScreen>
  );
}
