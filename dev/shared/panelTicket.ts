import type {Ticket} from '../../domain/api/tickets';

export type PanelTicket = Pick<Ticket, 'id' | 'holderName' | 'code' | 'qrToken' | 'status'> & {
  eventTitle: string;
};
