import {once} from 'node:events';
import {request as createHttpRequest} from 'node:http';
import {json} from 'node:stream/consumers';
import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';
import {describe, expect, test} from 'vitest';
import {MEGABYTE} from '../../domain/limits';
import {startTestServer} from '../support/apiServer';
import {createSpeakerEvent} from '../support/cfpFactories';
import {buildFileForm} from '../support/programFactories';
import {DAY_SECONDS, generateEmail} from '../support/TestApi';

const {api, url, waitForJobs} = await startTestServer();

const PDF_HEADER = '%PDF-1.7\n';

/** Sends the first `byteCount` bytes of an upload from one reused chunk, so that the client holds no copy. */
async function startUpload({speakerClient, slidesPath}, byteCount) {
  const request = createHttpRequest(url + slidesPath, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${speakerClient.token}`,
      'Content-Type': 'multipart/form-data; boundary=part',
    },
  });
  const responseEvent = once(request, 'response').catch(() => []);
  const chunk = Buffer.alloc(MEGABYTE, PDF_HEADER);
  request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="slides.pdf"\r\n\r\n');
  for (let offset = 0; offset < byteCount; offset += chunk.length) {
    await new Promise(resolve => request.write(chunk.subarray(0, byteCount - offset), resolve));
  }
  return {
    abortUpload: () => request.destroy(),
    async finishUpload() {
      request.end('\r\n--part--\r\n');
      const [response] = await responseEvent;
      return {status: response.statusCode, body: await json(response)};
    },
  };
}

describe('slides', () => {
  test('PUT slides accepts 50 MB while the server’s live memory grows by less than half of that', async () => {
    setFlagsFromString('--expose-gc');
    const collectGarbage = runInNewContext('gc');
    const measureLiveBytes = () => {
      // The second collection waits for the first one's buffers to be freed.
      collectGarbage();
      collectGarbage({type: 'minor'});
      const {heapUsed, arrayBuffers} = process.memoryUsage();
      return heapUsed + arrayBuffers;
    };
    const scenario = await createSpeakerEvent(api);
    await waitForJobs();
    const samples = [measureLiveBytes()];
    const {finishUpload} = await startUpload(scenario, 50 * MEGABYTE);
    samples.push(measureLiveBytes());
    let timer;
    const recordSample = () => {
      samples.push(measureLiveBytes());
      timer = setTimeout(recordSample, 40);
    };
    recordSample();
    const {status, body} = await finishUpload();
    clearTimeout(timer);

    expect(status).toBe(200);
    expect(Math.max(...samples) - samples[0]).toBeLessThan(25 * MEGABYTE);
    expect((await api.get(body.slidesUrl)).length).toBe(50 * MEGABYTE);
  });

  test('an oversized, non-PDF, empty or aborted upload is refused and keeps the earlier file', async () => {
    const scenario = await createSpeakerEvent(api);
    const uploadContent = content =>
      scenario.speakerClient.send('put', scenario.slidesPath, buildFileForm(content, 'slides.pdf'));
    const {slidesUrl} = (await uploadContent(`${PDF_HEADER}first`)).body;
    (await startUpload(scenario, MEGABYTE)).abortUpload();
    expect(await (await startUpload(scenario, 50 * MEGABYTE + 1)).finishUpload()).toMatchObject({
      status: 413,
      body: {error: {message: 'The file is larger than the limit of 50 MB.'}},
    });
    for (const content of ['PK\x03\x04 presentation', `<html>${PDF_HEADER}`, '']) {
      expect(await uploadContent(content)).toMatchObject({
        status: 422,
        body: {error: {message: expect.stringContaining('isn’t a PDF')}},
      });
    }
    await waitForJobs();
    expect(await scenario.getSlidesUrl()).toBe(slidesUrl);
    expect(Buffer.from(await api.get(slidesUrl)).toString()).toBe(`${PDF_HEADER}first`);
  });

  test('replacing or removing slides deletes the earlier file', async () => {
    const {speakerClient, slidesPath, getSlidesUrl} = await createSpeakerEvent(api);
    const first = await speakerClient.request('put', slidesPath, buildFileForm(PDF_HEADER, 'no-extension'));
    const second = await speakerClient.request('put', slidesPath, buildFileForm(PDF_HEADER));
    const getStatuses = () =>
      waitForJobs().then(() =>
        Promise.all([first, second].map(async ({slidesUrl}) => (await api.send('get', slidesUrl)).status)),
      );
    expect(await getStatuses()).toEqual([404, 200]);
    await speakerClient.request('delete', slidesPath);
    expect(await getStatuses()).toEqual([404, 404]);
    expect(await getSlidesUrl()).toBeNull();
  });

  test('DELETE session deletes its slides file', async () => {
    const {organizer, speakerClient, slidesPath, session} = await createSpeakerEvent(api);
    const {slidesUrl} = await speakerClient.request('put', slidesPath, buildFileForm(PDF_HEADER));
    await organizer.request('delete', `/sessions/${session.id}`);
    await waitForJobs();
    expect((await api.send('get', slidesUrl)).status).toBe(404);
  });

  test('PUT slides answers 404 for a session that is not the speaker’s, and to an outsider', async () => {
    const {speakerClient, slidesPath, session, addSession} = await createSpeakerEvent(api);
    const otherSession = await addSession('Another talk', 60, 90);
    expect(
      (
        await speakerClient.send(
          'put',
          slidesPath.replace(session.id, otherSession.id),
          buildFileForm(PDF_HEADER),
        )
      ).status,
    ).toBe(404);
    expect((await (await api.createUser()).send('put', slidesPath, buildFileForm(PDF_HEADER))).status).toBe(
      404,
    );
  });
});

describe('invitations', () => {
  async function inviteNewAddress() {
    const {organizer, event} = await api.createEvent({isDraft: true});
    const email = generateEmail();
    const speaker = await organizer.post(`/events/${event.id}/speakers`, {name: 'Mai Xiong', email});
    await organizer.post(`/speakers/${speaker.id}/invitation`);
    const [, claimToken] = /claim%2F([\w-]+)/.exec((await api.waitForEmail(email, /You’re speaking/)).text);
    return {organizer, email, speaker, redeemLink: client => client.send('post', '/claims', {claimToken})};
  }

  test('an invited address finds its profile after signing in, while the event is a draft', async () => {
    const {email, speaker} = await inviteNewAddress();
    const client = await api.createUser('Mai', email);
    expect((await client.get('/me/speakers')).items).toMatchObject([
      {id: speaker.id, invitationStatus: 'joined'},
    ]);
    expect((await client.send('patch', `/speakers/${speaker.id}`, {bio: 'x'.repeat(1500)})).status).toBe(200);
    expect((await client.send('patch', `/speakers/${speaker.id}`, {bio: 'x'.repeat(1501)})).status).toBe(422);
  });

  test('the claim link gives the profile to one account with another address', async () => {
    const {speaker, redeemLink} = await inviteNewAddress();
    const client = await api.createUser();
    expect((await redeemLink(client)).body.linkPath).toBe(`speakers/${speaker.id}`);
    expect((await redeemLink(await api.createUser())).status).toBe(409);
    expect((await client.get(`/speakers/${speaker.id}`)).name).toBe('Mai Xiong');
  });

  test('the claim link answers 404 after the organizer corrects the address', async () => {
    const {organizer, speaker, redeemLink} = await inviteNewAddress();
    await organizer.request('patch', `/speakers/${speaker.id}`, {email: generateEmail()});
    expect((await redeemLink(await api.createUser())).status).toBe(404);
  });

  test('PATCH session emails an invited speaker about a new room but not about a new title', async () => {
    const {speaker, session, lakeview, updateSession} = await createSpeakerEvent(api);
    await updateSession(session, {title: 'Renamed'});
    await updateSession(session, {roomId: lakeview.id});
    await waitForJobs();
    expect(
      (await api.listEmails(speaker.email)).filter(({subject}) => subject.endsWith('has changed')),
    ).toHaveLength(1);
  });

  test('POST speaker-reminders reaches only speakers with missing materials, once in 24 hours', async () => {
    const {organizer, event, speaker, speakerClient} = await createSpeakerEvent(api);
    await organizer.post(`/events/${event.id}/speakers`, {
      name: 'Complete',
      bio: 'Done.',
      email: generateEmail(),
    });
    await organizer.post(`/events/${event.id}/speakers`, {name: 'No address'});
    const sendReminders = async () =>
      (await organizer.post(`/events/${event.id}/speaker-reminders`)).sentCount;
    expect([await sendReminders(), await sendReminders()]).toEqual([1, 0]);
    await api.waitForEmail(speaker.email, /^Reminder: your bio and slides for/);
    await speakerClient.request('patch', `/speakers/${speaker.id}`, {bio: 'Hydrologist.'});
    await api.advanceClock(DAY_SECONDS);
    expect(await sendReminders()).toBe(1);
    await api.waitForEmail(speaker.email, /^Reminder: your slides for/);
  });
});
