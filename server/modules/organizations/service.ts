import type {User} from '../../../domain/api/accounts';
import type {Organization, OrganizationInput, OrganizationUpdate} from '../../../domain/api/organizations';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {assertCurrentVersion} from '../../http/editConflict';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {assertStoredImages} from '../files/service';
import {
  getOrganization,
  insertOrganization,
  lockOrganization,
  updateOrganizationRow,
  upsertMembership,
} from './queries';

export async function createOrganization(
  context: AppContext,
  owner: User,
  input: OrganizationInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<Organization> {
  await assertStoredImages(context, {logoFileId: input.logoFileId});
  const orgId = await createEntityOnce(context, idempotencyKey, async ({db, clock}, id) => {
    const createdAt = clock.getCurrentTime();
    await insertOrganization(db, {...input, contactEmail: input.contactEmail ?? owner.email, id, createdAt});
    await upsertMembership(db, {userId: owner.id, orgId: id, eventId: null, role: 'owner', createdAt});
  });
  return getOrganization(context.db, orgId);
}

export async function updateOrganization(
  context: AppContext,
  orgId: string,
  {version, ...changes}: OrganizationUpdate,
): Promise<Organization> {
  await assertStoredImages(context, {logoFileId: changes.logoFileId});
  return runInTransaction(context, async ({db}) => {
    assertCurrentVersion(version, (await lockOrganization(db, orgId)).version, 'organization');
    await updateOrganizationRow(db, orgId, changes);
    return getOrganization(db, orgId);
  });
}
