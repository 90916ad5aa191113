import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type {Ticket} from '../../../../domain/api/tickets';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/Layout';
import {describeOutcome} from './addPasses';
import {useWalletPasses} from './useWalletPasses';

interface WalletButtonsProps {
  passTypeIdentifier: string;
  ticket: Ticket;
  /** Every ticket that "Add all" covers, including `ticket`. */
  tickets: readonly Ticket[];
}

export function WalletButtons({passTypeIdentifier, ticket, tickets}: WalletButtonsProps) {
  const {missingTickets, progressLabel, outcome, addPasses, showPass} = useWalletPasses(
    passTypeIdentifier,
    tickets,
  );
  const isMissing = missingTickets.includes(ticket);
  return (
    <Column aria-live="polite">
      {outcome?.ticketId === ticket.id && (
        <Banner {...describeOutcome(outcome)} icon={outcome.result === 'added' ? CircleCheck : undefined} />
      )}
      <Row align="stretch">
        <Button
          grow
          variant="black"
          icon={Wallet}
          label={progressLabel ?? (isMissing ? 'Add to Wallet' : 'View in Wallet')}
          isLoading={progressLabel !== null}
          onPress={() => (isMissing ? addPasses(ticket, [ticket]) : showPass(ticket))}
        />
        {missingTickets.length > 1 && progressLabel === null && (
          <Button
            variant="secondary"
            label={`Add all ${missingTickets.length}`}
            onPress={() => addPasses(ticket, missingTickets)}
          />
        )}
      </Row>
    </Column>
  );
}
