import {expect, onTestFinished, test} from 'vitest';
import {STORED_RESPONSE_RECORD} from '../../src/api/baseApi';
import {programApi} from '../../src/api/program';
import {ticketApi} from '../../src/api/tickets';
import {endAuthSession, startAuthSession} from '../../src/store/authThunks';
import {loadLocalRecord, saveLocalRecord} from '../../src/store/localRecordsSlice';
import {setReminderLeadMinutes} from '../../src/store/scheduleThunks';
import {attachBackgroundFetch, runBackgroundFetch} from '../../src/sync/backgroundFetch';
import {reconcileSchedule, refreshSessionReminders} from '../../src/sync/sessionReminders';
import {startTestServer} from '../support/apiServer';
import {createSignedInStore} from '../support/appStore';
import {createProgramEvent} from '../support/programFactories';

const {api, url} = await startTestServer();
const {listTickets} = ticketApi.endpoints;

/** An attendee's phone with one scheduled session, which starts 60 minutes into the event. */
async function createScenario() {
  const scenario = await createProgramEvent(api);
  const session = await scenario.addSession('Permits', 60, 120);
  const attendee = await api.createUser();
  await attendee.request('put', `/schedule/${session.id}`);
  const device = await createSignedInStore(url, attendee);
  const listReminderMinutes = () =>
    device.push.scheduledNotifications.map(({fireAtMs}) =>
      Math.round((fireAtMs - Date.parse(scenario.event.startsAt)) / 60_000),
    );
  return {...scenario, ...device, session, attendee, listReminderMinutes};
}

test('runBackgroundFetch stores a new ticket and sets a reminder while the app is closed', async () => {
  const {attendee, orderInput, store, createStore, listReminderMinutes} = await createScenario();
  const {tickets} = await api.buyTickets(attendee, orderInput);
  await runBackgroundFetch(createStore);
  const {items} = await store.dispatch(loadLocalRecord(STORED_RESPONSE_RECORD, '/tickets'));
  expect(items).toMatchObject([{qrToken: tickets[0].qrToken}]);
  expect(listReminderMinutes()).toEqual([50]);
});

test('a suspended app resumes with the ticket, moved session and reminder that runBackgroundFetch downloaded', async () => {
  const {attendee, event, orderInput, session, store, createStore, listReminderMinutes, ...scenario} =
    await createScenario();
  onTestFinished(attachBackgroundFetch(store.dispatch));
  await store.dispatch(listTickets.initiate());
  await store.dispatch(refreshSessionReminders());
  const {tickets} = await api.buyTickets(attendee, orderInput);
  const interval = scenario.buildInterval(180, 240);
  await scenario.updateSession(session, interval);

  await runBackgroundFetch(createStore);
  await store.dispatch(reconcileSchedule());
  const state = store.getState();
  expect(listTickets.select()(state).data.items).toMatchObject([{qrToken: tickets[0].qrToken}]);
  expect(programApi.endpoints.getProgram.select(event.id)(state).data.sessions).toMatchObject([interval]);
  expect(listReminderMinutes()).toEqual([170]);
});

test('a background fetch that started before the app stores no response after a sign-out', async () => {
  const {attendee, orderInput, storage, store, createStore, listReminderMinutes} = await createScenario();
  await api.buyTickets(attendee, orderInput);
  const headlessStore = createStore();
  const requestStart = new Promise(resolve =>
    headlessStore.subscribe(() => listTickets.select()(headlessStore.getState()).isLoading && resolve()),
  );
  const backgroundFetch = runBackgroundFetch(() => headlessStore);
  await requestStart;
  onTestFinished(attachBackgroundFetch(store.dispatch));
  await store.dispatch(endAuthSession({hasExpired: false}));
  await backgroundFetch;
  expect((await storage.getAllKeys()).filter(key => key.startsWith(attendee.user.id))).toEqual([]);
  expect(listReminderMinutes()).toEqual([]);
});

test('a reminder lead time of 30 minutes outlives an expired AuthSession', async () => {
  const {
    attendee: {token, user},
    store,
    createStore,
    listReminderMinutes,
  } = await createScenario();
  await store.dispatch(setReminderLeadMinutes(30));
  await store.dispatch(endAuthSession({hasExpired: true}));
  await store.dispatch(startAuthSession({token, user}));
  await runBackgroundFetch(createStore);
  expect(listReminderMinutes()).toEqual([30]);
});

test('a reminder lead time that is stored only in the schedule record applies to 2 fetches in a row', async () => {
  const {store, createStore, listReminderMinutes} = await createScenario();
  await store.dispatch(
    saveLocalRecord({name: 'schedule', kind: 'cache', version: 1}, {reminderLeadMinutes: 5}),
  );
  await runBackgroundFetch(createStore);
  await runBackgroundFetch(createStore);
  expect(listReminderMinutes()).toEqual([55]);
});
