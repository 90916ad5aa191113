import type {Sponsor, SponsorListing, SponsorProfile} from '../../../domain/api/sponsors';
import {
  buildAssignments,
  buildInsertValues,
  empty,
  executeStatement,
  queryRow,
  queryRows,
  queryValue,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {createEventResourceQuery} from '../../http/authorization';
import {selectOptedOutUserIds} from '../leadSharing/queries';
import {selectRepMembershipId} from './repQueries';

const SPONSORS_WITH_PACKAGES = sql`sponsors JOIN sponsor_packages AS packages ON packages.id = package_id`;
const SPONSOR_ORDER = sql`price_cents DESC, sponsors.created_at, sponsors.id`;

function selectSponsors(condition: Sql): Sql {
  return sql`
    SELECT sponsors.id, sponsors.event_id, sponsors.status, sponsors.name, build_file_url(logo_file_id) AS logo_url,
      website_url, version, review_status, review_note, accepted_name IS NOT NULL AS is_listed,
      packages.name AS package_name, lead_scanning, payments.id AS payment_id, method AS payment_method, amount_cents,
      EXISTS (SELECT FROM refunds WHERE payment_id = payments.id AND status = 'failed') AS has_failed_refund,
      (SELECT count(*) FROM leads
       WHERE sponsor_id = sponsors.id
         AND holder_user_id NOT IN (${selectOptedOutUserIds(sql`sponsors.event_id`)})) AS lead_count,
      ARRAY(
        SELECT json_build_object('id', sponsor_reps.id, 'userId', users.id, 'name', users.name, 'email', email,
          'hasSignedIn', auth_provider IS NOT NULL, 'isPayer', users.id IS NOT DISTINCT FROM payments.user_id)
        FROM sponsor_reps JOIN memberships ON memberships.id = membership_id JOIN users ON users.id = memberships.user_id
        WHERE sponsor_id = sponsors.id ORDER BY memberships.created_at) AS reps
    FROM ${SPONSORS_WITH_PACKAGES} JOIN payments ON purchase_id = sponsors.id AND is_fulfilled
    WHERE ${condition} ORDER BY sponsors.status, ${SPONSOR_ORDER}`;
}

/** A sponsor that was never paid for is not a resource. */
export function selectSponsorScope(sponsorId: string): Sql {
  return sql`${createEventResourceQuery('sponsors')(sponsorId)} AND resource.status <> 'awaiting_payment'`;
}

export function getSponsor(db: Database, sponsorId: string): Promise<Sponsor> {
  return queryRow(db, selectSponsors(sql`sponsors.id = ${sponsorId}`));
}

/** With `repUserId`, only the sponsors that this user represents. */
export function listSponsors(db: Database, eventId: string, repUserId?: string): Promise<Sponsor[]> {
  const repCondition = repUserId
    ? sql`AND EXISTS (${selectRepMembershipId(sql`sponsors.id`, repUserId)})`
    : empty;
  return queryRows(db, selectSponsors(sql`sponsors.event_id = ${eventId} ${repCondition}`));
}

export function listSponsorListings(db: Database, eventId: string): Promise<SponsorListing[]> {
  return queryRows(
    db,
    sql`SELECT sponsors.id, accepted_name AS name, build_file_url(accepted_logo_file_id) AS logo_url,
          accepted_website_url AS website_url, packages.name AS package_name
        FROM ${SPONSORS_WITH_PACKAGES}
        WHERE sponsors.event_id = ${eventId} AND status = 'paid' AND accepted_name IS NOT NULL
        ORDER BY ${SPONSOR_ORDER}`,
  );
}

/** The paid sponsors of cancelled events. */
export function selectCancelledSponsorIds(): Sql {
  return sql`SELECT sponsors.id FROM sponsors JOIN events ON events.id = event_id
    WHERE sponsors.status = 'paid' AND events.status = 'cancelled'`;
}

export async function insertSponsor(
  db: Database,
  sponsor: SponsorProfile & {id: string; eventId: string; packageId: string; createdAt: Date},
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO sponsors ${buildInsertValues(sponsor)}`);
}

export function getSponsorPackageId(db: Database, sponsorId: string): Promise<string> {
  return queryValue(db, sql`SELECT package_id FROM sponsors WHERE id = ${sponsorId}`);
}

export async function updateSponsorStatus(
  db: Database,
  sponsorId: string,
  status: Sponsor['status'],
): Promise<void> {
  await executeStatement(db, sql`UPDATE sponsors SET status = ${status} WHERE id = ${sponsorId}`);
}

export async function savePendingProfile(
  db: Database,
  sponsorId: string,
  profile: SponsorProfile,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE sponsors SET ${buildAssignments(profile)}, version = version + 1, review_status = 'pending', review_note = ''
        WHERE id = ${sponsorId}`,
  );
}

export async function acceptProfile(db: Database, sponsorId: string): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE sponsors SET review_status = 'accepted', review_note = '', accepted_name = name,
          accepted_logo_file_id = logo_file_id, accepted_website_url = website_url
        WHERE id = ${sponsorId}`,
  );
}

export async function declineProfile(db: Database, sponsorId: string, reviewNote: string): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE sponsors SET review_status = 'declined', review_note = ${reviewNote} WHERE id = ${sponsorId}`,
  );
}

export async function clearAcceptedProfile(db: Database, sponsorId: string): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE sponsors SET accepted_name = NULL, accepted_logo_file_id = NULL, accepted_website_url = NULL
        WHERE id = ${sponsorId}`,
  );
}
