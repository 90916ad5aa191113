import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {readPdf} from '../support/readPdf';
import {COMMENT_ID, createLongTextEvent, createRunningEvent, RATING_ID} from '../support/reportScenario';

const {api} = await startTestServer();

test('the report of an event without tickets has a null check-in rate and a two-page PDF', async () => {
  const {organizer, eventPath, getReport} = await createRunningEvent(api);
  expect(await getReport()).toMatchObject({
    ticketCount: 0,
    checkInRate: null,
    revenue: {grossCents: 0, refundedCents: 0, netCents: 0},
  });
  const {pageCount, text} = await readPdf(await organizer.get(`${eventPath}/report.pdf`));
  expect(pageCount).toBe(2);
  expect(text).toContain('Check-in rate –');
  expect(text).not.toMatch(/NaN|undefined|null|Revenue in detail/);
});

test('3 sales of $20 with one refund give gross 6000, refunded 2000 and net 4000, in a PDF without personal data', async () => {
  const scenario = await createRunningEvent(api, {tier: {priceCents: 2000}});
  const {organizer, eventPath} = scenario;
  const [attendee, refundedAttendee] = await Promise.all(
    ['Zoë Brennan', 'Samuel Ortiz', 'Mei Tanaka'].map(name => scenario.addAttendee(name)),
  );
  await scenario.checkInTickets([...attendee.tickets, ...refundedAttendee.tickets]);
  await organizer.post(`/orders/${refundedAttendee.order.id}/refund`, {});
  expect(await scenario.getReport()).toMatchObject({
    ticketCount: 2,
    checkedInCount: 1,
    checkInRate: 0.5,
    revenue: {grossCents: 6000, refundedCents: 2000, netCents: 4000},
    arrivals: {buckets: [{count: 1}]},
    orderStatuses: [
      {status: 'paid', orderCount: 2},
      {status: 'refunded', orderCount: 1},
    ],
  });
  await scenario.endEvent();
  await scenario.submitSurvey(attendee, {[RATING_ID]: 4, [COMMENT_ID]: 'Regards, Zoë Brennan'});
  const {text} = await readPdf(await organizer.get(`${eventPath}/report.pdf`));
  expect(text).toMatch(
    /Net revenue \$40 before processor fees.*Check-in rate 50%.*4\.0 of 5.*Total 3 \$60\.00 \$20\.00 \$40\.00/,
  );
  expect(text).not.toMatch(/Brennan|Ortiz|Tanaka|@/);
});

test('GET /events/:id/report counts promo use, choices and stars, without void tickets or removed stars', async () => {
  const {organizer, event, eventPath, addAttendee, getReport} = await createRunningEvent(api, {
    tier: {priceCents: 275},
  });
  await organizer.post(`${eventPath}/promo-codes`, {code: 'TENOFF', percentOff: 10});
  const mealField = await organizer.post(`${eventPath}/custom-fields`, {
    label: 'Meal',
    type: 'choice',
    scope: 'ticket',
    options: ['Fish', 'Vegan', 'Beef'],
  });
  const busField = await organizer.post(`${eventPath}/custom-fields`, {label: 'Bus', type: 'checkbox'});
  const attendee = await addAttendee('Maya Okafor', {promoCode: 'TENOFF'});
  const groupBuyer = await addAttendee('Sam Ortiz', {
    qty: 3,
    answers: {[busField.id]: true},
    ticketAnswers: ['Beef', 'Vegan', 'Vegan'].map(meal => ({[mealField.id]: meal})),
  });
  await organizer.post(`/orders/${groupBuyer.order.id}/refund`, {ticketIds: [groupBuyer.tickets[0].id]});
  const {id: roomId} = await organizer.post(`${eventPath}/rooms`, {name: 'Hall'});
  const session = await organizer.post(`${eventPath}/sessions`, {
    title: 'Keynote',
    roomId,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
  });
  await attendee.request('put', `/schedule/${session.id}`);
  await groupBuyer.request('put', `/schedule/${session.id}`);
  await groupBuyer.request('delete', `/schedule/${session.id}`);
  const report = await getReport();
  expect(report).toMatchObject({
    tiers: [{name: 'General', ticketCount: 3}],
    promoCodes: [{code: 'TENOFF', orderCount: 1, discountCents: 28}],
    revenue: {netCents: 247 + 2 * 275},
    topSessions: [{title: 'Keynote', scheduleItemCount: 1}],
  });
  expect(report.choiceFields.map(({totals}) => totals.map(({label, count}) => `${label} ${count}`))).toEqual([
    ['Fish 0', 'Vegan 2', 'Beef 0'],
    ['Yes 1', 'No 1'],
  ]);
});

test('the PDF of an event with 20 questions and the longest texts has three pages and names what it omits', async () => {
  const {organizer, eventPath} = await createLongTextEvent(api);
  expect(await readPdf(await organizer.get(`${eventPath}/report.pdf`))).toEqual({
    pageCount: 3,
    text: expect.stringMatching(/\$999,999\.99.*\d+ more charts/),
  });
});
