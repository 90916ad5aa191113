import {z} from 'zod';
import {ROLES} from '../roles';
import {requireOrganizer} from './access';
import {membershipInputSchema, membershipSchema} from './organizations';
import {createListSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';

const teamMemberSchema = membershipSchema.extend({
  /** Empty until the invited user has signed in. */
  name: z.string(),
  email: z.string().nullable(),
  hasSignedIn: z.boolean(),
  eventTitle: z.string().nullable(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

/** A name is null after its account was deleted. */
const roleChangeSchema = z.object({
  id: z.int(),
  memberName: z.string().nullable(),
  actorName: z.string().nullable(),
  isByMember: z.boolean(),
  /** Null for an invitation. */
  previousRole: z.enum(ROLES).nullable(),
  /** Null for a removal. */
  role: z.enum(ROLES).nullable(),
  eventTitle: z.string().nullable(),
  createdAt: timestampSchema,
});
export type RoleChange = z.infer<typeof roleChangeSchema>;

const membershipUpdateSchema = membershipInputSchema.omit({email: true}).partial();
export type MembershipUpdate = z.infer<typeof membershipUpdateSchema>;

export const teamRoutes = {
  getTeam: defineRoute({
    method: 'get',
    path: '/orgs/:id/memberships',
    summary: 'List an organization’s members and its latest 100 role changes',
    access: requireOrganizer('organization'),
    response: createListSchema(teamMemberSchema).extend({history: z.array(roleChangeSchema)}),
  }),
  updateMembership: defineRoute({
    method: 'patch',
    path: '/memberships/:id',
    summary: 'Change a member’s role or event',
    access: requireOrganizer('membership'),
    body: membershipUpdateSchema,
    response: membershipSchema,
  }),
  deleteMembership: defineRoute({
    method: 'delete',
    path: '/memberships/:id',
    summary: 'Remove a member’s role, or give up one’s own',
    access: requireOrganizer('membership', {allowsResourceOwner: true}),
  }),
};
