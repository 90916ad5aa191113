import {presentQrCode} from '../support/camera';
import {expect, test} from '../support/fixtures';
import {createFundraiser} from '../support/fundraising';
import {createSponsorScenario} from '../support/sponsors';

test('a package goes through a declined and retried payment to its receipt, review and the event page', async ({
  app,
  api,
  createDevice,
}) => {
  const {event, organizer} = await createFundraiser(api);
  const organizerApp = await createDevice();
  await organizerApp.signIn(organizer, `events/${event.id}/manage`);
  await organizerApp.tapButton('Sponsors');
  await organizerApp.tapButton('Add a package');
  await organizerApp.getField('Name').fill('Gold');
  await organizerApp.getField('Price').fill('1,000');
  await organizerApp.getField('Value of the benefits').fill('150');
  await organizerApp.tapButton('Save package');
  await expect(organizerApp.getText('$1,000 · 0 sold')).toBeVisible();

  await app.signIn(await api.createUser(), `e/${event.code}`);
  await app.tapButton(/^Become a sponsor/);
  await app.tapButton('Choose Gold');
  await app.getField('Sponsor name').fill('Acme Pumps');
  await app.getField('Website').fill('acme.example');
  await app.tapButton('Pay $1,000');
  await app.submitCard('decline');
  await expect(app.getText(/^Payment declined/)).toBeVisible();
  await app.tapButton('Pay $1,000');
  await app.submitCard();
  await expect(app.getText('Receipt R-00001')).toBeVisible();
  await expect(app.getText('$850.00')).toBeVisible();
  await app.tapButton('Done');
  await app.tapButton('Invite a rep');
  await app.getField('Email').fill(`rep-${event.id}@example.org`);
  await app.tapButton('Send invitation');
  await expect(app.getText('Invited')).toBeVisible();

  await organizerApp.tapButton(/Acme Pumps.*In review/);
  await organizerApp.tapButton('Accept');
  await expect(app.getText('Live')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getButton(/Acme Pumps Gold/)).toBeVisible();
  await app.tapButton('Back');
  await expect(app.page.getByRole('tab', {name: 'Manage'})).toBeVisible();
});

test('leads scanned online and offline survive a restart and reach the CSV with their notes', async ({
  app,
  api,
}) => {
  const {event, recordSponsor, registerHolder} = await createSponsorScenario(api);
  const {rep, listLeads} = await recordSponsor();
  const [first, second] = [await registerHolder('Zoë Brennan'), await registerHolder('Łukasz Żak')];
  const addNote = async note => {
    await app.tapButton('Add a note');
    await app.getField('Note').fill(note);
    await app.tapButton('Save note');
    await expect(app.getField('Note')).toBeHidden();
  };
  await app.signIn(rep, `events/${event.id}/manage`);
  await app.tapButton('Scan leads');
  await presentQrCode(app.page, first.ticket.code);
  await expect(app.getText('New lead')).toBeVisible();
  await addNote('Wants a quote');
  await expect(app.getText('All leads synced')).toBeVisible();

  await app.page.route('**/*', route =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await presentQrCode(app.page, second.ticket.qrToken);
  await expect(app.getText('Saved on this phone')).toBeVisible();
  await addNote('Send the case study');
  await app.page.reload();
  await app.openTab('Manage');
  await app.openLink(`events/${event.id}/leads`);
  await expect(app.getText('Waiting to sync')).toBeVisible();
  const uploadRequest = app.page.waitForRequest(
    request => request.method() === 'POST' && request.url().endsWith('/leads'),
  );
  await app.page.unrouteAll();
  await app.resumeApp();
  expect((await uploadRequest).postDataJSON().ticket).toEqual({
    ticketId: second.ticket.id,
    tokenHash: expect.stringMatching(/^[\da-f]{64}$/),
  });
  await expect
    .poll(listLeads, {timeout: 15_000})
    .toMatchObject([{note: 'Send the case study'}, {note: 'Wants a quote'}]);

  await app.getField('Search leads').fill('lukasz');
  await expect(app.getText('Łukasz Żak')).toBeVisible();
  await expect(app.getText('Zoë Brennan')).toBeHidden();
  const {content} = await app.downloadFile('Export leads');
  const csvText = String(content);
  expect(csvText).toContain(`Zoë Brennan,${first.holder.user.email},Wants a quote,Marcus Chen,`);
  expect(csvText).toContain(`Łukasz Żak,${second.holder.user.email},Send the case study,Marcus Chen,`);
});
