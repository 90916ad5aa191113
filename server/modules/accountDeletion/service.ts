import type {User} from '../../../domain/api/accounts';
import type {AppContext} from '../../context';
import {decryptText} from '../../crypto';
import {runInTransaction} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import {defineJob, enqueueJob} from '../../jobs/job';
import {deleteFileIfUnused} from '../files/service';
import {cancelOrder} from '../orders/cancellation';
import {
  anonymizeAndDeleteUser,
  listDependentOrganizationNames,
  listEncryptedAppleTokens,
  listOpenOrderIds,
  listUserFileIds,
  lockOwnedOrganizations,
  lockUser,
} from './queries';

/** What a deleted account leaves outside the database. */
interface ExternalData {
  encryptedAppleTokens: string[];
  fileIds: string[];
}

export const eraseExternalDataJob = defineJob<ExternalData>('erase_external_data');

export async function findDeletionBlockingReason(
  {db, clock}: AppContext,
  userId: string,
): Promise<string | null> {
  const [organizationName] = await listDependentOrganizationNames(db, userId, clock.getCurrentTime());
  return organizationName
    ? `You’re the only owner of ${organizationName}. In Manage, add another owner and wait until they’ve signed in, or cancel its upcoming events and remove any other members.`
    : null;
}

export function deleteAccount(context: AppContext, user: User): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    await lockUser(db, user.id);
    await lockOwnedOrganizations(db, user.id);
    const blockingReason = await findDeletionBlockingReason(transaction, user.id);
    if (blockingReason) {
      throw new ConflictError('last_owner', blockingReason);
    }
    for (const orderId of await listOpenOrderIds(db, user.id)) {
      await cancelOrder(transaction, orderId, 'buyer', {actorId: user.id});
    }
    await enqueueJob(db, eraseExternalDataJob, {
      encryptedAppleTokens: await listEncryptedAppleTokens(db, user.id),
      fileIds: await listUserFileIds(db, user.id),
    });
    await anonymizeAndDeleteUser(db, user);
  });
}

export async function eraseExternalData(
  context: AppContext,
  {encryptedAppleTokens, fileIds}: ExternalData,
): Promise<void> {
  for (const fileId of fileIds) {
    await deleteFileIfUnused(context, fileId);
  }
  for (const encryptedToken of encryptedAppleTokens) {
    await context.identityProviders.apple?.revokeToken(
      decryptText(context.config, Buffer.from(encryptedToken, 'hex')),
    );
  }
}
