import type {EventStatistics, ManagedEvent, ManagedOrganization} from '../../../domain/api/management';
import {CHECK_IN_ROLES} from '../../../domain/roles';
import {queryRow, queryRows, queryValues, sql, type Database, type Sql} from '../../db/query';
import {selectEventRoles, selectRoles} from '../../http/authorization';
import {EVENT_SUMMARY_JSON} from '../events/queries';

function selectPendingApprovalCount(eventId: Sql): Sql {
  return sql`(SELECT count(*) FROM orders WHERE event_id = ${eventId} AND orders.status = 'pending_approval')`;
}

export function listManagedOrganizations(db: Database, userId: string): Promise<ManagedOrganization[]> {
  return queryRows(
    db,
    sql`SELECT id, name, build_file_url(logo_file_id) AS logo_url,
          ${selectRoles(userId, sql`organizations.id`, sql`NULL`)} AS roles,
          ARRAY(SELECT id FROM memberships WHERE user_id = ${userId} AND org_id = organizations.id) AS membership_ids
        FROM organizations WHERE id IN (SELECT org_id FROM memberships WHERE user_id = ${userId})
        ORDER BY name`,
  );
}

export function listManagedEvents(db: Database, userId: string): Promise<ManagedEvent[]> {
  const countedEventId = sql`CASE WHEN viewer.roles && ${CHECK_IN_ROLES} THEN events.id END`;
  return queryValues(
    db,
    sql`SELECT ${EVENT_SUMMARY_JSON}::jsonb || jsonb_build_object('roles', viewer.roles, 'ticketCount',
          (SELECT count(*) FROM tickets WHERE event_id = ${countedEventId} AND tickets.status <> 'void'),
          'pendingApprovalCount', ${selectPendingApprovalCount(countedEventId)})
        FROM events
          JOIN organizations ON organizations.id = events.org_id
          CROSS JOIN LATERAL (SELECT ${selectEventRoles(userId)} AS roles) AS viewer
        WHERE events.org_id IN (SELECT org_id FROM memberships WHERE user_id = ${userId})
          AND cardinality(viewer.roles) > 0
        ORDER BY events.starts_at, events.id`,
  );
}

export function getEventStatistics(db: Database, eventId: string): Promise<EventStatistics> {
  return queryRow(
    db,
    sql`WITH order_payments AS (
          SELECT id, amount_cents FROM payments
          WHERE event_id = ${eventId} AND purpose = 'order' AND status = 'succeeded')
        SELECT count(*) AS ticket_count, count(*) FILTER (WHERE status = 'checked_in') AS checked_in_count,
          ${selectPendingApprovalCount(sql`${eventId}`)} AS pending_approval_count,
          (SELECT json_build_object(
             'netCents', (SELECT coalesce(sum(amount_cents), 0) FROM order_payments)
               - coalesce(sum(amount_cents) FILTER (WHERE status <> 'failed'), 0),
             'failedRefundCount', count(*) FILTER (WHERE status = 'failed'))
           FROM refunds WHERE payment_id IN (SELECT id FROM order_payments)) AS ticket_sales
        FROM tickets WHERE event_id = ${eventId} AND status <> 'void'`,
  );
}
