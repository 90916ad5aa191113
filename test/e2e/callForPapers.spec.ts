import {renderSlideDeck} from '../../dev/server/seed/slides';
import {createCfpEvent, createSpeakerEvent} from '../support/cfpFactories';
import {expect, test} from '../support/fixtures';

async function buildSlidesFile() {
  return {
    name: 'slides.pdf',
    mimeType: 'application/pdf',
    buffer: await renderSlideDeck('Beaver dams', ['They slow floods']),
  };
}

function chooseScore(app, criterionName, score) {
  return app.page
    .getByRole('radiogroup', {name: criterionName})
    .getByRole('radio', {name: String(score), exact: true})
    .click();
}

test('a talk goes from submission through review and decision to slides that an attendee opens', async ({
  app: authorApp,
  api,
  createDevice,
}) => {
  const {event, organizer, author, reviewers} = await createCfpEvent(api, {reviewerCount: 1});
  await authorApp.signIn(author, `e/${event.code}`);
  await authorApp.tapButton(/papers$/i);
  await authorApp.tapButton('Write an abstract');
  await authorApp.getField('Title').fill('Beaver dams');
  await authorApp.getField('Abstract').fill('They slow floods.');
  await expect(authorApp.getText('17 of 3,000 characters')).toBeVisible();
  await authorApp.tapButton('Submit');
  await expect(authorApp.getText('Submitted')).toBeVisible();

  const reviewerApp = await createDevice();
  await reviewerApp.signIn(reviewers[0], `events/${event.id}/manage`);
  await reviewerApp.tapButton(/^Review abstracts/);
  await reviewerApp.tapButton('Start reviewing');
  await chooseScore(reviewerApp, 'Relevance', 9);
  await reviewerApp.tapButton('Save review');
  await expect(reviewerApp.getText(/^Choose a score/)).toBeVisible();
  await chooseScore(reviewerApp, 'Clarity', 4);
  await expect(reviewerApp.getText('13 of 15')).toBeVisible();
  await reviewerApp.tapButton('Save review');
  await expect(reviewerApp.getText(/^All done/)).toBeVisible();

  const organizerApp = await createDevice();
  await organizerApp.signIn(organizer, `events/${event.id}/manage`);
  await organizerApp.tapButton(/^Call for papers/);
  await organizerApp.tapButton('Ranking and decisions');
  await expect(organizerApp.getText('13.0')).toBeVisible();
  await organizerApp.tapButton('Select');
  await organizerApp.tapButton('Select all');
  await organizerApp.tapButton('Accept 1');
  await organizerApp.tapButton('Send 1 decision');
  await organizerApp.confirmDialog('Send');
  await api.waitForEmail(author.user.email, /^Your talk was accepted/);
  await organizerApp.tapButton(/Beaver dams/);
  await organizerApp.tapButton('Add to the program');
  await organizerApp.tapButton('Add session');
  await expect(organizerApp.getButton('Open its session')).toBeVisible();

  await authorApp.openLink('home/Profile');
  await authorApp.tapButton(/^My talks/);
  await expect(authorApp.getText('Accepted')).toBeVisible();
  await authorApp.tapButton(/Add your bio and slides/);
  await authorApp.tapButton('Add bio and photo');
  await authorApp.getField('Bio').fill('Ottoline counts beavers.');
  await authorApp.tapButton('Save');
  await authorApp.pickFile('Upload slides', await buildSlidesFile());
  await expect(authorApp.getText('Everything is in')).toBeVisible();

  const attendeeApp = await createDevice();
  await attendeeApp.signIn(await api.createUser(), `e/${event.code}`);
  await attendeeApp.tapButton('Program');
  await attendeeApp.getText('Beaver dams').click();
  await expect(attendeeApp.getText('They slow floods.')).toBeVisible();
  await expect(attendeeApp.getText('Ottoline Vasquez')).toBeVisible();
  await attendeeApp.tapButton(/slides/i);
  await expect(attendeeApp.page.getByRole('img', {name: 'Page 1 of 2'})).toHaveAttribute(
    'aria-busy',
    'false',
  );
});

test('the abstract form keeps typed text through a failed request, a restart and the deadline', async ({
  app,
  api,
  page,
}) => {
  const {event, author, saveCfp} = await createCfpEvent(api, {reviewerCount: 0});
  await app.signIn(author, `events/${event.id}/cfp`);
  await app.tapButton('Write an abstract');
  await app.getField('Title').fill('Mayflies');
  await app.getField('Abstract').fill('First version');
  await page.route('**/events/*/abstracts', route => route.abort(), {times: 1});
  await app.tapButton('Submit');
  await expect(app.getButton('Retry')).toBeVisible();

  await page.reload();
  await app.openLink(`events/${event.id}/cfp`);
  await app.tapButton('Continue your abstract');
  await expect(app.getField('Abstract')).toHaveValue('First version');
  await app.tapButton('Save draft');
  await app.tapButton(/Draft, not submitted/);
  await app.getField('Abstract').fill('Second version');
  await saveCfp({deadline: await api.getTime(-60)});
  await app.resumeAppUntil(app.getText(/has closed/));
  await expect(app.getText('Second version')).toBeVisible();
});

test('an organizer opens a call, invites a reviewer and assigns an abstract by hand', async ({
  app,
  api,
  page,
}) => {
  const {event, organizer} = await api.createEvent();
  const reviewer = await api.createUser('Hannah Berg');
  await app.signIn(organizer, `events/${event.id}/manage/cfp`);
  await app.tapButton('Set up the call');
  await app.tapButton('Open the call');
  await expect(app.getText('Choose a deadline.')).toBeVisible();
  await app.pickDate('Deadline', event.startsAt.slice(0, 10));
  await app.tapButton('Remove criterion 2');
  await app.tapButton('Open the call');
  await expect(app.getText('2 criteria · 10 points')).toBeVisible();
  const abstract = await (
    await api.createUser()
  ).post(`/events/${event.id}/abstracts`, {title: 'Mayflies', body: 'Text'});

  await app.tapButton(/^Reviewers/);
  await app.tapButton('Invite');
  await app.getField('Email').fill(reviewer.user.email);
  await app.tapButton('Close');
  await app.confirmDialog('Keep editing');
  await app.tapButton('Send invitation');
  await expect(app.getText('0 of 1 reviewed')).toBeVisible();
  await app.chooseOption('By hand');
  await app.tapButton('Save');
  await expect(app.getText('1 abstract needs more reviewers.')).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Ranking and decisions');
  await app.tapButton(/Mayflies/);
  await page.getByRole('checkbox', {name: 'Hannah Berg'}).click();
  await app.tapButton('Save reviewers');
  await expect(app.getText('1 abstract assigned')).toBeVisible();
  await reviewer.request('put', `/abstracts/${abstract.id}/review`, {scores: {Relevance: 1, Clarity: 1}});
  await app.openTab('Reject');
  await app.tapButton('Back');
  await expect(app.getText('Rejected · not sent')).toBeVisible();

  await app.tapButton('Back');
  await app.tapButton(/^Deadline and rubric/);
  await app.getField('Maximum of criterion 1').fill('20');
  await app.tapButton('Save');
  await app.confirmDialog('Change rubric');
  await expect(app.getText('2 criteria · 25 points')).toBeVisible();
});

test('a cancelled or refused replacement keeps the earlier slides', async ({app, api, page}) => {
  const {event, speakerClient, getSlidesUrl} = await createSpeakerEvent(api);
  const file = await buildSlidesFile();
  await app.signIn(speakerClient, `e/${event.code}`);
  await app.tapButton(/^You’re speaking here/);
  await app.pickFile('Upload slides', file);
  await expect(app.getText('View slides')).toBeVisible();
  const slidesUrl = await getSlidesUrl();

  // Stalls the first request only. `page.unroute` would release it to the server, in a race with its abort.
  let requestCount = 0;
  await page.route('**/slides', route => ++requestCount > 1 && route.continue());
  await app.pickFile('Replace slides', file);
  await expect(page.getByRole('progressbar', {name: 'Uploading slides'})).toBeVisible();
  await expect.poll(() => requestCount).toBe(1);
  await Promise.all([
    page.waitForEvent('requestfailed', request => request.url().endsWith('/slides')),
    app.tapButton('Cancel'),
  ]);
  await app.pickFile('Replace slides', {...file, buffer: Buffer.from('plain text')});
  await expect(app.getText(/isn’t a PDF.*earlier slides are still in place/)).toBeVisible();
  expect(await getSlidesUrl()).toBe(slidesUrl);
});

test('the abstract editor reports an abstract that another device deleted', async ({app, api}) => {
  const {event, author, submitAbstract} = await createCfpEvent(api, {reviewerCount: 0});
  const abstract = await submitAbstract({status: 'draft'});
  await app.signIn(author, `events/${event.id}/cfp`);
  await app.tapButton(/^Beaver dams/);
  await expect(app.getField('Title')).toHaveValue('Beaver dams');
  await author.request('delete', `/abstracts/${abstract.id}`);
  await app.resumeAppUntil(app.getText('This abstract was deleted.'));
});

test('the abstract editor shows the unsent text of a deleted abstract until it is discarded', async ({
  app,
  api,
}) => {
  const {event, author, submitAbstract} = await createCfpEvent(api, {reviewerCount: 0});
  const abstract = await submitAbstract({status: 'draft'});
  await app.signIn(author, `events/${event.id}/cfp`);
  await app.tapButton(/^Beaver dams/);
  await app.getField('Title').fill('Beaver dams, revised');
  await author.request('delete', `/abstracts/${abstract.id}`);
  await app.resumeAppUntil(app.getText('Beaver dams, revised'));
  await app.tapButton('Discard');
  await app.confirmDialog('Discard');
  await expect(app.getText('This abstract was deleted.')).toBeVisible();
});

test('the form of a new call keeps its input when the save and the refetch both fail', async ({
  app,
  api,
  page,
}) => {
  const {event, organizer} = await api.createEvent();
  await app.signIn(organizer, `events/${event.id}/manage/cfp`);
  await app.tapButton('Set up the call');
  await app.pickDate('Deadline', event.startsAt.slice(0, 10));
  await app.getField('Description').fill('Talks of 20 minutes');
  await page.route('**/events/*/cfp', route => route.abort());
  await Promise.all([
    page.waitForEvent(
      'requestfailed',
      request => request.method() === 'GET' && request.url().endsWith('/cfp'),
    ),
    app.tapButton('Open the call'),
  ]);
  await page.unroute('**/events/*/cfp');
  await app.tapButton('Retry');
  await expect(app.getText('Call for papers saved')).toBeVisible();
  expect((await organizer.get(`/events/${event.id}/cfp`)).description).toBe('Talks of 20 minutes');
});
