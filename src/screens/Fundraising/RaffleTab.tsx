import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import {useState} from 'react';
import type {Fundraising} from '../../../domain/api/fundraising';
import type {Raffle} from '../../../domain/api/raffles';
import {
  countRaffleTickets,
  formatRaffleNumber,
  formatRaffleNumberRange,
  MAX_RAFFLE_TICKETS_PER_ENTRY,
} from '../../../domain/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {formatCount} from '../../../domain/text';
import {fundraisingApi, useRaffle} from '../../api/fundraising';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Section} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {StatusMessage} from '../../components/StateViews';
import {Stepper} from '../../components/Stepper';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePurchasePayment} from '../../hooks/usePurchasePayment';
import {useAppNavigation} from '../../navigation/types';
import {EmailOrganizerButton} from '../Event/EmailOrganizerButton';
import {CardPaymentButton} from './CardPaymentButton';
import type {FundraisingTabProps} from './GoalCard';
import {RafflePrizeCover} from './RafflePrizeCover';

interface RaffleViewProps {
  raffle: Raffle;
  fundraising: Fundraising;
}

function RaffleRules({raffle, fundraising}: RaffleViewProps) {
  const {organizationName} = fundraising.event;
  return (
    <>
      <AppText variant="detail">{raffle.rules}</AppText>
      <AppText variant="caption" color="textMuted">
        {`${organizationName} runs this raffle. Every ticket has the same chance. Apple and Google are not sponsors and are not involved in any way.`}
      </AppText>
    </>
  );
}

function TicketPurchaseFooter({raffle, fundraising}: RaffleViewProps) {
  const navigation = useAppNavigation();
  const [ticketCount, setTicketCount] = useState(1);
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);
  const [createEntry] = fundraisingApi.useCreateRaffleEntryMutation();
  const payEntry = usePurchasePayment(
    async (count: number) =>
      (await createEntry({body: {eventId: raffle.eventId, count}}).unwrap()).paymentIntentId,
  );
  const payment = useAsyncAction(async () => {
    const paymentId = await payEntry(ticketCount);
    if (paymentId) {
      setIsRulesSheetOpen(false);
      navigation.navigate('Receipt', {paymentId});
    }
  }, 'inline');
  const totalText = formatShortMoney(ticketCount * raffle.priceCents, fundraising.event.currency);
  return (
    <>
      <Row>
        <AppText variant="bodyMedium" grow>
          How many tickets?
        </AppText>
        <Stepper
          label="tickets"
          value={ticketCount}
          min={1}
          max={MAX_RAFFLE_TICKETS_PER_ENTRY}
          onChange={setTicketCount}
        />
      </Row>
      <Button
        icon={Ticket}
        label={`Buy ${formatCount(ticketCount, 'ticket')} for ${totalText}`}
        onPress={() => setIsRulesSheetOpen(true)}
      />
      {isRulesSheetOpen && (
        <Sheet
          title="Raffle rules"
          onClose={() => setIsRulesSheetOpen(false)}
          footer={
            <CardPaymentButton
              isCardOnly
              fundraising={fundraising}
              action={payment}
              label={`Accept and pay ${totalText}`}
            />
          }>
          <RaffleRules raffle={raffle} fundraising={fundraising} />
        </Sheet>
      )}
    </>
  );
}

function DrawResult({raffle: {winningNumber, winnerEntryId, viewerEntries}, fundraising}: RaffleViewProps) {
  if (winningNumber === null) {
    return null;
  }
  const numberText = formatRaffleNumber(winningNumber);
  return viewerEntries.some(({id}) => id === winnerEntryId) ? (
    <>
      <StatusMessage
        icon={Trophy}
        title="You won!"
        message={`Your ticket ${numberText} was drawn. Contact ${fundraising.event.organizationName} to collect your prize.`}
      />
      <EmailOrganizerButton eventId={fundraising.event.id} />
    </>
  ) : (
    <Banner
      tone="accent"
      icon={Trophy}
      message={`Ticket ${numberText} won. Thank you to everyone who took part.`}
    />
  );
}

function RaffleDetails({raffle, fundraising}: RaffleViewProps) {
  const {currency} = fundraising.event;
  return (
    <>
      <DrawResult raffle={raffle} fundraising={fundraising} />
      <RafflePrizeCover raffle={raffle} currency={currency} />
      {raffle.viewerEntries.length > 0 && (
        <Row wrap gap="xs">
          <AppText variant="bodyMedium">{`You have ${formatCount(countRaffleTickets(raffle.viewerEntries), 'ticket')}`}</AppText>
          {raffle.viewerEntries.map(entry => (
            <Chip key={entry.id} tone="accent" icon={Ticket} label={formatRaffleNumberRange(entry)} />
          ))}
        </Row>
      )}
      <Section title="Rules">
        <RaffleRules raffle={raffle} fundraising={fundraising} />
      </Section>
    </>
  );
}

export function RaffleTab({fundraising, header}: FundraisingTabProps) {
  const query = useRaffle(fundraising.event.id);
  return (
    <Screen
      title="Give"
      onRefresh={query.refetch}
      footer={
        query.data?.status === 'open' && (
          <TicketPurchaseFooter raffle={query.data} fundraising={fundraising} />
        )
      }>
      {header}
      <QueryView query={query}>
        {raffle => <RaffleDetails raffle={raffle} fundraising={fundraising} />}
      </QueryView>
    </Screen>
  );
}
