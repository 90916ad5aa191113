import type {User} from '../../../domain/api/accounts';
import {membershipSchema, type Membership, type MembershipInput} from '../../../domain/api/organizations';
import type {MembershipUpdate} from '../../../domain/api/team';
import type {Role} from '../../../domain/roles';
import type {AppContext, Transaction} from '../../context';
import {mapConstraintErrors} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import type {AccessGrant} from '../../http/authorization';
import {ConflictError, ForbiddenError, requireFound, ValidationError} from '../../http/errors';
import {upsertUserByEmail} from '../accounts/queries';
import {sendInvitation} from './invitations';
import {lockOrganization, upsertMembership} from './queries';
import {
  deleteMembershipRow,
  findMember,
  hasOtherActiveOwner,
  insertRoleChange,
  saveMembership,
} from './teamQueries';

interface TeamActor {
  user: User;
  grant: AccessGrant;
}

const MEMBERSHIP_CONSTRAINT_ERRORS = {
  memberships_event: () => new ValidationError({eventId: 'Choose one of this organization’s events.'}),
  memberships_owner_scope: () => new ValidationError({eventId: 'An owner can’t be limited to one event.'}),
};

function assertCanManageRole({grant}: TeamActor, role: Role | undefined): void {
  if (role === 'owner' && !grant.roles.includes('owner')) {
    throw new ForbiddenError('Only an owner can add, change or remove an owner.');
  }
}

/** Repeating an invitation sends its email again. */
export function createMembership(
  context: AppContext,
  actor: TeamActor,
  {email, role, eventId = null}: MembershipInput,
): Promise<Membership> {
  assertCanManageRole(actor, role);
  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    const createdAt = clock.getCurrentTime();
    const {id: userId} = await upsertUserByEmail(db, email, createdAt);
    const membership = await mapConstraintErrors(
      upsertMembership(db, {userId, orgId: actor.grant.orgId, eventId, role, createdAt}),
      MEMBERSHIP_CONSTRAINT_ERRORS,
    );
    await insertRoleChange(db, membership, {previousRole: null, role, actorId: actor.user.id, createdAt});
    await sendInvitation(transaction, requireFound(await findMember(db, membership.id)), actor.user.name);
    return membership;
  });
}

/** Locks the team and returns the membership, or throws when `actor` may not change or end its role. */
async function lockMembership(
  {db}: Transaction,
  actor: TeamActor,
  membershipId: string,
): Promise<Membership> {
  await lockOrganization(db, actor.grant.orgId);
  const member = requireFound(await findMember(db, membershipId), 'This person is no longer on the team.');
  assertCanManageRole(actor, member.role);
  if (member.role === 'owner' && !(await hasOtherActiveOwner(db, member))) {
    throw new ConflictError(
      'last_owner',
      'An organization needs an owner. First make someone else an owner, and wait until they’ve signed in.',
    );
  }
  return membershipSchema.parse(member);
}

export function updateMembership(
  context: AppContext,
  actor: TeamActor,
  membershipId: string,
  changes: MembershipUpdate,
): Promise<Membership> {
  assertCanManageRole(actor, changes.role);
  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    const previous = await lockMembership(transaction, actor, membershipId);
    if (previous.role === 'sponsor' || changes.role === 'sponsor') {
      throw new ValidationError({role: 'Sponsor reps are managed under the event’s sponsors.'});
    }
    const next = {...previous, ...changes};
    await mapConstraintErrors(saveMembership(db, next), MEMBERSHIP_CONSTRAINT_ERRORS);
    await insertRoleChange(db, next, {
      previousRole: previous.role,
      role: next.role,
      actorId: actor.user.id,
      createdAt: clock.getCurrentTime(),
    });
    return next;
  });
}

export function deleteMembership(context: AppContext, actor: TeamActor, membershipId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    const membership = await lockMembership(transaction, actor, membershipId);
    await deleteMembershipRow(db, membershipId);
    await insertRoleChange(db, membership, {
      previousRole: membership.role,
      role: null,
      actorId: actor.user.id,
      createdAt: clock.getCurrentTime(),
    });
  });
}
