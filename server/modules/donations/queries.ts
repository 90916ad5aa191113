import type {Donation, DonationFields} from '../../../domain/api/donations';
import {buildInsertValues, executeStatement, queryRow, sql, type Database} from '../../db/query';

export async function insertDonation(
  db: Database,
  {amountCents, note, isAnonymous}: DonationFields,
  keys: Pick<Donation, 'id' | 'eventId' | 'userId'> & {createdAt: Date},
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO donations ${buildInsertValues({...keys, amountCents, note: note ?? '', isAnonymous})}`,
  );
}

/** `paymentIntentId` is the payment that paid the donation, else the latest attempt. */
export function getDonation(db: Database, donationId: string): Promise<Donation> {
  return queryRow(
    db,
    sql`SELECT id, event_id, user_id, amount_cents, note, is_anonymous, created_at,
          (SELECT id FROM payments WHERE purchase_id = donations.id
           ORDER BY is_fulfilled DESC, created_at DESC LIMIT 1) AS payment_intent_id
        FROM donations WHERE id = ${donationId}`,
  );
}
