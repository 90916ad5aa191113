import {expect, test} from 'vitest';
import {formatTicketCode} from '../../domain/codes';
import {LEAD_SHARING_NOTICE, parseTicketReference} from '../../domain/leads';
import {startTestServer} from '../support/apiServer';
import {createSponsorScenario} from '../support/sponsors';
import {generateEmail} from '../support/TestApi';

const server = await startTestServer();
const {api, queryDatabase} = server;

async function createLeadScenario(packageFields?) {
  const scenario = await createSponsorScenario(api, packageFields);
  const sponsor = await scenario.recordSponsor();
  return {
    ...scenario,
    ...sponsor,
    ...(await scenario.registerHolder()),
    scanCode: async (text, note?) =>
      (
        await sponsor.rep.send('post', `${sponsor.sponsorPath}/leads`, {
          ticket: parseTicketReference(text),
          note,
        })
      ).status,
    fetchCsv: ({token}) =>
      fetch(`${api.serverUrl}${sponsor.sponsorPath}/leads.csv`, {
        headers: {Authorization: `Bearer ${token}`},
      }),
  };
}

async function readOptOutUrl(email, subjectPattern) {
  const {text} = await api.waitForEmail(email, subjectPattern);
  expect(text).toContain(LEAD_SHARING_NOTICE);
  return api.serverUrl + /\/lead-opt-out[\w/-]+/.exec(text)[0];
}

test('simultaneous and repeated scans of one ticket’s token and code make one lead and no check-in', async () => {
  const {holder, ticket, scanCode, listLeads} = await createLeadScenario();
  await Promise.all(
    [ticket.qrToken, ticket.code, formatTicketCode(ticket.code).toLowerCase()].map(text =>
      scanCode(text, 'No demo'),
    ),
  );
  await scanCode(ticket.code, 'demo');
  await scanCode(ticket.code);
  expect(await listLeads()).toMatchObject([
    {name: 'Zoë Brennan', email: holder.user.email, note: 'No demo\ndemo'},
  ]);
  expect((await holder.get('/tickets')).items[0].status).toBe('valid');
});

test('two tickets in the buyer’s name make one lead, and a guest’s ticket makes another without the buyer’s email', async () => {
  const {registerHolder, scanCode, listLeads} = await createLeadScenario();
  const {holder, tickets} = await registerHolder('Ana Cruz', {qty: 3});
  for (const [index, holderName] of ['Sam Ortiz', 'Ana Cruz', 'Ana Cruz'].entries()) {
    await holder.request('patch', `/tickets/${tickets[index].id}`, {holderName});
  }
  for (const {qrToken} of tickets) {
    await scanCode(qrToken);
  }
  expect(await listLeads()).toMatchObject([
    {name: 'Ana Cruz', email: holder.user.email},
    {name: 'Sam Ortiz', email: null},
  ]);
});

test('a buyer’s only ticket in a guest’s name makes a lead without the buyer’s email', async () => {
  const {holder, ticket, scanCode, listLeads} = await createLeadScenario();
  await holder.request('patch', `/tickets/${ticket.id}`, {holderName: 'Sam Brennan'});
  await scanCode(ticket.qrToken);
  expect(await listLeads()).toMatchObject([{name: 'Sam Brennan', email: null}]);
});

test('after a transfer, the old token and code get 409 and the earlier lead keeps the former holder', async () => {
  const {holder, ticket, scanCode, listLeads} = await createLeadScenario();
  await scanCode(ticket.qrToken);
  await holder.post(`/tickets/${ticket.id}/transfer`, {email: generateEmail(), holderName: 'New Holder'});
  expect([await scanCode(ticket.qrToken), await scanCode(ticket.code)]).toEqual([409, 409]);
  expect(await listLeads()).toMatchObject([{name: 'Zoë Brennan', email: holder.user.email}]);
});

test('another event’s ticket and a cancelled ticket get 409', async () => {
  const {holder, ticket, scanCode} = await createLeadScenario();
  const otherTicket = (await createLeadScenario()).ticket;
  await holder.post(`/orders/${ticket.orderId}/cancel`, {});
  expect(
    await Promise.all([otherTicket.qrToken, otherTicket.code, ticket.qrToken].map(text => scanCode(text))),
  ).toEqual([409, 409, 409]);
});

test('the confirmation email’s opt-out hides the captured lead and refuses new scans until sharing resumes', async () => {
  const {event, organizer, holder, ticket, scanCode, listLeads, fetchCsv, getSponsorship} =
    await createLeadScenario();
  await scanCode(ticket.qrToken);
  const url = await readOptOutUrl(holder.user.email, /^Your ticket/);
  expect([(await fetch(url)).status, (await fetch(`${url}x`, {method: 'POST'})).status]).toEqual([200, 404]);
  expect(await listLeads()).toHaveLength(1);
  await fetch(url, {method: 'POST'});
  expect(await listLeads()).toEqual([]);
  expect(await (await fetchCsv(organizer)).text()).not.toContain('Brennan');
  expect((await getSponsorship()).sponsors[0].leadCount).toBe(0);
  expect(await scanCode(ticket.code)).toBe(409);
  await holder.request('put', `/events/${event.id}/lead-sharing`, {isSharing: true});
  expect(await listLeads()).toHaveLength(1);
});

test('the transfer email’s opt-out still applies after another account claims the ticket', async () => {
  const {holder, ticket, scanCode} = await createLeadScenario();
  const email = generateEmail();
  await holder.post(`/tickets/${ticket.id}/transfer`, {email, holderName: 'New Holder'});
  await fetch(await readOptOutUrl(email, /sent you/), {method: 'POST'});
  const recipient = await api.createUser();
  await recipient.post('/claims', {
    claimToken: /claim(?:\/|%2F)([\w-]+)/.exec((await api.waitForEmail(email, /sent you/)).text)[1],
  });
  expect(await scanCode((await recipient.get('/tickets')).items[0].qrToken)).toBe(409);
});

test('a package without lead scanning gets 403, and adding it emails the notice to existing holders', async () => {
  const {organizer, packagePath, holder, ticket, scanCode} = await createLeadScenario({leadScanning: false});
  expect(await scanCode(ticket.qrToken)).toBe(403);
  expect((await api.waitForEmail(holder.user.email, /^Your ticket/)).text).not.toContain(LEAD_SHARING_NOTICE);
  await organizer.request('patch', packagePath, {leadScanning: true});
  await server.runDueJobs();
  await readOptOutUrl(holder.user.email, /^Sponsors may/);
  expect(await scanCode(ticket.qrToken)).toBe(200);
});

test('a holder who registers while lead scanning is off gets the notice when it is turned on again', async () => {
  const {organizer, packagePath, registerHolder} = await createSponsorScenario(api);
  await server.runDueJobs();
  await organizer.request('patch', packagePath, {leadScanning: false});
  const {holder} = await registerHolder();
  await organizer.request('patch', packagePath, {leadScanning: true});
  await server.runDueJobs();
  expect(
    (await api.waitForEmail(holder.user.email, /^Sponsors may ask/)).text.replace(/\s+/g, ' '),
  ).toContain(LEAD_SHARING_NOTICE);
});

test('another sponsor of the event cannot read or change a lead, and the organizer’s CSV escapes formulas', async () => {
  const {organizer, sponsorPath, ticket, scanCode, listLeads, fetchCsv, recordSponsor} =
    await createLeadScenario();
  await scanCode(ticket.qrToken, '=1+1');
  const [{id}] = await listLeads();
  const other = await recordSponsor('Other');
  const update = {note: '', previousNote: '=1+1'};
  const responses = await Promise.all([
    other.rep.send('get', `${sponsorPath}/leads`),
    fetchCsv(other.rep),
    other.rep.send('post', `${sponsorPath}/reps`, {email: other.rep.user.email}),
    other.rep.send('patch', `${sponsorPath}/leads/${id}`, update),
    other.rep.send('patch', `${other.sponsorPath}/leads/${id}`, update),
  ]);
  await other.rep.request('delete', `${other.sponsorPath}/leads/${id}`);
  expect(responses.map(({status}) => status)).toEqual([404, 404, 404, 404, 404]);
  expect(await other.listLeads()).toEqual([]);
  expect(await (await fetchCsv(organizer)).text()).toContain(",'=1+1,Marcus Chen,");
});

test('a note edit with a stale previousNote gets 409 and keeps the stored note', async () => {
  const {rep, sponsorPath, ticket, scanCode, listLeads} = await createLeadScenario();
  await scanCode(ticket.code, 'Call Monday');
  const [{id}] = await listLeads();
  expect((await rep.send('patch', `${sponsorPath}/leads/${id}`, {note: 'x', previousNote: ''})).status).toBe(
    409,
  );
  expect(await listLeads()).toMatchObject([{note: 'Call Monday'}]);
});

test('after 300 code lookups a correct code gets 429, and a token still scans', async () => {
  const {ticket, scanCode} = await createLeadScenario();
  for (let batchIndex = 0; batchIndex < 30; batchIndex++) {
    await Promise.all(Array.from({length: 10}, () => scanCode('AAAAAAAA')));
  }
  expect([await scanCode(ticket.code), await scanCode(ticket.qrToken)]).toEqual([429, 200]);
});

test('deleting the holder’s account deletes their lead and its note, and their ticket makes no new lead', async () => {
  const {sponsor, holder, ticket, scanCode} = await createLeadScenario();
  expect(await scanCode(ticket.qrToken, 'Private')).toBe(200);
  await holder.request('delete', '/me');
  expect(await scanCode(ticket.qrToken)).toBe(409);
  expect(await queryDatabase('SELECT FROM leads WHERE sponsor_id = $1', [sponsor.id])).toEqual([]);
});
