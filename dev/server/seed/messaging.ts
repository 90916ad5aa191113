import {broadcastRoutes, type BroadcastFields} from '../../../domain/api/broadcasts';
import {postRoutes} from '../../../domain/api/posts';
import {addSeconds} from '../../../domain/time';
import {executeStatement, sql} from '../../../server/db/query';
import {buildPostNotificationKey} from '../../../server/modules/posts/queries';
import {getSeedTime, type SeedContext} from './seedContext';

const POSTS = [
  {
    eventName: 'conference',
    ageMinutes: 2900,
    pushed: false,
    body: 'Parking is free in the Water Street ramp when you show your ticket. Directions and bus routes: https://example.org/summit/travel',
  },
  {
    eventName: 'gala',
    ageMinutes: 1500,
    pushed: false,
    body: 'The fourth grade has finished the class quilt, and it will hang in the hall on the night. Questions about tables? Write to gala@example.org.',
  },
  {
    eventName: 'conference',
    ageMinutes: 180,
    pushed: true,
    body: 'Welcome! Pick up your badge in the main lobby. The Wi-Fi network is Riverside-Guest, with no password.',
  },
  {
    eventName: 'conference',
    ageMinutes: 25,
    pushed: true,
    body: 'Lunch moves indoors to the Atrium because of the rain. Vegetarian and gluten-free boxes are at the far table.',
  },
] as const;

export async function seedMessaging({
  context: {db, clock},
  logins: {owner, attendee},
  guests,
  events,
}: SeedContext): Promise<void> {
  await Promise.all(
    [owner, ...guests.slice(0, 16)].map((client, index) =>
      client.request('patch', '/me', {phone: `+16085550${120 + index}`}),
    ),
  );

  for (const {eventName, ageMinutes, ...body} of POSTS) {
    const {id} = await owner.callRoute(postRoutes.createPost, {params: {id: events[eventName].id}, body});
    const createdAt = addSeconds(clock.getCurrentTime(), -60 * ageMinutes);
    await executeStatement(
      db,
      sql`WITH updated AS (UPDATE posts SET created_at = ${createdAt} WHERE id = ${id})
          UPDATE notifications SET created_at = ${createdAt} WHERE deduplication_key = ${buildPostNotificationKey(id)}`,
    );
    if (!body.pushed) {
      await attendee.callRoute(postRoutes.markPostsRead, {body: {ids: [id]}});
    }
  }

  const broadcasts: BroadcastFields[] = [
    {
      channel: 'email',
      audience: 'all',
      subject: 'What to know before you arrive',
      body: 'Doors open at 7:45 AM, and your ticket works without a signal.\n\nTravel details: https://example.org/summit/travel',
    },
    {channel: 'sms', audience: 'all', body: 'Badge pickup is open in the main lobby.'},
    {
      channel: 'sms',
      audience: 'checked_in',
      body: 'Buses for the river tour leave from the north door at 1 PM.',
      sendAt: getSeedTime(1, '12:15'),
    },
    {
      channel: 'email',
      audience: 'checked_in',
      subject: 'Thank you for coming',
      body: 'Tell us how it went. The survey takes two minutes and unlocks your certificate.',
      isDraft: true,
    },
  ];
  for (const fields of broadcasts) {
    await owner.callRoute(broadcastRoutes.createBroadcast, {
      body: {...fields, eventId: events.conference.id},
    });
  }
}
