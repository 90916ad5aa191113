import {buildInsertValues, executeStatement, queryOptionalRow, sql, type Database} from '../../db/query';
import type {Claim, ClaimKind} from './claimTypes';

export interface ClaimSubject extends Omit<Claim, 'claimingUserId'> {
  kind: ClaimKind;
  /** Shown before the link is accepted. It names no person, since it outlives the sender's account. */
  title: string;
}

interface ClaimLinkRecord extends ClaimSubject {
  claimedBy: string | null;
  linkPath: string | null;
  hasInviteeSignedIn: boolean;
}

export async function insertClaimLink(
  db: Database,
  claimLink: ClaimSubject & {tokenHash: Buffer},
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO claim_links ${buildInsertValues(claimLink)}`);
}

export function lockClaimLink(db: Database, tokenHash: Buffer): Promise<ClaimLinkRecord | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT kind, title, subject_id, invited_user_id, claimed_by, link_path,
          auth_provider IS NOT NULL AS has_invitee_signed_in
        FROM claim_links JOIN users ON users.id = invited_user_id
        WHERE token_hash = ${tokenHash} FOR UPDATE OF claim_links`,
  );
}

export async function markClaimLinkUsed(
  db: Database,
  tokenHash: Buffer,
  userId: string,
  linkPath: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE claim_links SET claimed_by = ${userId}, link_path = ${linkPath} WHERE token_hash = ${tokenHash}`,
  );
}
