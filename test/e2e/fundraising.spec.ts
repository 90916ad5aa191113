import sharp from 'sharp';
import {expect, test} from '../support/fixtures';
import {createAuction, createFundraiser, recordCashDonations} from '../support/fundraising';

async function buildPhotoFile() {
  const buffer = await sharp({create: {width: 80, height: 60, channels: 3, background: 'teal'}})
    .png()
    .toBuffer();
  return {name: 'cabin.png', mimeType: 'image/png', buffer};
}

async function openFundraiser({api, createDevice}) {
  const {event, organizer} = await createFundraiser(api);
  const organizerApp = await createDevice();
  await organizerApp.signIn(organizer, `events/${event.id}/manage`);
  await organizerApp.tapButton('Fundraising');
  return {event, organizer, organizerApp, guest: await api.createUser()};
}

test('a declined and retried donation ends in a receipt, which the organizer exports and refunds', async ({
  app,
  api,
  createDevice,
}) => {
  const {event, organizerApp, guest} = await openFundraiser({api, createDevice});
  await organizerApp.tapButton('Set up giving');
  await organizerApp.getField('Goal').fill('5,000');
  await organizerApp.tapButton('Save');
  await organizerApp.tapButton('Record cash or check');
  await organizerApp.getField('Amount').fill('40');
  await organizerApp.getField('Donor’s name').fill('Ruth Hartley');
  await organizerApp.tapButton('Record gift');
  await expect(organizerApp.getButton(/Ruth Hartley/)).toBeVisible();

  await app.signIn(guest, `e/${event.code}`);
  await app.tapButton('Give');
  await app.getField('Or enter any amount').fill('1,000.00');
  await app.getField('Note to the organizers').fill('For the river');
  await app.tapButton('Donate $1,000');
  await app.submitCard('decline');
  await expect(app.getText(/^Payment declined/)).toBeVisible();
  await app.tapButton('Donate $1,000');
  await app.submitCard();
  await expect(app.getText('Thank you!')).toBeVisible();
  await app.tapButton('Done');
  await expect(app.getText('$1,040 raised of $5,000')).toBeVisible();
  await app.openLink('orders');
  await app.tapButton(/Gift to Clearwater Alliance/);
  await expect(app.getText('Receipt R-00002')).toBeVisible();
  const [pdfResponse] = await Promise.all([
    app.page.waitForResponse(/receipt\.pdf/),
    app.tapButton('View PDF'),
  ]);
  expect(pdfResponse.headers()['content-type']).toBe('application/pdf');

  await organizerApp.resumeAppUntil(organizerApp.getButton(/Maya Okafor/));
  await organizerApp.tapButton(/Maya Okafor/);
  await expect(organizerApp.getText('“For the river”')).toBeVisible();
  await organizerApp.tapButton('Refund $1,000.00');
  await organizerApp.confirmDialog('Refund');
  await expect(organizerApp.getText('$40 raised of $5,000')).toBeVisible();
  await organizerApp.tapButton('Close');
  await organizerApp.tapButton('Fundraising options');
  const {fileName} = await organizerApp.downloadFile(/^Export/);
  expect(fileName).toBe('Watershed Summit fundraising.csv');
});

test('acceptance check 9: over a $100 high bid, $105 is rejected and $110 leads, wins and is paid', async ({
  app,
  api,
  createDevice,
}) => {
  const {event, organizer, organizerApp, guest} = await openFundraiser({api, createDevice});
  await organizerApp.openTab('Auction');
  await organizerApp.tapButton('Add an item');
  for (const [label, text] of Object.entries({
    Title: 'Lake cabin',
    'Starting bid': '80',
    'Bids go up by': '10',
    'Fair market value': '60',
  })) {
    await organizerApp.getField(label).fill(text);
  }
  await organizerApp.tapButton('Save item');
  await organizerApp.tapButton(/Lake cabin/);

  await app.signIn(guest, `events/${event.id}/give/auction`);
  await expect(app.getButton('Bid $80')).toBeVisible();
  const [item] = (await organizer.get(`/events/${event.id}/auction-items`)).items;
  await (await api.createUser('Ben Ito')).post('/bids', {itemId: item.id, amountCents: 10_000});
  await expect(app.getButton('Bid $110')).toBeVisible();
  await app.tapButton(/Lake cabin/);
  await app.getField('Your bid').fill('105');
  await app.tapButton('Bid $105');
  await expect(app.getText('The minimum bid is $110.')).toBeVisible();
  await app.getField('Your bid').fill('110');
  await app.tapButton('Bid $110');
  await app.confirmDialog('Place bid');
  await expect(app.getText('Winning')).toBeVisible();

  await organizerApp.tapButton('Close bidding now');
  await organizerApp.confirmDialog('Close bidding');
  await expect(organizerApp.getText('Unpaid')).toBeVisible();
  await app.resumeAppUntil(app.getButton('Pay $110'));
  await app.tapButton('Pay $110');
  await app.submitCard();
  await expect(app.getText('Receipt R-00001')).toBeVisible();
  await expect(app.getText('$50.00')).toBeVisible();
  await organizerApp.resumeAppUntil(organizerApp.getText('Paid'));
});

test('a raffle shows its rules, sells 2 tickets through a pending payment, and reveals the winner', async ({
  app,
  api,
  createDevice,
}) => {
  const {event, organizerApp, guest} = await openFundraiser({api, createDevice});
  await organizerApp.openTab('Raffle');
  await organizerApp.tapButton('Set up a raffle');
  await organizerApp.getField('Prize').fill('Dinner for two');
  await organizerApp.getField('Price per ticket').fill('5');
  await organizerApp.getField('Rules').fill('Adults only.');
  await organizerApp.tapButton('Open the raffle');
  await expect(organizerApp.getText(/^Confirm that this raffle is lawful/)).toBeVisible();
  await organizerApp.page.getByRole('checkbox').click();
  await organizerApp.tapButton('Open the raffle');
  await expect(organizerApp.getText('On sale')).toBeVisible();

  await app.signIn(guest, `events/${event.id}/give/raffle`);
  await app.tapButton('Increase tickets');
  await app.tapButton('Buy 2 tickets for $10');
  await expect(app.page.getByRole('dialog').getByText('Adults only.')).toBeInViewport();
  await app.tapButton('Accept and pay $10');
  await app.submitCard('pending');
  await expect(app.getText('Payment pending')).toBeVisible();
  await api.post('/dev/payments/pending', {outcome: 'succeed'});
  await expect(app.getText('Receipt R-00001')).toBeVisible();
  await expect(app.getText('None')).toBeVisible();
  await app.tapButton('Done');
  await expect(app.getText('001–002')).toBeVisible();

  await organizerApp.resumeAppUntil(organizerApp.getButton('Start the draw', {disabled: false}));
  await organizerApp.tapButton('Start the draw');
  await organizerApp.tapButton('Draw the winner');
  await organizerApp.confirmDialog('Draw');
  await expect(organizerApp.getText('Maya Okafor')).toBeVisible();
  await app.resumeAppUntil(app.getText('You won!'));
});

test('an organizer adds a photo, voids a mistyped bid, offers the item to the next bidder and records a check', async ({
  app,
  api,
}) => {
  const {event, organizer, sendBid, getItem, closeItem} = await createAuction(api);
  for (const [name, amountCents] of Object.entries({
    'Ana Cruz': 10_000,
    'Ben Ito': 11_000,
    'Cy Bell': 1_200_000,
  })) {
    await sendBid(await api.createUser(name), amountCents);
  }
  await app.signIn(organizer, `events/${event.id}/manage/fundraising`);
  await app.openTab('Auction');
  await app.tapButton(/Lake cabin/);
  await app.tapButton('Edit item');
  await app.pickFile('Add a picture', await buildPhotoFile());
  await expect(app.getButton('Replace')).toBeVisible();
  await app.tapButton('Save item');
  await app.getButton('Void').first().click();
  await app.confirmDialog('Void bid');
  await expect(app.getText('Voided')).toBeVisible();
  await closeItem();
  await app.resumeAppUntil(app.getButton('Offer to the next bidder'));
  await app.tapButton('Offer to the next bidder');
  await expect(app.getText('Offer it to Ana Cruz for $100.00?')).toBeVisible();
  await app.confirmDialog('Offer it');
  await expect(app.getButton('Release the item')).toBeVisible();
  await app.tapButton('Record check');
  await app.confirmDialog('Record payment');
  await expect(app.getButton('View receipt')).toBeVisible();
  expect(await getItem()).toMatchObject({
    status: 'paid',
    highBidderName: 'Ana Cruz',
    photoUrl: expect.any(String),
  });
});

test('the settings form adopts another admin’s goal, and its save keeps both admins’ changes', async ({
  app,
  api,
}) => {
  const {event, organizer} = await createFundraiser(api);
  const settingsPath = `/events/${event.id}/fundraising`;
  await app.signIn(organizer, `events/${event.id}/manage/fundraising`);
  await app.tapButton('Set up giving');
  await app.getField('What the money is for').fill('New canoes');
  await app.getField('Amount 1').fill('15');
  const settings = await organizer.get(settingsPath);
  await organizer.request('put', settingsPath, {...settings, goalCents: 500_000});
  await app.resumeAppUntil(app.getField('Goal').and(app.page.locator('[value="5000.00"]')));
  await app.tapButton('Save');
  await expect(app.getText('Settings saved')).toBeVisible();
  expect(await organizer.get(settingsPath)).toMatchObject({
    cause: 'New canoes',
    goalCents: 500_000,
    suggestedAmountsCents: [1500, ...settings.suggestedAmountsCents.slice(1)],
  });
});

test('the item form disables Save until its photo has uploaded', async ({app, api, page}) => {
  const {event, organizer, getItem} = await createAuction(api);
  await app.signIn(organizer, `events/${event.id}/manage/fundraising`);
  await app.openTab('Auction');
  await app.tapButton(/Lake cabin/);
  await app.tapButton('Edit item');
  const stalledRoutes = [];
  await page.route('**/images', route => stalledRoutes.push(route));
  await app.pickFile('Add a picture', await buildPhotoFile());
  await expect.poll(() => stalledRoutes.length).toBe(1);
  await expect(app.getButton('Save item')).toBeDisabled();
  await stalledRoutes[0].continue();
  await app.tapButton('Save item');
  await expect.poll(getItem).toMatchObject({photoUrl: expect.any(String)});
});

test('the donation list finds the oldest of 101 donations by a search, and loads it on scrolling to the end', async ({
  app,
  api,
  page,
}) => {
  const {event, organizer} = await createFundraiser(api);
  await recordCashDonations({event, organizer}, ['Zoë Oldest', ...Array(100).fill('Sam Newer')]);
  await app.signIn(organizer, `events/${event.id}/manage/fundraising`);
  await app.getField('Search by name or email').fill('zoe');
  await expect(app.getText('Zoë Oldest')).toBeVisible();
  await app.getField('Search by name or email').fill('nobody');
  await expect(app.getText('No one found')).toBeVisible();
  await app.tapButton('Clear search');
  await app.getText('Sam Newer').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getText('Zoë Oldest')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [100]});
});
