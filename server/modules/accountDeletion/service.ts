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

export function deleteAccount(context: AppContext, user: User): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    await lockUser(db, user.id);
    await lockOwnedOrganizations(db, user.id);
    const [organizationName] = await listDependentOrganizationNames(db, user.id, clock.getCurrentTime());
    if (organizationName) {
      throw new ConflictError(
        'last_owner',
        `You’re the only owner of ${organizationName}. First make someone else an owner, or cancel its upcoming events and remove its team.`,
      );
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
