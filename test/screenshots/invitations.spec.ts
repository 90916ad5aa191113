import {expect, test} from '../support/screenshotFixtures';
import {generateEmail} from '../support/TestApi';

test('invitation screens pass axe', async ({app, api, captureScreen}) => {
  const {organizer, organization, orderInput} = await api.createEvent();
  const [guestEmail, staffEmail] = [generateEmail(), generateEmail()];
  const {order, tickets} = await api.buyTickets(organizer, orderInput);
  const transferPath = `/tickets/${tickets[0].id}/transfer`;
  await organizer.post(transferPath, {email: guestEmail, holderName: 'Maya Okafor'});
  await organizer.post(`/orgs/${organization.id}/memberships`, {email: staffEmail, role: 'staff'});

  const claimPath = await api.waitForClaimPath(guestEmail);
  await app.openLink(claimPath);
  await expect(app.getText(/^Sign in to open your invitation/)).toBeVisible();
  await captureScreen('invitation-signed-out');
  await app.signIn(await api.createUser(), claimPath);
  await expect(app.getText(/^Your ticket for/)).toBeVisible();
  await captureScreen('invitation-ticket');
  await organizer.request('delete', transferPath);
  await app.resumeAppUntil(app.getText(/no longer available/));
  await captureScreen('invitation-withdrawn');
  await app.openLink(await api.waitForClaimPath(staffEmail));
  await expect(app.getText(/^Join the team/)).toBeVisible();
  await captureScreen('invitation-team');
  await app.openLink(`orders/${order.id}`);
  await expect(app.getText(/couldn’t find that order/)).toBeVisible();
  await captureScreen('order-other-account');
});
