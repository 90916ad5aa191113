import {customFieldRoutes} from '../../../domain/api/customFields';
import {eventRoutes, type EventDetail} from '../../../domain/api/events';
import {organizationRoutes, type OrganizationInput} from '../../../domain/api/organizations';
import {promoCodeRoutes} from '../../../domain/api/promoCodes';
import {tierRoutes} from '../../../domain/api/tiers';
import {executeStatement, sql} from '../../../server/db/query';
import {TEST_LOGINS} from '../../shared/testLogins';
import {EVENT_DEFINITIONS, type SeedEventDefinition} from './eventDefinitions';
import {SEED_TIMEZONE, type SeedAccounts, type SeedContext} from './seedContext';

async function seedOrganization({logins: {owner}}: SeedAccounts, body: OrganizationInput): Promise<string> {
  const {id} = await owner.callRoute(organizationRoutes.createOrganization, {body});
  await owner.post(`/dev/payout-accounts/${id}`);
  for (const role of ['admin', 'staff'] as const) {
    await owner.callRoute(organizationRoutes.createMembership, {
      params: {id},
      body: {email: TEST_LOGINS[role].email, role},
    });
  }
  return id;
}

async function seedEvent(
  {context, logins: {owner}}: SeedAccounts,
  orgId: string,
  definition: SeedEventDefinition,
): Promise<EventDetail> {
  const {code, tiers, promoCodes = [], customFields = [], ...fields} = definition;
  const {id} = await owner.callRoute(eventRoutes.createEvent, {
    body: {...fields, orgId, timezone: SEED_TIMEZONE, currency: 'USD'},
  });
  const params = {id};
  await executeStatement(context.db, sql`UPDATE events SET code = ${code} WHERE id = ${id}`);
  for (const body of tiers) {
    await owner.callRoute(tierRoutes.createTier, {params, body});
  }
  for (const body of promoCodes) {
    await owner.callRoute(promoCodeRoutes.createPromoCode, {params, body});
  }
  for (const body of customFields) {
    await owner.callRoute(customFieldRoutes.createCustomField, {params, body});
  }
  return owner.callRoute(eventRoutes.publishEvent, {params});
}

export async function seedEvents(accounts: SeedAccounts): Promise<SeedContext['events']> {
  const allianceId = await seedOrganization(accounts, {
    name: 'Clearwater Alliance',
    type: 'nonprofit',
    contactEmail: 'hello@clearwater.example.org',
    taxId: '00-1234567',
  });
  const schoolId = await seedOrganization(accounts, {
    name: 'Lincoln School PTA',
    type: 'school',
    contactEmail: 'pta@lincoln.example.org',
    taxId: '00-7654321',
  });
  return {
    conference: await seedEvent(accounts, allianceId, EVENT_DEFINITIONS.conference),
    meeting: await seedEvent(accounts, allianceId, EVENT_DEFINITIONS.meeting),
    webinar: await seedEvent(accounts, allianceId, EVENT_DEFINITIONS.webinar),
    gala: await seedEvent(accounts, schoolId, EVENT_DEFINITIONS.gala),
    past: await seedEvent(accounts, schoolId, EVENT_DEFINITIONS.past),
  };
}
