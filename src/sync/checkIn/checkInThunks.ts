import {eventRoutes, type EventDetail} from '../../../domain/api/events';
import {CHECK_IN_ROLES, hasAnyRole} from '../../../domain/roles';
import {DAY_MS} from '../../../domain/time';
import {isAccessError} from '../../api/apiError';
import {sendRequest} from '../../api/sendRequest';
import {getCurrentUserStorage} from '../../store/authThunks';
import type {AppThunk} from '../../store/dependencies';
import {getServerTimeMs} from '../../store/deviceSlice';
import type {KioskThunk} from '../../store/kioskSlice';
import type {RecordFormat, RecordStorage} from '../../store/recordStorage';
import {generateId} from '../../utils/generateId';
import {listQueuedEventIds} from './CheckInQueue';
import {CheckInStore} from './CheckInStore';
import {CheckInSynchronizer} from './CheckInSynchronizer';
import {CACHE_HEADER_RECORD} from './TicketCache';

const CACHE_RETENTION_MS = 7 * DAY_MS;
const DEVICE_ID_RECORD: RecordFormat<string> = {name: 'deviceId', kind: 'cache', version: 1};

/** The synchronizers of the current AuthSession, by the app's device storage and then by event ID. */
const registries = new WeakMap<
  RecordStorage,
  {token: string; synchronizers: Map<string, CheckInSynchronizer>}
>();

export function loadDeviceId(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, {deviceStorage}) => {
    const storedId = await deviceStorage.readRecord(DEVICE_ID_RECORD);
    const deviceId = storedId ?? generateId();
    if (!storedId) {
      await deviceStorage.writeRecord(DEVICE_ID_RECORD, deviceId).catch(console.warn);
    }
    return deviceId;
  };
}

export function getCheckInSynchronizer(eventId: string): KioskThunk<CheckInSynchronizer> {
  return (dispatch, getState, {deviceStorage, getUserStorage}) => {
    const {authSession} = getState().auth;
    if (!authSession) {
      throw new Error(`getCheckInSynchronizer was called without an AuthSession: eventId=${eventId}`);
    }
    const {token, user} = authSession;
    let registry = registries.get(deviceStorage);
    if (registry?.token !== token) {
      registry = {token, synchronizers: new Map()};
      registries.set(deviceStorage, registry);
    }
    let synchronizer = registry.synchronizers.get(eventId);
    if (!synchronizer) {
      const store = new CheckInStore(eventId, {
        storage: getUserStorage(user.id),
        loadDeviceId: () => dispatch(loadDeviceId()),
        getServerTimeMs: () => getServerTimeMs(getState()),
      });
      synchronizer = new CheckInSynchronizer(
        store,
        dispatch,
        () => getState().auth.authSession?.token === token,
      );
      registry.synchronizers.set(eventId, synchronizer);
    }
    return synchronizer;
  };
}

export function flushCheckInQueues(): KioskThunk<Promise<void>> {
  return async dispatch => {
    const storage = dispatch(getCurrentUserStorage());
    const eventIds = storage ? await listQueuedEventIds(storage) : [];
    await Promise.all(eventIds.map(eventId => dispatch(getCheckInSynchronizer(eventId)).syncCheckIns()));
  };
}

function checkAccessRevoked(eventId: string): AppThunk<Promise<boolean>> {
  return dispatch =>
    dispatch(sendRequest({route: eventRoutes.getEvent, params: {idOrCode: eventId}})).then(
      ({data}) => !hasAnyRole((data as EventDetail).viewerRoles, CHECK_IN_ROLES),
      isAccessError,
    );
}

/** Erases the lists of events that ended a week ago or that the user can no longer check in, unless a scanner is open. */
export function eraseStaleTicketCaches(): KioskThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const storage = dispatch(getCurrentUserStorage());
    for (const eventId of (await storage?.listRecordIds(CACHE_HEADER_RECORD)) ?? []) {
      const endsAt = (await storage?.readRecord(CACHE_HEADER_RECORD, eventId))?.event?.endsAt;
      const isExpired = !endsAt || getServerTimeMs(getState()) > Date.parse(endsAt) + CACHE_RETENTION_MS;
      const synchronizer = dispatch(getCheckInSynchronizer(eventId));
      if (
        (isExpired || (await dispatch(checkAccessRevoked(eventId)))) &&
        !synchronizer.store.hasSubscribers()
      ) {
        await synchronizer.eraseTickets();
      }
    }
  };
}
