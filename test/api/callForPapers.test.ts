import {afterEach, describe, expect, test, vi} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {createCfpEvent} from '../support/cfpFactories';

const {api, clock, waitForJobs} = await startTestServer();

afterEach(() => vi.restoreAllMocks());

describe('abstracts', () => {
  test('deadline 2027-01-15 in Los Angeles accepts changes at 07:59:59Z and locks at 08:00:00Z', async () => {
    const getCurrentTime = vi
      .spyOn(clock, 'getCurrentTime')
      .mockReturnValue(new Date('2027-01-16T07:59:59Z'));
    const {saveCfp, submitAbstract, updateAbstract} = await createCfpEvent(api, {
      timezone: 'America/Los_Angeles',
    });
    await saveCfp({deadline: '2027-01-15'});
    const abstract = await submitAbstract();
    const draft = await submitAbstract({status: 'draft'});
    expect((await updateAbstract(abstract, {title: 'Last second'})).body).toMatchObject({
      title: 'Last second',
      status: 'submitted',
    });

    getCurrentTime.mockReturnValue(new Date('2027-01-16T08:00:00Z'));
    await expect(submitAbstract()).rejects.toThrow(/status=409.*closed on Fri, Jan 15 · 11:59 PM PST/);
    for (const [target, changes] of [
      [abstract, {title: 'Late'}],
      [abstract, {status: 'withdrawn'}],
      [draft, {status: 'submitted'}],
    ]) {
      expect((await updateAbstract(target, changes)).body.error.code).toBe('cfp_closed');
    }
  });

  test('POST abstracts accepts 3,000 characters and an empty draft, and refuses 3,001 and an empty submission', async () => {
    const {submitAbstract, updateAbstract} = await createCfpEvent(api);
    expect((await submitAbstract({body: 'é'.repeat(3000)})).status).toBe('submitted');
    await expect(submitAbstract({body: 'é'.repeat(3001)})).rejects.toThrow(/status=422.*3,000 characters/);
    const draft = await submitAbstract({body: ' ', status: 'draft'});
    expect((await updateAbstract(draft, {status: 'submitted'})).body.error.fieldErrors).toHaveProperty(
      'body',
    );
    expect((await updateAbstract(draft, {status: 'accepted'})).status).toBe(422);
  });

  test('drafts and withdrawn abstracts are visible to, and deletable by, only their author', async () => {
    const {author, organizer, reviewers, eventPath, submitAbstract, updateAbstract} =
      await createCfpEvent(api);
    const [submitted, draft, withdrawn] = [
      await submitAbstract(),
      await submitAbstract({status: 'draft'}),
      await submitAbstract(),
    ];
    await updateAbstract(withdrawn, {status: 'withdrawn'});
    const listIds = async client => (await client.get(`${eventPath}/abstracts`)).items.map(({id}) => id);
    expect(await listIds(author)).toHaveLength(3);
    expect(await listIds(organizer)).toEqual([submitted.id]);
    expect(await listIds(reviewers[0])).toEqual([submitted.id]);
    expect(await listIds(await api.createUser())).toEqual([]);
    expect((await organizer.send('get', `/abstracts/${draft.id}/reviews`)).status).toBe(404);
    expect((await updateAbstract(submitted, {title: 'Changed'}, organizer)).status).toBe(403);
    expect((await author.send('delete', `/abstracts/${submitted.id}`)).status).toBe(409);
    expect((await author.send('delete', `/abstracts/${draft.id}`)).status).toBe(204);
  });

  test('PUT cfp answers 422 for a repeated criterion, an empty rubric and an impossible date', async () => {
    const {saveCfp} = await createCfpEvent(api);
    for (const fields of [
      {
        criteria: [
          {name: 'Fit', maxScore: 5},
          {name: ' fit', maxScore: 3},
        ],
      },
      {criteria: []},
      {deadline: '2027-02-30'},
      {deadline: 'soon'},
    ]) {
      expect((await saveCfp(fields)).status).toBe(422);
    }
  });

  test('the call of a draft event answers 404 to a user outside its team', async () => {
    const {author, eventPath, submitAbstract} = await createCfpEvent(api, {isDraft: true});
    expect((await author.send('get', `${eventPath}/cfp`)).status).toBe(404);
    await expect(submitAbstract()).rejects.toThrow('status=404');
  });
});

describe('decisions', () => {
  test('GET ranking orders by mean total, shares ranks and puts unreviewed abstracts last, also as CSV', async () => {
    const {organizer, eventPath, reviewers, submitAbstract, sendReview, getRanking} =
      await createCfpEvent(api);
    for (const [title, totals] of [
      ['Unread', []],
      ['Low', [3]],
      ['=1+1', [10, 4]],
      ['Zoë', [7]],
    ]) {
      const abstract = await submitAbstract({title});
      await Promise.all(totals.map((total, index) => sendReview(reviewers[index], abstract, [total, 0])));
    }
    expect(
      (await getRanking()).map(row => [row.rank, row.title, row.meanTotal, row.reviewCount, row.spread]),
    ).toEqual([
      [1, '=1+1', 7, 2, 6],
      [1, 'Zoë', 7, 1, 0],
      [3, 'Low', 3, 1, 0],
      [null, 'Unread', null, 0, null],
    ]);
    const csv = Buffer.from(await organizer.get(`${eventPath}/ranking.csv`)).toString();
    expect(csv).toMatch(
      /^\ufeffRank,Title,Author.*\r\n1,'=1\+1,Ottoline Vasquez,.*,7,2,6,0,Undecided,No,They slow floods\./,
    );
  });

  test('a decision reaches its author once, and only after it is sent', async () => {
    const {organizer, author, eventPath, submitAbstract, updateAbstract, saveDecisions} =
      await createCfpEvent(api);
    const abstracts = [await submitAbstract(), await submitAbstract(), await submitAbstract()];
    const getStatuses = async () =>
      (await author.get('/me/abstracts')).items.map(({status}) => status).sort();
    await saveDecisions(abstracts.slice(0, 2), 'accepted');
    await saveDecisions(abstracts.slice(2), 'rejected');
    await waitForJobs();
    expect(await getStatuses()).toEqual(['submitted', 'submitted', 'submitted']);
    expect(await api.listEmails(author.user.email)).toEqual([]);

    const results = await Promise.all([1, 2].map(() => organizer.post(`${eventPath}/decisions/send`)));
    await waitForJobs();
    expect(results.map(({sentCount}) => sentCount).sort()).toEqual([0, 3]);
    expect(await getStatuses()).toEqual(['accepted', 'accepted', 'rejected']);
    expect(await api.listEmails(author.user.email)).toHaveLength(3);
    expect((await updateAbstract(abstracts[2], {status: 'submitted'})).status).toBe(409);
    expect((await saveDecisions(abstracts, null)).body.error.code).toBe('decision_sent');
  });

  test('GET review-assignments keeps counting a review after its decision is sent', async () => {
    const {organizer, reviewers, eventPath, submitAbstract, sendReview, saveDecisions} =
      await createCfpEvent(api);
    const [decidedAbstract] = [await submitAbstract(), await submitAbstract()];
    await sendReview(reviewers[0], decidedAbstract, [5, 5]);
    await saveDecisions([decidedAbstract], 'accepted');
    await organizer.post(`${eventPath}/decisions/send`);
    expect((await organizer.get(`${eventPath}/review-assignments`)).reviewers).toMatchObject([
      {assignedCount: 2, reviewedCount: 1},
      {assignedCount: 1, reviewedCount: 0},
    ]);
  });

  test('PUT decisions with an abstract of another event changes nothing', async () => {
    const [own, other] = [await createCfpEvent(api), await createCfpEvent(api)];
    expect(
      (await own.saveDecisions([await own.submitAbstract(), await other.submitAbstract()], 'accepted'))
        .status,
    ).toBe(409);
    expect(
      [...(await own.getRanking()), ...(await other.getRanking())].map(({decision}) => decision),
    ).toEqual([null, null]);
  });

  test('POST session keeps the email address of an author without a name out of the program', async () => {
    const {organizer, submitAbstract, saveDecisions, buildInterval, getProgram} = await createCfpEvent(api);
    const email = 'unnamed.author@example.org';
    const author = await api.signIn({email});
    expect(author.user.name).toBe('');
    const abstract = await submitAbstract({}, author);
    await saveDecisions([abstract], 'accepted');
    await organizer.post(`/abstracts/${abstract.id}/session`, buildInterval(0, 30));
    const program = await getProgram();
    expect(program.speakers).toHaveLength(1);
    expect(JSON.stringify(program)).not.toContain(email);
  });

  test('POST session twice in parallel creates one session and one speaker from an accepted abstract', async () => {
    const {organizer, author, submitAbstract, saveDecisions, buildInterval, getProgram, updateSession} =
      await createCfpEvent(api);
    const abstract = await submitAbstract();
    const scheduleAbstract = () =>
      organizer.send('post', `/abstracts/${abstract.id}/session`, buildInterval(0, 30));
    expect((await scheduleAbstract()).body.error.code).toBe('abstract_not_accepted');
    await saveDecisions([abstract], 'accepted');
    await Promise.all([scheduleAbstract(), scheduleAbstract()]);

    const {sessions, speakers} = await getProgram();
    expect(speakers).toMatchObject([{name: 'Ottoline Vasquez'}]);
    expect(sessions).toMatchObject([
      {title: abstract.title, description: abstract.body, speakerIds: [speakers[0].id]},
    ]);
    expect((await author.get('/me/speakers')).items).toMatchObject([{sessions: [{id: sessions[0].id}]}]);
    expect((await author.get('/me/abstracts')).items[0].status).toBe('accepted');
    expect((await saveDecisions([abstract], 'rejected')).body.error.code).toBe('abstract_scheduled');
    await updateSession(sessions[0], {isCancelled: true});
    expect((await saveDecisions([abstract], 'rejected')).status).toBe(204);
  });
});
