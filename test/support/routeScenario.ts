import {randomUUID} from 'node:crypto';
import {routesByArea} from '../../domain/api';
import {buildRoutePath} from '../../domain/api/route';
import {DAY_SECONDS} from './TestApi';

export const declaredRoutes = Object.values(routesByArea)
  .flatMap(routes => Object.values(routes))
  .map(route => ({...route, signature: `${route.method.toUpperCase()} ${route.path}`}));

/** Creates, by the path segment that names its collection, one entity and whatever that depends on. */
const ENTITY_FACTORIES = {
  orgs: ({organization}) => organization,
  members: ({callers}) => callers.staff.user,
  async events({api, organizer, organization}) {
    const {event} = await api.createEvent({
      host: {organizer, organization},
      joinUrl: 'https://meet.example.org/room',
    });
    const deadline = await api.getTime(DAY_SECONDS);
    await organizer.request('put', `/events/${event.id}/cfp`, {
      deadline,
      criteria: [{name: 'text', maxScore: 5}],
    });
    await organizer.request('put', `/events/${event.id}/raffle`, {
      prize: 'Quilt',
      priceCents: 500,
      rules: 'One draw.',
      isConfirmedLawful: true,
      isOnSale: true,
    });
    return event;
  },
  tiers: async ({getEntity}) => (await getEntity('events')).tiers[0],
  async purchases({api, callers, getId}) {
    return api.buyTickets(callers.self, {
      eventId: await getId('events'),
      tierId: await getId('tiers'),
      qty: 1,
    });
  },
  orders: async ({getEntity}) => (await getEntity('purchases')).order,
  tickets: async ({getEntity}) => (await getEntity('purchases')).tickets[0],
  intents: async ({getEntity}) => (await getEntity('purchases')).intent,
  payments: ({getEntity}) => getEntity('intents'),
  async refunds(factoryContext) {
    const {order} = await ENTITY_FACTORIES.purchases(factoryContext);
    return (await factoryContext.organizer.post(`/orders/${order.id}/refund`)).refunds[0];
  },
  async contributions({api, callers, getId}) {
    const {paymentIntentId} = await callers.self.post('/donations', {
      eventId: await getId('events'),
      amountCents: 5000,
    });
    await api.decidePayment(paymentIntentId);
    return {id: paymentIntentId};
  },
  // For an event of its own, so that `self` gains no role in the others.
  memberships: async ({api, organizer, organization, callers}) =>
    organizer.post(`/orgs/${organization.id}/memberships`, {
      email: callers.self.user.email,
      role: 'staff',
      eventId: (await api.createEvent({host: {organizer, organization}})).event.id,
    }),
  broadcasts: async ({api, organizer, getId}) =>
    organizer.post('/broadcasts', {
      eventId: await getId('events'),
      channel: 'push',
      audience: 'all',
      body: 'Doors open',
      sendAt: await api.getTime(DAY_SECONDS),
    }),
  bids: async ({callers, getId}) =>
    callers.self.post('/bids', {itemId: await getId('auction-items'), amountCents: 1000}),
  questions: async ({organizer, getId}) =>
    (await organizer.get(`/events/${await getId('events')}/survey`)).questions.find(
      ({type}) => type === 'text',
    ),
  abstracts: ({callers, createInEvent}) =>
    createInEvent('abstracts', {title: 'Talk', body: 'Text'}, callers.self),
  'auction-items': async ({api, createInEvent}) =>
    createInEvent('auction-items', {
      title: 'Quilt',
      startCents: 1000,
      incrementCents: 100,
      closesAt: await api.getTime(DAY_SECONDS),
    }),
  'custom-fields': ({createInEvent}) => createInEvent('custom-fields', {label: 'Note', type: 'text'}),
  'promo-codes': ({createInEvent}) => createInEvent('promo-codes', {code: 'SAVE', percentOff: 10}),
  'sponsor-packages': ({createInEvent}) =>
    createInEvent('sponsor-packages', {name: 'Gold', priceCents: 5000, leadScanning: true}),
  sponsors: async ({organizer, callers, getId}) =>
    organizer.post(`/sponsor-packages/${await getId('sponsor-packages')}/offline-sponsors`, {
      profile: {name: 'Acme'},
      payerName: 'Acme',
      payerEmail: callers.sponsor.user.email,
      amountCents: 5000,
      method: 'check',
    }),
  leads: async ({callers, getEntity, getId}) =>
    callers.sponsor.post(`/sponsors/${await getId('sponsors')}/leads`, {
      ticket: {code: (await getEntity('tickets')).code},
    }),
  posts: ({createInEvent}) => createInEvent('posts', {body: 'Welcome'}),
  rooms: ({createInEvent}) => createInEvent('rooms', {name: 'Hall'}),
  tracks: ({createInEvent}) => createInEvent('tracks', {name: 'Policy'}),
  async speakers({organizer, callers, createInEvent}) {
    const {email} = callers.self.user;
    const speaker = await createInEvent('speakers', {name: 'Speaker', email});
    await organizer.post(`/speakers/${speaker.id}/invitation`, {email});
    return speaker;
  },
  async sessions({createInEvent, getEntity, getId}) {
    const {startsAt, endsAt} = await getEntity('events');
    return createInEvent('sessions', {
      title: 'Keynote',
      startsAt,
      endsAt,
      speakerIds: [await getId('speakers')],
    });
  },
};

const COLLECTIONS_BY_ID_FIELD = {itemId: 'auction-items', paymentId: 'contributions', userId: 'members'};

/**
 * One organization with a caller in every relation to it. `self` has no role, and is the user whose order,
 * ticket, bid, abstract, speaker profile or membership a request names.
 */
export async function createRouteScenario(api) {
  const {organizer, organization} = await api.createOrganization();
  await organizer.post(`/orgs/${organization.id}/trial`);
  const createMember = async (role, eventId?) => {
    const member = await api.createUser();
    await organizer.post(`/orgs/${organization.id}/memberships`, {email: member.user.email, role, eventId});
    return member;
  };
  const callers = {
    owner: organizer,
    admin: await createMember('admin'),
    staff: await createMember('staff'),
    reviewer: await createMember('reviewer'),
    sponsor: await createMember('sponsor'),
    self: await api.createUser(),
    otherEventAdmin: await createMember(
      'admin',
      (await api.createEvent({host: {organizer, organization}})).event.id,
    ),
    otherOrganizationOwner: (await api.createOrganization()).organizer,
    otherUser: await api.createUser(),
    anonymous: api,
  };

  /** Entities that belong together, each created when first requested. */
  function createEntitySet() {
    const entities = {};
    const getEntity = collection =>
      (entities[collection] ??= ENTITY_FACTORIES[collection]?.({
        api,
        organizer,
        organization,
        callers,
        getEntity,
        getId,
        createInEvent,
      }));
    const getId = async collection => (await getEntity(collection))?.id ?? randomUUID();
    const createInEvent = async (collection, body, client = organizer) =>
      client.post(`/events/${await getId('events')}/${collection}`, body);
    const getFieldId = fieldName =>
      getId(COLLECTIONS_BY_ID_FIELD[fieldName] ?? fieldName.replace(/Ids?$/, 's'));
    return {
      getFieldId,
      async buildPath(route, query?) {
        const params = {};
        for (const [, collection, name] of route.path.matchAll(/([\w-]*)\/:(\w+)/g)) {
          params[name] = await (name.endsWith('Id') ? getFieldId(name) : getId(collection));
        }
        return buildRoutePath(route, {params, query});
      },
    };
  }
  return {callers, createEntitySet};
}
