import type {ClaimPreview} from '../../../domain/api/accounts';

export type ClaimKind = ClaimPreview['kind'];

export interface Claim {
  /** The ID of the ticket, membership or other row that was sent to an email address. */
  subjectId: string;
  invitedUserId: string;
  /** Equals `invitedUserId` unless the user signed in with another address, such as one that Apple hides. */
  claimingUserId: string;
}

/** Moves the subject to the claiming user and returns the link path that shows it, or undefined when it was withdrawn. */
type ClaimHandler<Transaction> = (transaction: Transaction, claim: Claim) => Promise<string | undefined>;

export type ClaimHandlers<Transaction> = Partial<Record<ClaimKind, ClaimHandler<Transaction>>>;
