import {expect, test} from '../support/screenshotFixtures';

test('sign-in and empty home screens pass axe', async ({app, api, captureScreen, captureEmail}) => {
  await app.openLink();
  await expect(app.getButton('Continue with Apple')).toBeVisible();
  await captureScreen('sign-in');
  await app.tapButton('Continue with Google');
  await app.getWebSheet().getByRole('button', {name: 'Cancel'}).click();
  await app.getField('Email').fill('rowan@');
  await app.tapButton('Email me a sign-in link');
  await captureScreen('sign-in-errors');
  await app.getField('Email').fill('rowan@example.org');
  await app.tapButton('Email me a sign-in link');
  await app.getField('Sign-in code').fill('000000');
  await expect(app.getText(/That code is wrong/)).toBeVisible();
  await captureScreen('sign-in-code');
  const email = await api.waitForEmail('rowan@example.org');
  await captureEmail('email-sign-in', email);
  await app.getField('Sign-in code').fill(email.subject.slice(0, 6));
  await app.getField('Full name').fill('Rowan Ellis');
  await captureScreen('sign-in-name');
  await app.tapButton('Continue');
  await expect(app.getText('No tickets yet')).toBeVisible();
  await captureScreen('home-tickets-empty');
  for (const tabName of ['Discover', 'Feed', 'Profile']) {
    await app.openTab(tabName);
    await captureScreen(`home-${tabName.toLowerCase()}`);
  }
  await app.tapButton(/^Name and phone/);
  await app.getField('Mobile number').fill('555');
  await app.tapButton('Save');
  await captureScreen('profile-edit');
  await app.tapButton(/^Country code/);
  await captureScreen('profile-country-code');
  await app.tapButton('Close');
  await app.tapButton('Back');
  await captureScreen('profile-discard');
});

test('an expired sign-in link passes axe', async ({app, captureScreen}) => {
  await app.openLink('sign-in/expired');
  await expect(app.getText(/has expired or was already used/)).toBeVisible();
  await captureScreen('sign-in-link-expired');
});
