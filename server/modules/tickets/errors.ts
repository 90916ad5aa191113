import {ConflictError} from '../../http/errors';

export class VoidTicketError extends ConflictError {
  constructor() {
    super('ticket_void', 'This ticket is no longer valid.');
  }
}
