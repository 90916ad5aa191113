import {eventRoutes} from '../../../domain/api/events';
import {scheduleRoutes} from '../../../domain/api/schedule';
import {runInTransaction} from '../../../server/db/transaction';
import {storeImage} from '../../../server/modules/files/service';
import {createRoom, createSpeaker, createTrack} from '../../../server/modules/program/service';
import {createSession} from '../../../server/modules/program/sessions';
import type {UserClient} from '../../shared/apiClient';
import {drawFloorPlan, SEED_ROOMS} from './floorPlan';
import {ATTENDEE_SCHEDULE_TITLES, SESSION_ROWS, SPEAKER_ROWS, TRACK_NAMES} from './programDefinition';
import {getSeedTime, type SeedContext} from './seedContext';
import {drawSpeakerPortrait} from './speakerPortraits';

async function seedFloorPlan({context, logins: {owner}, events}: SeedContext): Promise<void> {
  const image = await storeImage(context, await drawFloorPlan(), owner.user.id);
  events.conference = await owner.callRoute(eventRoutes.updateEvent, {
    params: {id: events.conference.id},
    body: {mapFileId: image.id},
  });
}

/** Returns the ID of each room, track, speaker and session by its name. */
function seedSessions({context, logins, events: {conference}}: SeedContext): Promise<Map<string, string>> {
  return runInTransaction(context, async transaction => {
    const idsByName = new Map<string, string>();
    for (const room of SEED_ROOMS) {
      idsByName.set(room.name, (await createRoom(transaction, conference.id, room)).id);
    }
    for (const name of TRACK_NAMES) {
      idsByName.set(name, (await createTrack(transaction, conference.id, {name})).id);
    }
    for (const [index, [name = '', affiliation, bio]] of SPEAKER_ROWS.entries()) {
      const photo = await storeImage(transaction, await drawSpeakerPortrait(index), logins.owner.user.id);
      const user = name === logins.speaker.user.name ? logins.speaker.user : undefined;
      const speaker = await createSpeaker(transaction, conference.id, {
        name,
        affiliation,
        bio,
        photoFileId: photo.id,
        userId: user?.id,
        email: user?.email,
      });
      idsByName.set(name, speaker.id);
    }
    for (const [
      dayOffset,
      start = '',
      end = '',
      room = '',
      track = '',
      title = '',
      speakers = '',
      description,
    ] of SESSION_ROWS) {
      const session = await createSession(transaction, conference.id, {
        title,
        description,
        startsAt: getSeedTime(Number(dayOffset), start),
        endsAt: getSeedTime(Number(dayOffset), end),
        roomId: idsByName.get(room),
        trackId: idsByName.get(track),
        speakerIds: speakers.split(', ').flatMap(name => idsByName.get(name) ?? []),
      });
      idsByName.set(title, session.id);
    }
    return idsByName;
  });
}

export async function seedProgram(seed: SeedContext): Promise<void> {
  const [idsByName] = await Promise.all([seedSessions(seed), seedFloorPlan(seed)]);
  const changedAt = seed.context.clock.getCurrentTime().toISOString();
  const seedSchedule = (client: UserClient, titles: readonly string[]) =>
    client.callRoute(scheduleRoutes.syncSchedule, {
      body: {
        changes: titles.map(title => ({sessionId: idsByName.get(title) ?? '', isRemoved: false, changedAt})),
      },
    });
  const talkTitles = SESSION_ROWS.flatMap(([, , , , track, title]) => (track && title) || []);
  await Promise.all([
    seedSchedule(seed.logins.attendee, ATTENDEE_SCHEDULE_TITLES),
    ...seed.guests.map((guest, index) =>
      seedSchedule(
        guest,
        talkTitles.filter(title => (title.length + index) % (2 + (title.length % 5)) === 0),
      ),
    ),
  ]);
}
