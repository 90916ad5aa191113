import type {ClaimPreview} from '../../../domain/api/accounts';
import type {AppContext, Transaction} from '../../context';
import {generateToken, hashText} from '../../crypto';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, requireFound} from '../../http/errors';
import {
  insertClaimLink,
  lockClaimLink,
  markClaimLinkUsed,
  type ClaimLinkRecord,
  type ClaimSubject,
} from './claimQueries';

const WITHDRAWN_MESSAGE = 'This invitation is no longer available. Ask the sender for a new one.';

/**
 * Returns a link path, for `buildOpenAppBlock`, through which one account can accept what was sent to an
 * email address. The module that owns `subject.kind` lists a handler for it in `claimHandlers`.
 */
export async function createClaimLink({db}: AppContext, subject: ClaimSubject): Promise<string> {
  const token = generateToken();
  await insertClaimLink(db, {...subject, tokenHash: hashText(token)});
  return `claim/${token}`;
}

async function lockAvailableClaimLink(
  {db}: Transaction,
  claimingUserId: string,
  token: string,
): Promise<ClaimLinkRecord> {
  const link = requireFound(await lockClaimLink(db, hashText(token)), WITHDRAWN_MESSAGE);
  // A forwarded email must not take anything from an account that its recipient already uses.
  const isAvailable = link.linkPath
    ? link.claimedBy === claimingUserId
    : !link.hasInviteeSignedIn || link.invitedUserId === claimingUserId;
  if (!isAvailable) {
    throw new ConflictError(
      'claimed_by_other_account',
      'This invitation belongs to another account. Sign in with the account it was sent to.',
    );
  }
  return link;
}

export async function previewClaimLink(
  context: AppContext,
  claimingUserId: string,
  token: string,
): Promise<ClaimPreview> {
  const {kind, title} = await runInTransaction(context, transaction =>
    lockAvailableClaimLink(transaction, claimingUserId, token),
  );
  return {kind, title};
}

/** Returns the link path of what was accepted. For the account that used it, the link keeps opening that path. */
export function redeemClaimLink(context: AppContext, claimingUserId: string, token: string): Promise<string> {
  return runInTransaction(context, async transaction => {
    const {kind, subjectId, invitedUserId, ...link} = await lockAvailableClaimLink(
      transaction,
      claimingUserId,
      token,
    );
    if (link.linkPath) {
      return link.linkPath;
    }
    const linkPath = requireFound(
      await context.claimHandlers[kind]?.(transaction, {subjectId, invitedUserId, claimingUserId}),
      WITHDRAWN_MESSAGE,
    );
    await markClaimLinkUsed(transaction.db, hashText(token), claimingUserId, linkPath);
    return linkPath;
  });
}
