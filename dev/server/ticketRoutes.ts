import {Router} from 'express';
import {queryRows, sql, type Database} from '../../server/db/query';
import type {PanelTicket} from '../shared/panelTicket';

/** Lists the newest tickets, whose QR codes the dev panel feeds to the simulated camera. */
export function createDevTicketRouter(db: Database): Router {
  return Router().get('/dev/tickets', async (_request, response) => {
    const items = await queryRows<PanelTicket>(
      db,
      sql`SELECT tickets.id, holder_name, tickets.code, qr_token, tickets.status, title AS event_title
          FROM (SELECT * FROM tickets ORDER BY created_at DESC LIMIT 500) AS tickets JOIN events ON events.id = event_id
          ORDER BY ends_at < now(), starts_at, holder_name, tickets.id`,
    );
    response.json({items});
  });
}
