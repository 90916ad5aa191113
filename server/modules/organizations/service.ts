import type {User} from '../../../domain/api/accounts';
import type {
  Membership,
  MembershipInput,
  Organization,
  OrganizationInput,
  OrganizationUpdate,
} from '../../../domain/api/organizations';
import type {AppContext} from '../../context';
import {mapConstraintErrors} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import type {AccessGrant} from '../../http/authorization';
import {assertCurrentVersion} from '../../http/editConflict';
import {ForbiddenError, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {upsertUserByEmail} from '../accounts/queries';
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

export async function createMembership(
  context: AppContext,
  grant: AccessGrant,
  {email, role, eventId = null}: MembershipInput,
): Promise<Membership> {
  if (role === 'owner' && !grant.roles.includes('owner')) {
    throw new ForbiddenError('Only an owner can add another owner.');
  }
  return runInTransaction(context, async ({db, clock}) => {
    const createdAt = clock.getCurrentTime();
    const member = await upsertUserByEmail(db, email, createdAt);
    return mapConstraintErrors(
      upsertMembership(db, {userId: member.id, orgId: grant.orgId, eventId, role, createdAt}),
      {
        memberships_event: () => new ValidationError({eventId: 'Choose one of this organization’s events.'}),
        memberships_owner_scope: () =>
          new ValidationError({eventId: 'An owner can’t be limited to one event.'}),
      },
    );
  });
}
