import {TEST_LOGINS} from '../../dev/shared/testLogins';
import {expect, test} from '../support/screenshotFixtures';

async function openConference({app, api}, login, path) {
  const {id} = await api.get('/events/SUMMIT');
  await app.signIn(await api.signIn(TEST_LOGINS[login]), `events/${id}/${path}`);
}

test('author screens pass axe', async ({app, api, captureScreen}) => {
  await openConference({app, api}, 'attendee', 'cfp');
  await expect(app.getText('Your abstracts')).toBeVisible();
  await captureScreen('cfp-call');
  await app.tapButton(/^Teaching teens/);
  await captureScreen('cfp-abstract-editor');
});

test('reviewer screens pass axe', async ({app, api, page, captureScreen}) => {
  await openConference({app, api}, 'reviewer', 'reviews');
  await expect(app.getText('3 of 6 reviewed')).toBeVisible();
  await captureScreen('cfp-review-queue');
  await app.tapButton(/^A rain garden/);
  await page.getByRole('radio', {name: '4'}).first().click();
  await captureScreen('cfp-review-form');
});

test('call for papers management screens pass axe', async ({app, api, captureScreen, captureEmail}) => {
  await openConference({app, api}, 'owner', 'manage/cfp');
  await expect(app.getText('3 people')).toBeVisible();
  await captureScreen('cfp-overview');
  await app.tapButton(/^Deadline and rubric/);
  await captureScreen('cfp-setup');
  await app.tapButton('Back');
  await app.tapButton(/^Reviewers/);
  await captureScreen('cfp-reviewers');
  await app.tapButton('Back');
  await app.tapButton('Ranking and decisions');
  await captureScreen('cfp-ranking');
  await app.tapButton('Select');
  await app.tapButton('Select all');
  await captureScreen('cfp-ranking-selection');
  await app.tapButton('Cancel');
  await app.tapButton(/Beavers/);
  await captureScreen('cfp-decision');
  await app.tapButton('Add to the program');
  await captureScreen('cfp-schedule');
  await app.tapButton('Add session');
  await captureEmail('speaker-email', await api.waitForEmail('lukasz.zak@example.com', /speaking/));
});

test('speaker screens pass axe', async ({app, api, captureScreen}) => {
  await app.signIn(await api.signIn(TEST_LOGINS.speaker), 'talks');
  await expect(app.getText('Speaking at')).toBeVisible();
  await captureScreen('speaker-talks');
  await app.tapButton(/^Watershed Summit/);
  await captureScreen('speaker-portal');
  await app.tapButton(/^View slides/);
  await expect(app.page.locator('canvas[aria-busy=false]').first()).toBeVisible();
  await captureScreen('speaker-slides');
  await app.tapButton('Back');
  await app.tapButton('Edit bio and photo');
  await captureScreen('speaker-editor');
});

test('program editor screens pass axe', async ({app, api, page, captureScreen}) => {
  await openConference({app, api}, 'owner', 'manage/program');
  await expect(app.getButton('Add a session')).toBeVisible();
  await captureScreen('program-editor');
  await app.tapButton(/^Show (room grid|day list)/);
  await captureScreen('program-editor-toggled');
  await page.getByRole('tab').nth(1).click();
  await app.getText('Water as a relative').click();
  await captureScreen('program-editor-session');
  await app.tapButton(/^Speakers:/);
  await captureScreen('program-editor-speaker-picker');
  await app.tapButton('Done');
  await app.tapButton('Duplicate, cancel or delete');
  await captureScreen('program-editor-menu');
  await app.tapButton('Close');
  for (const tool of ['Speakers', 'Rooms', 'Import', 'Tracks']) {
    await app.tapButton('Back');
    await app.tapButton(tool);
    await captureScreen(`program-editor-${tool.toLowerCase()}`);
  }
  await app.tapButton(/^Policy/);
  await captureScreen('program-editor-track');
  await app.tapButton('Close');
  await app.tapButton('Back');
  await app.tapButton('Speakers');
  await app.tapButton(/^Elena Marsh/);
  await app.getText('Remove speaker').scrollIntoViewIfNeeded();
  await captureScreen('speaker-administration');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.tapButton('Import');
  const date = (await api.get('/events/SUMMIT')).startsAt.slice(0, 10);
  const csv = `Title,Date,Start,End,Room\nCanoe clinic,${date},09:15,10:00,Main Hall\nFive-minute wins,${date},17:00,17:45,Main Hall`;
  await app.pickFile('Choose a file', {
    name: 'Summit program.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await expect(app.getButton('Apply import')).toBeVisible();
  await captureScreen('program-editor-dry-run');
});
