import {listStoredKeys} from '../support/browserStorage';
import {expect, test} from '../support/fixtures';

async function openDeletionScreen(app) {
  await app.openTab('Profile');
  await app.tapButton('Delete account');
}

test('Delete account signs out, deletes the account and removes its records from the phone', async ({
  app,
  api,
  page,
}) => {
  const {event, orderInput} = await api.createEvent();
  const member = await api.createUser();
  await api.buyTickets(member, orderInput);
  const listUserKeys = async () => (await listStoredKeys(page)).filter(key => key.startsWith(member.user.id));
  await app.signIn(member);
  await expect(app.getText(event.title)).toBeVisible();
  expect(await listUserKeys()).not.toEqual([]);

  await openDeletionScreen(app);
  await app.tapButton('Delete my account');
  await app.confirmDialog('Delete');
  await expect(app.getText('Your account is deleted')).toBeVisible();
  await expect(app.getButton('Email me a sign-in link')).toBeVisible();
  expect(await listUserKeys()).toEqual([]);
  expect((await member.send('get', '/me')).status).toBe(401);
});

test('Delete account shows the only owner of an upcoming event the reason and a disabled button', async ({
  app,
  api,
}) => {
  const {organizer} = await api.createEvent();
  await app.signIn(organizer);
  await openDeletionScreen(app);
  await expect(app.getText(/You’re the only owner/)).toBeVisible();
  await expect(app.getButton('Delete my account')).toBeDisabled();
});

test('the deletion page rejects a wrong code, accepts the emailed one, and the app then signs out', async ({
  app,
  api,
  createDevice,
}) => {
  const member = await api.createUser();
  await app.signIn(member);
  const browser = await createDevice();
  await browser.page.goto(`${app.serverUrl}/delete-account`);
  await browser.getField('Email').fill(member.user.email);
  await browser.tapButton('Email me a code');
  const submitCode = async code => {
    await browser.getField('Code').fill(code);
    await browser.tapButton('Delete my account');
  };
  const emailedCode = (await api.waitForEmail(member.user.email)).subject.slice(0, 6);

  await submitCode(emailedCode === '000000' ? '000001' : '000000');
  await expect(browser.page.getByRole('alert')).toContainText('That code is wrong');
  await submitCode(emailedCode);
  await expect(browser.getText('Your account is deleted')).toBeVisible();
  await app.resumeAppUntil(app.getButton('Email me a sign-in link'));
});
