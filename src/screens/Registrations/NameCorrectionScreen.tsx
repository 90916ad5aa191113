import type {ScreenProps} from '../../navigation/types';
import {HolderNameForm} from '../Tickets/transfers/TicketHolderNameScreen';

export function NameCorrectionScreen({route: {params}}: ScreenProps<'NameCorrection'>) {
  return <HolderNameForm ticket={{id: params.ticketId, holderName: params.holderName}} />;
}
