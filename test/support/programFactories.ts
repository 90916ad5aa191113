import {addSeconds} from '../../domain/time';

/** An event with two rooms, and `addSession`, whose times are minutes after the event's start. */
export async function createProgramEvent(api, eventFields = {}) {
  const scenario = await api.createEvent({tier: {priceCents: 0}, ...eventFields});
  const {organizer, event} = scenario;
  const mainHall = await organizer.post(`/events/${event.id}/rooms`, {
    name: 'Main Hall',
    mapX: 0.25,
    mapY: 0.4,
  });
  const lakeview = await organizer.post(`/events/${event.id}/rooms`, {
    name: 'Lakeview',
    mapX: 0.75,
    mapY: 0.6,
  });
  const buildInterval = (startMinutes, endMinutes) => ({
    startsAt: addSeconds(event.startsAt, startMinutes * 60).toISOString(),
    endsAt: addSeconds(event.startsAt, endMinutes * 60).toISOString(),
  });
  return {
    ...scenario,
    mainHall,
    lakeview,
    buildInterval,
    addSession: (title, startMinutes, endMinutes, fields = {}) =>
      organizer.post(`/events/${event.id}/sessions`, {
        title,
        roomId: mainHall.id,
        ...buildInterval(startMinutes, endMinutes),
        ...fields,
      }),
    updateSession: (session, changes) => organizer.request('patch', `/sessions/${session.id}`, changes),
    getProgram: () => organizer.get(`/events/${event.id}/program`),
  };
}

export function buildFileForm(content, fileName = 'program.txt') {
  const form = new FormData();
  form.append('file', new Blob([content]), fileName);
  return form;
}

export function sendImport({organizer, event}, content, query = '') {
  return organizer.send('post', `/events/${event.id}/program/import${query}`, buildFileForm(content));
}
