import {createCheckInScenario} from '../support/checkInScenario';
import {expect, test} from '../support/fixtures';

test.use({viewport: {width: 1280, height: 900}});

function getOption(page, groupName, optionName) {
  return page.getByRole('group', {name: groupName}).getByRole('button', {name: optionName});
}

test('the dev panel denies the camera, and shows the permission that the app then grants', async ({
  app,
  api,
  page,
}) => {
  const {staff, event} = await createCheckInScenario(api);
  await app.signIn(staff);
  await page.goto(`${app.serverUrl}/app/#check-in/${event.id}`);
  const appFrame = page.frameLocator('#app-frame');
  await appFrame.getByText('Ready to scan').waitFor();
  await getOption(page, 'Camera', 'denied').click();
  await appFrame.getByRole('button', {name: 'Open settings'}).click();
  await expect(getOption(page, 'Camera', 'panel')).toHaveAttribute('aria-pressed', 'true');
});

test('the dev panel reads and sets the status of the fake processor’s refunds', async ({app, api, page}) => {
  await page.goto(`${app.serverUrl}/app/`);
  await expect(getOption(page, 'Refund', 'succeeded')).toHaveAttribute('aria-pressed', 'true');
  for (const refundStatus of ['failed', 'succeeded']) {
    await getOption(page, 'Refund', refundStatus).click();
    await expect(getOption(page, 'Refund', refundStatus)).toHaveAttribute('aria-pressed', 'true');
    expect(await api.post('/dev/payments/behavior', {})).toMatchObject({refundStatus});
  }
});
