import {randomUUID} from 'node:crypto';
import {DEFAULT_SURVEY_QUESTIONS} from '../../domain/surveys';
import {HOUR_SECONDS} from './TestApi';

export const [RATING_ID, CHOICE_ID, COMMENT_ID] = DEFAULT_SURVEY_QUESTIONS.map(({id}) => id);

/** An event that began two hours ago, with a free tier unless `eventOptions` gives one. */
export async function createRunningEvent(api, eventOptions = {}) {
  const scenario = await api.createEvent({
    startsAt: await api.getTime(-2 * HOUR_SECONDS),
    endsAt: await api.getTime(HOUR_SECONDS),
    tier: {priceCents: 0},
    ...eventOptions,
  });
  const {organizer, event, orderInput} = scenario;
  const eventPath = `/events/${event.id}`;
  return {
    ...scenario,
    eventPath,
    async addAttendee(name?, orderFields = {}) {
      const attendee = await api.createUser(name);
      return Object.assign(attendee, await api.buyTickets(attendee, {...orderInput, ...orderFields}));
    },
    async checkInTickets(tickets) {
      const at = await api.getTime();
      const checkIns = tickets.map(({id}) => ({id: randomUUID(), ticketId: id, at, deviceId: 'test'}));
      return organizer.post('/checkins/batch', {eventId: event.id, checkIns});
    },
    endEvent: async () => organizer.request('patch', eventPath, {endsAt: await api.getTime(-120)}),
    submitSurvey: (attendee, answers = {[RATING_ID]: 5}, headers?) =>
      attendee.send('post', `${eventPath}/survey/responses`, {answers}, headers),
    getReport: () => organizer.get(`${eventPath}/report`),
  };
}

/** An ended event with one attendee whose certificate is unlocked, and text of the greatest allowed lengths. */
export async function createLongTextEvent(api) {
  const repeatText = (text, length) => text.repeat(length).slice(0, length).trim();
  const host = await api.createOrganization({
    name: repeatText('International Federation of Wetland Societies 湿地协会 ', 120),
  });
  const scenario = await createRunningEvent(api, {
    host,
    title: repeatText('Worldwide Symposium on Watershed Management and Community Wellbeing ', 150),
    venue: repeatText('Grand Ballroom, Metropolitan Convention Center ', 200),
    tier: {name: repeatText('Benefactor circle ', 60), priceCents: 99_999_999},
  });
  const attendee = await scenario.addAttendee(
    repeatText('Wolfeschlegelsteinhausen María de los Ángeles Александровна ', 100),
  );
  const options = Array.from({length: 10}, (_, index) => repeatText(`Choice ${index} of many `, 100));
  const questionInputs = Array.from({length: 20}, (_, index) => ({
    label: repeatText(`How useful was part ${index} of the program? `, 200),
    type: index % 2 ? 'choice' : 'rating',
    options,
  }));
  const {questions} = await scenario.organizer.request('put', `${scenario.eventPath}/survey`, {
    questions: questionInputs,
    creditHours: 120.25,
  });
  await scenario.checkInTickets(attendee.tickets);
  await scenario.endEvent();
  await scenario.submitSurvey(
    attendee,
    Object.fromEntries(questions.map(({id, type}) => [id, type === 'rating' ? 4 : options[8]])),
  );
  return {...scenario, attendee};
}
