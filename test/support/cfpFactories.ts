import {createProgramEvent} from './programFactories';
import {DAY_SECONDS} from './TestApi';

export const CRITERIA = [
  {name: 'Relevance', maxScore: 10},
  {name: 'Clarity', maxScore: 5},
];

/** An event whose call for papers closes in ten days, with an author and `reviewerCount` reviewers. */
export async function createCfpEvent(api, {reviewerCount = 2, ...eventFields} = {}) {
  const scenario = await createProgramEvent(api, eventFields);
  const {organizer, organization, event} = scenario;
  const eventPath = `/events/${event.id}`;
  const deadline = await api.getTime(10 * DAY_SECONDS);
  const saveCfp = (fields = {}) =>
    organizer.send('put', `${eventPath}/cfp`, {deadline, criteria: CRITERIA, ...fields});
  await saveCfp();
  const author = await api.createUser('Ottoline Vasquez');
  const reviewers = [];
  for (let index = 0; index < reviewerCount; index++) {
    reviewers.push(await api.createUser(`Reviewer ${index + 1}`));
    await organizer.post(`/orgs/${organization.id}/memberships`, {
      email: reviewers[index].user.email,
      role: 'reviewer',
      eventId: event.id,
    });
  }
  return {
    ...scenario,
    eventPath,
    author,
    reviewers,
    saveCfp,
    submitAbstract: (fields = {}, client = author) =>
      client.post(`${eventPath}/abstracts`, {title: 'Beaver dams', body: 'They slow floods.', ...fields}),
    updateAbstract: (abstract, changes, client = author) =>
      client.send('patch', `/abstracts/${abstract.id}`, changes),
    sendReview: (reviewer, abstract, [Relevance, Clarity], fields = {}) =>
      reviewer.send('put', `/abstracts/${abstract.id}/review`, {scores: {Relevance, Clarity}, ...fields}),
    saveDecisions: (abstracts, decision) =>
      organizer.send('put', `${eventPath}/decisions`, {abstractIds: abstracts.map(({id}) => id), decision}),
    saveAssignments: settings => organizer.request('put', `${eventPath}/review-assignments`, settings),
    getRanking: async () => (await organizer.get(`${eventPath}/ranking`)).items,
    getQueue: async reviewer => (await reviewer.get(`${eventPath}/review-queue`)).items,
  };
}

/** An event with one session whose speaker has been invited and has signed in. */
export async function createSpeakerEvent(api) {
  const scenario = await createProgramEvent(api);
  const {organizer, event, addSession} = scenario;
  const speakerClient = await api.createUser('Elena Marsh');
  const speaker = await organizer.post(`/events/${event.id}/speakers`, {
    name: 'Elena Marsh',
    email: speakerClient.user.email,
  });
  const session = await addSession('Rivers without borders', 0, 60, {speakerIds: [speaker.id]});
  await organizer.post(`/speakers/${speaker.id}/invitation`);
  return {
    ...scenario,
    speakerClient,
    speaker,
    session,
    slidesPath: `/speakers/${speaker.id}/sessions/${session.id}/slides`,
    getSlidesUrl: async () => (await scenario.getProgram()).sessions[0].slidesUrl,
  };
}
