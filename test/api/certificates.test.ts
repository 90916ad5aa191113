import {extractLinks} from 'unpdf';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {readPdf} from '../support/readPdf';
import {createLongTextEvent, createRunningEvent} from '../support/reportScenario';
import {HOUR_SECONDS} from '../support/TestApi';

const {api} = await startTestServer();

function getCertificate(attendee, ticket = attendee.tickets[0]) {
  return attendee.send('get', `/tickets/${ticket.id}/certificate`);
}

async function readVerificationUrl(attendee) {
  return (await extractLinks((await getCertificate(attendee)).body)).links[0];
}

describe('GET /tickets/:id/certificate', () => {
  test('returns 409 with what is missing until the ticket is checked in and the survey submitted', async () => {
    const {organizer, addAttendee, checkInTickets, endEvent, submitSurvey} = await createRunningEvent(api);
    const attendee = await addAttendee('Maya Okafor', {qty: 2});
    const listErrorCodes = () =>
      Promise.all(
        attendee.tickets.map(async ticket => (await getCertificate(attendee, ticket)).body.error?.code),
      );
    await checkInTickets([attendee.tickets[0]]);
    await endEvent();
    expect(await listErrorCodes()).toEqual(['survey_required', 'check_in_and_survey_required']);
    await submitSurvey(attendee);
    expect(await listErrorCodes()).toEqual([undefined, 'check_in_required']);
    expect((await getCertificate(organizer, attendee.tickets[0])).status).toBe(403);
    expect((await getCertificate(await api.createUser(), attendee.tickets[0])).status).toBe(404);
  });

  test('prints names of the greatest allowed length in full, on one page', async () => {
    const {attendee, event} = await createLongTextEvent(api);
    const {pageCount, text} = await readPdf((await getCertificate(attendee)).body);
    expect(pageCount).toBe(1);
    for (const expectedText of [
      attendee.user.name,
      event.title,
      event.organizationName,
      '120.25 CREDIT HOURS',
    ]) {
      expect(text.replaceAll(' ', '')).toContain(expectedText.replaceAll(' ', ''));
    }
  });

  test('links to a page that verifies the certificate until its name changes or its ticket is void', async () => {
    const {organizer, addAttendee, checkInTickets, endEvent, submitSurvey} = await createRunningEvent(api);
    const attendee = await addAttendee('Ann <b>Lee</b>');
    await checkInTickets(attendee.tickets);
    await endEvent();
    await submitSurvey(attendee);
    const url = await readVerificationUrl(attendee);
    expect(await readVerificationUrl(attendee)).toBe(url);
    expect(await (await fetch(url)).text()).toMatch(/is genuine.*Ann &lt;b&gt;Lee.*Watershed Summit/s);
    await organizer.request('patch', `/tickets/${attendee.tickets[0].id}`, {holderName: 'Ann Lee'});
    expect((await fetch(url)).status).toBe(404);
    const renamedUrl = await readVerificationUrl(attendee);
    expect([(await fetch(url)).status, (await fetch(renamedUrl)).status]).toEqual([404, 200]);
    await organizer.post(`/orders/${attendee.order.id}/cancel`, {});
    expect((await fetch(renamedUrl)).status).toBe(404);
    expect((await getCertificate(attendee)).body.error.code).toBe('ticket_void');
  });
});

describe('join link', () => {
  const webinarFields = {kind: 'webinar', joinUrl: 'https://meet.example.org/room'};
  const listTicketStatuses = async attendee =>
    (await attendee.get('/tickets')).items.map(({status}) => status);

  test('POST /events/:id/join checks in the caller’s own ticket, and only while the webinar runs', async () => {
    const {eventPath, addAttendee} = await createRunningEvent(api, {
      ...webinarFields,
      startsAt: await api.getTime(HOUR_SECONDS),
      endsAt: await api.getTime(2 * HOUR_SECONDS),
    });
    const attendee = await addAttendee('Maya Okafor', {qty: 2, holderNames: ['Chidi Okafor', 'Maya Okafor']});
    const lateAttendee = await addAttendee();
    const joinEvent = async user => (await user.post(`${eventPath}/join`)).isCheckedIn;
    expect(await joinEvent(attendee)).toBe(false);
    await api.advanceClock(HOUR_SECONDS);
    expect([await joinEvent(attendee), await joinEvent(attendee)]).toEqual([true, true]);
    expect(await listTicketStatuses(attendee)).toEqual(['valid', 'checked_in']);
    expect((await (await api.createUser()).send('post', `${eventPath}/join`)).status).toBe(404);
    await api.advanceClock(HOUR_SECONDS);
    expect(await joinEvent(lateAttendee)).toBe(false);
  });

  test('the link in a calendar entry checks its attendee in and redirects, and returns 404 when altered', async () => {
    const {addAttendee} = await createRunningEvent(api, webinarFields);
    const attendee = await addAttendee();
    const calendar = Buffer.from(await attendee.get(`/tickets/${attendee.tickets[0].id}/calendar.ics`))
      .toString()
      .replaceAll('\r\n ', '');
    const [joinPath] = /\/events\/[\w-]+\/join\?[\w=&-]+/.exec(calendar);
    expect((await api.send('get', `${joinPath}x`)).status).toBe(404);
    expect(await listTicketStatuses(attendee)).toEqual(['valid']);
    expect((await api.send('get', joinPath)).headers.get('location')).toBe(webinarFields.joinUrl);
    expect(await listTicketStatuses(attendee)).toEqual(['checked_in']);
  });
});
