import {expect, test} from '../support/screenshotFixtures';

test('account deletion screens and pages pass axe', async ({app, api, page, captureScreen, captureEmail}) => {
  const openDeletionScreen = async account => {
    await app.signIn(account, 'home/Profile');
    await app.tapButton('Delete account');
  };
  await openDeletionScreen(await api.createUser());
  await captureScreen('deletion');
  await app.tapButton('Delete my account');
  await captureScreen('deletion-confirmation');
  await openDeletionScreen((await api.createEvent()).organizer);
  await expect(app.getText(/You’re the only owner/)).toBeVisible();
  await captureScreen('deletion-last-owner');

  const {user} = await api.createUser();
  await page.goto(`${app.serverUrl}/delete-account`);
  await captureScreen('deletion-page');
  await app.getField('Email').fill(user.email);
  await app.tapButton('Email me a code');
  await captureEmail('deletion-email', await api.waitForEmail(user.email));
  await app.getField('Code').fill('12');
  await app.tapButton('Delete my account');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('deletion-page-code');
  await app.getField('Code').fill((await api.waitForEmail(user.email)).subject.slice(0, 6));
  await app.tapButton('Delete my account');
  await expect(app.getText('Your account is deleted')).toBeVisible();
  await captureScreen('deletion-page-done');
});
