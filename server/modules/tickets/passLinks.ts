import {buildRoutePath} from '../../../domain/api/route';
import {buildPassSerialNumber, walletRoutes, type TicketRevision} from '../../../domain/api/wallet';
import type {ServerConfig} from '../../config';
import {deriveSecret} from '../../crypto';

export function derivePassLinkToken(config: ServerConfig, ticket: TicketRevision): string {
  return deriveSecret(config, 'pass-link', buildPassSerialNumber(ticket));
}

/** Downloads the pass of this revision without signing in. Only its holder may be sent the URL. */
export function buildPassUrl(config: ServerConfig, ticket: TicketRevision): string {
  const params = {ticketId: ticket.id, token: derivePassLinkToken(config, ticket)};
  return config.publicUrl + buildRoutePath(walletRoutes.getLinkedPass, {params});
}
