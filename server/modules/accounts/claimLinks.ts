import type {ClaimPreview} from '../../../domain/api/accounts';
import type {AppContext} from '../../context';
import {generateToken, hashText} from '../../crypto';
import {runInTransaction, runWithRollback} from '../../db/transaction';
import {ConflictError, requireFound} from '../../http/errors';
import {insertClaimLink, lockClaimLink, markClaimLinkUsed, type ClaimSubject} from './claimQueries';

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

/** `linkPath` shows what was accepted. For the account that used it, the link keeps opening that path. */
export function redeemClaimLink(
  context: AppContext,
  claimingUserId: string,
  token: string,
): Promise<ClaimPreview & {linkPath: string}> {
  const tokenHash = hashText(token);
  return runInTransaction(context, async transaction => {
    const {kind, title, subjectId, invitedUserId, ...link} = requireFound(
      await lockClaimLink(transaction.db, tokenHash),
      WITHDRAWN_MESSAGE,
    );
    if (link.linkPath && link.claimedBy === claimingUserId) {
      return {kind, title, wasAccepted: true, linkPath: link.linkPath};
    }
    // A forwarded email must not take anything from an account that its recipient already uses.
    if (link.linkPath || (link.hasInviteeSignedIn && invitedUserId !== claimingUserId)) {
      throw new ConflictError(
        'claimed_by_other_account',
        'This invitation belongs to another account. Sign in with the account it was sent to.',
      );
    }
    const linkPath = requireFound(
      await context.claimHandlers[kind]?.(transaction, {subjectId, invitedUserId, claimingUserId}),
      WITHDRAWN_MESSAGE,
    );
    await markClaimLinkUsed(transaction.db, tokenHash, claimingUserId, linkPath);
    return {kind, title, wasAccepted: false, linkPath};
  });
}

/** A dry run of `redeemClaimLink`, which therefore fails with the same errors. */
export async function previewClaimLink(
  context: AppContext,
  claimingUserId: string,
  token: string,
): Promise<ClaimPreview> {
  const {kind, title, wasAccepted} = await runWithRollback(context, transaction =>
    redeemClaimLink(transaction, claimingUserId, token),
  );
  return {kind, title, wasAccepted};
}
