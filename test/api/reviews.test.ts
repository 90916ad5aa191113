import {describe, expect, test} from 'vitest';
import {routesByArea} from '../../domain/api';
import {startTestServer} from '../support/apiServer';
import {createCfpEvent, CRITERIA} from '../support/cfpFactories';

const {api, queryDatabase, waitForJobs} = await startTestServer();

describe('reviews', () => {
  test('PUT review caps scores of 99 and 4 to a total of 14, and refuses negative, missing and unknown scores', async () => {
    const {
      reviewers: [reviewer],
      submitAbstract,
      sendReview,
    } = await createCfpEvent(api);
    const abstract = await submitAbstract();
    expect((await sendReview(reviewer, abstract, [99, 4])).body).toMatchObject({
      scores: {Relevance: 10, Clarity: 4},
      total: 14,
    });
    for (const scores of [
      {Relevance: -1, Clarity: 1},
      {Relevance: 1.5, Clarity: 1},
      {Relevance: 1},
      {Relevance: 1, Style: 1},
    ]) {
      expect((await sendReview(reviewer, abstract, [], {scores})).status).toBe(422);
    }
  });

  test('no declared route gives a reviewer the author’s identity, another review or a mean', async () => {
    const {
      event,
      author,
      reviewers: [reviewer, otherReviewer],
      submitAbstract,
      updateAbstract,
      sendReview,
      saveDecisions,
    } = await createCfpEvent(api);
    const abstract = await submitAbstract();
    await sendReview(otherReviewer, abstract, [9, 5], {comment: 'Confidential remark'});
    const responses = [await sendReview(reviewer, abstract, [2, 1])];
    await updateAbstract(abstract, {body: 'Edited.'});
    await saveDecisions([abstract], 'accepted');
    await waitForJobs();

    // Left out: streams, which never end, and writes without a resource ID, which include signing out.
    const routes = Object.values(routesByArea)
      .flatMap(Object.values)
      .filter(
        route =>
          route.responseType !== 'text/event-stream' && (route.method === 'get' || route.path.includes(':')),
      );
    for (const {method, path} of routes) {
      const paths = new Set([event.id, event.orgId, abstract.id].map(id => path.replace(/:\w+/g, id)));
      responses.push(
        ...(await Promise.all(
          [...paths].map(url => reviewer.send(method, url, method === 'get' ? undefined : {})),
        )),
      );
    }
    const text =
      responses
        .map(({body}) => (body instanceof Uint8Array ? Buffer.from(body).toString() : JSON.stringify(body)))
        .join('\n') + JSON.stringify(await api.listEmails(reviewer.user.email));
    expect(text).toContain('Edited.');
    for (const secret of [
      author.user.id,
      author.user.email,
      'Ottoline',
      otherReviewer.user.id,
      'Confidential',
      '"Relevance":9',
      '"total":14',
      'meanTotal',
      '"accepted"',
    ]) {
      expect(text.includes(secret), secret).toBe(false);
    }
  });

  test('a reviewer’s own abstract is absent from their queue and answers 403 to a review', async () => {
    const {
      reviewers: [reviewer],
      submitAbstract,
      sendReview,
      getQueue,
    } = await createCfpEvent(api);
    const abstract = await submitAbstract({}, reviewer);
    expect(await getQueue(reviewer)).toEqual([]);
    expect((await sendReview(reviewer, abstract, [10, 5])).status).toBe(403);
  });

  test('an edit after a review flags it and notifies once, until the current revision is scored', async () => {
    const {
      reviewers: [reviewer],
      submitAbstract,
      updateAbstract,
      sendReview,
      getQueue,
    } = await createCfpEvent(api);
    const abstract = await submitAbstract();
    const isFlagged = async () => (await getQueue(reviewer))[0].review.hasAbstractChanged;
    await sendReview(reviewer, abstract, [5, 5]);
    await updateAbstract(abstract, {body: abstract.body});
    expect(await isFlagged()).toBe(false);
    await updateAbstract(abstract, {body: 'Second'});
    await updateAbstract(abstract, {body: 'Third'});
    expect(await isFlagged()).toBe(true);
    expect((await reviewer.get('/notifications')).items.filter(({kind}) => kind === 'abstract')).toHaveLength(
      1,
    );
    await sendReview(reviewer, abstract, [5, 5], {abstractRevision: 2});
    expect(await isFlagged()).toBe(true);
    await sendReview(reviewer, abstract, [5, 5], {abstractRevision: 3});
    expect(await isFlagged()).toBe(false);
  });

  test('a lower maximum keeps a total of 14 and flags it, and a reordered rubric flags nothing', async () => {
    const {
      reviewers: [reviewer],
      saveCfp,
      submitAbstract,
      sendReview,
      getQueue,
      getRanking,
    } = await createCfpEvent(api);
    await sendReview(reviewer, await submitAbstract(), [9, 5]);
    await saveCfp({criteria: CRITERIA.toReversed()});
    expect(await getRanking()).toMatchObject([{meanTotal: 14, staleReviewCount: 0}]);
    await saveCfp({criteria: [{name: 'Relevance', maxScore: 3}]});
    expect(await getRanking()).toMatchObject([{meanTotal: 14, staleReviewCount: 1}]);
    expect(await getQueue(reviewer)).toMatchObject([{review: {total: 14, hasRubricChanged: true}}]);
  });
});

describe('assignments', () => {
  test('even mode gives 3 reviewers 4 of 6 abstracts each, later submissions and written reviews included', async () => {
    const {reviewers, submitAbstract, sendReview, saveAssignments, getQueue} = await createCfpEvent(api, {
      reviewerCount: 3,
    });
    const reviewed = await submitAbstract();
    await sendReview(reviewers[2], reviewed, [1, 1]);
    await saveAssignments({assignmentMode: 'even', reviewsPerAbstract: 2});
    await Promise.all(Array.from({length: 5}, () => submitAbstract()));
    const queues = await Promise.all(reviewers.map(getQueue));
    expect(queues.map(queue => queue.length)).toEqual([4, 4, 4]);
    expect(queues[2].map(({id}) => id)).toContain(reviewed.id);
  });

  test('a removed reviewer’s abstracts count as underassigned until they are spread again', async () => {
    const {organizer, eventPath, reviewers, submitAbstract, saveAssignments} = await createCfpEvent(api);
    const settings = {assignmentMode: 'even', reviewsPerAbstract: 1};
    await Promise.all([submitAbstract(), submitAbstract(), saveAssignments(settings)]);
    await queryDatabase('DELETE FROM memberships WHERE user_id = $1', [reviewers[0].user.id]);
    expect((await organizer.get(`${eventPath}/review-assignments`)).underassignedCount).toBe(1);
    expect(await saveAssignments(settings)).toMatchObject({
      underassignedCount: 0,
      reviewers: [{assignedCount: 2, reviewedCount: 0}],
    });
  });

  test('manual mode admits only the chosen reviewers, and refuses the author and outsiders', async () => {
    const {organizer, reviewers, submitAbstract, sendReview, saveAssignments} = await createCfpEvent(api, {
      reviewerCount: 3,
    });
    const abstract = await submitAbstract({}, reviewers[2]);
    const assignReviewer = async ({user}) =>
      (await organizer.send('put', `/abstracts/${abstract.id}/reviewers`, {reviewerIds: [user.id]})).status;
    expect(await assignReviewer(reviewers[0])).toBe(409);
    await saveAssignments({assignmentMode: 'manual'});
    expect(await Promise.all([reviewers[0], reviewers[2], organizer].map(assignReviewer))).toEqual([
      204, 422, 422,
    ]);
    expect((await sendReview(reviewers[0], abstract, [1, 1])).status).toBe(200);
    expect((await sendReview(reviewers[1], abstract, [1, 1])).status).toBe(404);
  });
});
