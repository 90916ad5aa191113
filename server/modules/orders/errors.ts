import {MAX_FREE_TICKETS_PER_USER, MAX_OPEN_ORDERS_PER_USER} from '../../../domain/limits';
import {ConflictError, ValidationError} from '../../http/errors';

export class SoldOutError extends ConflictError {
  constructor() {
    super('sold_out', 'Sold out');
  }
}

export class RegistrationClosedError extends ConflictError {
  constructor(message = 'Registration for this event is closed.') {
    super('registration_closed', message);
  }
}

export class InvalidPromoCodeError extends ValidationError {
  constructor() {
    super({promoCode: 'Code not valid'}, 'invalid_promo_code');
  }
}

export const INVENTORY_CONSTRAINT_ERRORS = {
  events_capacity: () => new SoldOutError(),
  ticket_tiers_capacity: () => new SoldOutError(),
  promo_codes_max_uses: () => new InvalidPromoCodeError(),
  order_quotas_open_orders: () =>
    new ConflictError(
      'too_many_open_orders',
      `You already have ${MAX_OPEN_ORDERS_PER_USER} unpaid or pending registrations for this event. Finish or cancel one first.`,
    ),
  order_quotas_free_tickets: () =>
    new ConflictError(
      'too_many_free_tickets',
      `One person can have at most ${MAX_FREE_TICKETS_PER_USER} free tickets for an event.`,
    ),
};
