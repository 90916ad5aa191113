import {mkdir, writeFile} from 'node:fs/promises';
import sharp from 'sharp';
import {extractLinks} from 'unpdf';
import {TEST_LOGINS} from '../../dev/shared/testLogins';
import {buildLogoSvg} from '../../domain/brand/logo';
import {createLongTextEvent, createRunningEvent} from '../support/reportScenario';
import {expect, test} from '../support/screenshotFixtures';

const PDF_DIRECTORY = 'build/screenshots/pdf';

async function savePdf(name, client, path) {
  const content = await client.get(path);
  await mkdir(PDF_DIRECTORY, {recursive: true});
  await writeFile(`${PDF_DIRECTORY}/${name}.pdf`, content);
  return content;
}

test('survey and certificate screens pass axe', async ({app, api, page, captureScreen, captureEmail}) => {
  await captureEmail('survey-email', await api.waitForEmail(TEST_LOGINS.attendee.email, /^How was/));
  await app.signIn(await api.signIn(TEST_LOGINS.attendee));
  await app.openTab('Past');
  await captureScreen('survey-past-tickets');
  await app.tapButton(/Harvest Supper/);
  await expect(app.getText('It unlocks your certificate')).toBeVisible();
  await captureScreen('survey-past-ticket');
  await app.openLink('e/HARVEST');
  await expect(app.getText('This event has ended.')).toBeVisible();
  await captureScreen('survey-event');
  await app.tapButton(/^Take the survey/);
  await app.chooseOption('4 stars');
  await captureScreen('survey-form');
  await app.tapButton('Submit survey');
  await expect(app.getText('Thank you!')).toBeVisible();
  await captureScreen('survey-submitted');
  await app.tapButton('View certificate');
  await page.locator('canvas[aria-busy=false]').waitFor();
  await captureScreen('survey-certificate');
});

test('report and survey editor screens pass axe', async ({app, api, page, captureScreen}) => {
  const owner = await api.signIn(TEST_LOGINS.owner);
  await app.signIn(owner, `events/${(await api.get('/events/HARVEST')).id}/report`);
  await expect(app.getText('Check-in rate')).toBeVisible();
  for (const tabName of ['Overview', 'People', 'Revenue', 'Survey']) {
    await app.openTab(tabName);
    await captureScreen(`report-${tabName.toLowerCase()}`);
  }
  await app.tapButton('Read all 5 comments');
  await expect(app.getText(/^Anonymous/)).toBeVisible();
  await captureScreen('report-comments');
  await app.tapButton('Back');
  await app.tapButton('Preview the board report');
  await page.locator('canvas[aria-busy=false]').first().waitFor();
  await captureScreen('report-pdf');
  const {event} = await api.createEvent({
    isDraft: true,
    host: {organizer: owner, organization: {id: (await api.get('/events/SUMMIT')).orgId}},
  });
  await app.openLink(`events/${event.id}/report`);
  await app.openTab('Overview');
  await expect(app.getText('No one has registered yet.')).toBeVisible();
  await captureScreen('report-empty');
  await app.openLink(`events/${event.id}/manage`);
  await app.tapButton('Publish event');
  await app.getText(/^The Free plan covers/).scrollIntoViewIfNeeded();
  await captureScreen('plan-refusal');
  await app.tapButton('Survey and certificate');
  await expect(app.getText('Questions')).toBeVisible();
  await captureScreen('survey-editor');
  await app.tapButton(/^Would you come again/);
  await captureScreen('survey-editor-question');
});

test('plan screens pass axe', async ({app, api, page, captureScreen}) => {
  const {organizer, organization} = await api.createEvent();
  await app.signIn(organizer, `orgs/${organization.id}/plan`);
  await expect(app.getText('Free plan')).toBeVisible();
  await captureScreen('plan-free');
  await app.tapButton(/^Request 20% off/);
  await app.getField('Registration number or link').fill('EIN 00-1234567');
  await captureScreen('plan-discount');
  await app.tapButton('Send request');
  await page.route('**/orgs/*/plan', async route =>
    route.fulfill({
      response: await route.fetch(),
      json: {...(await organizer.get(`/orgs/${organization.id}/plan`)), hasStoreBilling: false},
    }),
  );
  await app.tapButton('Start 14-day free trial');
  await app.confirmDialog('Start trial');
  await expect(app.getText('14 days left')).toBeVisible();
  await expect(app.getText('Paid plans are arranged with the operator')).toBeVisible();
  await captureScreen('plan-trial-without-store');
});

test('PDFs render with no, ordinary and long data, and the verification page passes axe', async ({
  api,
  page,
  captureScreen,
}) => {
  const owner = await api.signIn(TEST_LOGINS.owner);
  for (const code of ['HARVEST', 'SUMMIT']) {
    await savePdf(
      `report-${code.toLowerCase()}`,
      owner,
      `/events/${(await api.get(`/events/${code}`)).id}/report.pdf`,
    );
  }
  const longText = await createLongTextEvent(api);
  await savePdf('report-long', longText.organizer, `${longText.eventPath}/report.pdf`);
  await savePdf(
    'certificate-long',
    longText.attendee,
    `/tickets/${longText.attendee.tickets[0].id}/certificate`,
  );

  const {organizer, organization, eventPath, addAttendee, checkInTickets, endEvent, submitSurvey} =
    await createRunningEvent(api);
  const form = new FormData();
  form.append(
    'file',
    new Blob([await sharp(Buffer.from(buildLogoSvg())).resize(400).png().toBuffer()]),
    'logo.png',
  );
  await organizer.request('patch', `/orgs/${organization.id}`, {
    logoFileId: (await organizer.post('/images', form)).id,
  });
  await savePdf('report-empty', organizer, `${eventPath}/report.pdf`);
  const attendee = await addAttendee('Nguyễn Thị Ánh', {
    qty: 3,
    holderNames: ['ليلى حسن عبد الله', '王小明 さくら 김민준', 'Nguyễn Thị Ánh'],
  });
  await checkInTickets(attendee.tickets);
  await endEvent();
  await submitSurvey(attendee);
  for (const [index, ticket] of attendee.tickets.entries()) {
    await page.goto(
      (
        await extractLinks(
          await savePdf(`certificate-${index + 1}`, attendee, `/tickets/${ticket.id}/certificate`),
        )
      ).links[0],
    );
    await expect(page.getByText(ticket.holderName)).toBeVisible();
  }
  await captureScreen('survey-verification-page');
});
