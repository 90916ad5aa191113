import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {CHOICE_ID, COMMENT_ID, createRunningEvent, RATING_ID} from '../support/reportScenario';
import {HOUR_SECONDS} from '../support/TestApi';

const {api, queryDatabase, waitForJobs} = await startTestServer();

test('GET /events/:id/survey returns the default survey to a ticket holder and 404 to anyone else', async () => {
  const {eventPath, addAttendee, endEvent, submitSurvey} = await createRunningEvent(api);
  const survey = await (await addAttendee()).get(`${eventPath}/survey`);
  expect(survey.questions.map(({type}) => type)).toEqual(['rating', 'choice', 'text', 'text']);
  await endEvent();
  const outsider = await api.createUser();
  expect((await outsider.send('get', `${eventPath}/survey`)).status).toBe(404);
  expect((await submitSurvey(outsider)).status).toBe(404);
});

test('the survey unlocks at the event’s end and invites each holder once, also after an extension', async () => {
  const {organizer, eventPath, addAttendee, submitSurvey} = await createRunningEvent(api);
  const attendee = await addAttendee('Maya Okafor', {qty: 3});
  const formerAttendee = await addAttendee();
  await organizer.post(`/orders/${formerAttendee.order.id}/cancel`, {});
  const listInvitations = async user =>
    (await user.get('/notifications')).items.filter(({kind}) => kind === 'survey');
  expect((await submitSurvey(attendee)).body.error.code).toBe('survey_locked');
  await api.advanceClock(HOUR_SECONDS);
  await waitForJobs();
  await organizer.request('patch', eventPath, {endsAt: await api.getTime(60)});
  await api.advanceClock(60);
  await waitForJobs();
  expect(await listInvitations(attendee)).toMatchObject([{linkPath: `${eventPath.slice(1)}/survey`}]);
  expect(
    (await api.listEmails(attendee.user.email)).filter(({subject}) => subject.startsWith('How was')),
  ).toHaveLength(1);
  expect(await listInvitations(formerAttendee)).toEqual([]);
  expect((await submitSurvey(attendee)).status).toBe(200);
});

test('POST /events/:id/survey/responses stores one of 5 parallel responses, and accepts a retry with its key', async () => {
  const {organizer, addAttendee, endEvent, submitSurvey, getReport} = await createRunningEvent(api);
  const [attendee, retryingAttendee] = await Promise.all([addAttendee(), addAttendee()]);
  await endEvent();
  const responses = await Promise.all(Array.from({length: 5}, () => submitSurvey(attendee)));
  expect(responses.map(({status}) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  const submitWithKey = async () =>
    (await submitSurvey(retryingAttendee, {[RATING_ID]: 2}, {'Idempotency-Key': 'retry'})).status;
  expect([await submitWithKey(), await submitWithKey()]).toEqual([200, 200]);
  expect((await submitSurvey(organizer)).status).toBe(403);
  expect((await getReport()).survey.questions[0]).toMatchObject({answerCount: 2, averageRating: 3.5});
});

test('POST /events/:id/survey/responses returns 422 and stores nothing for missing or invalid answers', async () => {
  const {addAttendee, endEvent, submitSurvey, getReport} = await createRunningEvent(api);
  const attendee = await addAttendee();
  await endEvent();
  for (const [questionId, value] of [
    [RATING_ID, null],
    [RATING_ID, 6],
    [RATING_ID, 2.5],
    [CHOICE_ID, 'Never'],
    [COMMENT_ID, 'x'.repeat(2001)],
    [COMMENT_ID, 'a\0'],
  ]) {
    const {status, body} = await submitSurvey(attendee, {[RATING_ID]: 5, [questionId]: value});
    expect([status, Object.keys(body.error.fieldErrors)]).toEqual([422, [`answers.${questionId}`]]);
  }
  expect((await getReport()).survey.responseCount).toBe(0);
});

test('survey results hold totals and every comment, and nothing that identifies a respondent', async () => {
  const {organizer, event, eventPath, addAttendee, endEvent, submitSurvey, getReport} =
    await createRunningEvent(api);
  const [attendee] = await Promise.all([addAttendee('Zoë Brennan'), addAttendee()]);
  await endEvent();
  await submitSurvey(attendee, {[RATING_ID]: 4, [CHOICE_ID]: 'Maybe', [COMMENT_ID]: ' The keynote '});
  const report = await getReport();
  expect(report.survey).toMatchObject({responseCount: 1, eligibleCount: 2});
  expect(report.survey.questions.map(({totals}) => totals.map(({count}) => count))).toEqual([
    [0, 1, 0, 0, 0],
    [0, 1, 0],
    [],
    [],
  ]);
  expect(report.survey.questions[2].comments).toEqual([{id: expect.any(String), text: 'The keynote'}]);
  expect(JSON.stringify(report)).not.toMatch(
    new RegExp(`${attendee.user.id}|${attendee.user.email}|Brennan`),
  );

  await queryDatabase(
    'INSERT INTO survey_answers (event_id, question_id, value) SELECT $1, $2, generate_series(1, 70)',
    [event.id, COMMENT_ID],
  );
  const commentsPath = `${eventPath}/survey/questions/${COMMENT_ID}/comments`;
  const firstPage = await organizer.get(commentsPath);
  const lastPage = await organizer.get(`${commentsPath}?cursor=${firstPage.nextCursor}`);
  expect(new Set([...firstPage.items, ...lastPage.items].map(({text}) => text)).size).toBe(71);
  expect(lastPage.nextCursor).toBeUndefined();
});

test('PUT /events/:id/survey keeps answers through an edit and refuses to drop an answered question', async () => {
  const {organizer, eventPath, addAttendee, endEvent, submitSurvey, getReport} =
    await createRunningEvent(api);
  const attendee = await addAttendee();
  const saveSurvey = (questions, version?) =>
    organizer.send('put', `${eventPath}/survey`, {questions, version});
  const input = {label: 'Best meal?', type: 'choice', required: true, options: ['Lunch', 'Dinner']};
  const [question] = (await saveSurvey([input])).body.questions;
  await endEvent();
  await submitSurvey(attendee, {[question.id]: 'Dinner'});
  expect((await saveSurvey([{...question, type: 'text'}])).body.error.code).toBe('question_answered');
  expect((await saveSurvey([{label: 'Other', type: 'text'}])).body.error.code).toBe('question_answered');
  expect((await saveSurvey([question], 1)).body.error.code).toBe('edit_conflict');
  expect((await saveSurvey([{...input, options: ['Lunch', 'Lunch']}])).status).toBe(422);
  expect(
    (
      await saveSurvey([
        {...input, options: ['Breakfast', '', 'Lunch']},
        {label: 'Will you volunteer?', type: 'choice'},
      ])
    ).status,
  ).toBe(200);
  expect((await getReport()).survey.questions[0].totals).toEqual([
    {label: 'Breakfast', count: 0},
    {label: 'Lunch', count: 0},
    {label: 'Dinner', count: 1},
  ]);
});
