import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {checkInRoutes} from '../../domain/api/checkIns';
import {calculatePinDelayMs, hashStaffPin, verifyStaffPin} from '../../domain/staffPin';
import {sendRequest} from '../api/sendRequest';
import {generateId} from '../utils/generateId';
import {SerialExecutor} from '../utils/SerialExecutor';
import {endAuthSession} from './authThunks';
import type {CoreState} from './dependencies';
import {KIOSK_KEY, setKioskState, type KioskEvent, type KioskState, type KioskThunk} from './kioskSlice';

/** The entry belongs to one AuthSession: whoever signs in afresh has proved who they are, and starts unlocked. */
interface KeychainEntry {
  tokenHash: string;
  state: KioskState;
}

const keychainExecutor = new SerialExecutor();

function selectTokenHash({auth}: CoreState): string {
  return bytesToHex(sha256(utf8ToBytes(auth.authSession?.token ?? '')));
}

/** Writes to the keychain first and to the state after. */
function saveKioskState(getChanges: (state: KioskState) => Partial<KioskState>): KioskThunk<Promise<void>> {
  return (dispatch, getState, {services}) => {
    const tokenHash = selectTokenHash(getState());
    return keychainExecutor.runTask(async () => {
      const state = {...getState().kiosk, ...getChanges(getState().kiosk)};
      await services.secureStorage.setItem(
        KIOSK_KEY,
        JSON.stringify({tokenHash, state} satisfies KeychainEntry),
      );
      if (tokenHash === selectTokenHash(getState())) {
        dispatch(setKioskState(state));
      }
    });
  };
}

/** Runs after `restoreAuthSession`. An unreadable entry signs the user out, since the device may be a kiosk. */
export function restoreKioskState(): KioskThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    try {
      const entry = JSON.parse(
        (await services.secureStorage.getItem(KIOSK_KEY)) ?? 'null',
      ) as KeychainEntry | null;
      if (entry && entry.tokenHash === selectTokenHash(getState())) {
        dispatch(setKioskState(entry.state));
      }
    } catch {
      await dispatch(endAuthSession({hasExpired: true}));
      await services.secureStorage.removeItem(KIOSK_KEY);
    }
  };
}

/** Works offline; `reconcileStaffPin` uploads the hash with the next sync. */
export function setStaffPin(orgId: string, pin: string): KioskThunk<Promise<void>> {
  return async dispatch => {
    const pinHash = await hashStaffPin(pin, generateId());
    await dispatch(
      saveKioskState(({staffPins}) => ({
        staffPins: {...staffPins, [orgId]: {pinHash, serverPinHash: staffPins[orgId]?.serverPinHash ?? null}},
      })),
    );
  };
}

/** Adopts a hash that changed on the server, as after an admin's reset, or else uploads one that changed here. */
export function reconcileStaffPin(
  {id, orgId}: KioskEvent,
  serverPinHash: string | null,
): KioskThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const staffPin = getState().kiosk.staffPins[orgId];
    if (serverPinHash && serverPinHash !== staffPin?.serverPinHash) {
      await dispatch(
        saveKioskState(({staffPins, failedAttemptCount}) => ({
          staffPins: {...staffPins, [orgId]: {pinHash: serverPinHash, serverPinHash}},
          failedAttemptCount: serverPinHash === staffPin?.pinHash ? failedAttemptCount : 0,
        })),
      );
    } else if (staffPin && staffPin.pinHash !== serverPinHash) {
      const {pinHash} = staffPin;
      await dispatch(sendRequest({route: checkInRoutes.setStaffPin, params: {id}, body: {pinHash}}));
      await dispatch(
        saveKioskState(({staffPins}) => ({
          staffPins: {...staffPins, [orgId]: {pinHash, ...staffPins[orgId], serverPinHash: pinHash}},
        })),
      );
    }
  };
}

export function enterKiosk({id, orgId}: KioskEvent): KioskThunk<Promise<void>> {
  return saveKioskState(({staffPins}) => {
    if (!staffPins[orgId]) {
      throw new Error(`enterKiosk was called without a staff PIN: orgId=${orgId}`);
    }
    return {activeEvent: {id, orgId}, failedAttemptCount: 0};
  });
}

/** The elapsed time is taken as an absolute value, so that a clock that is set back does not lock the staff out. */
export function getRemainingPinDelayMs({failedAttemptCount, lastFailureTimeMs}: KioskState): number {
  return Math.max(0, calculatePinDelayMs(failedAttemptCount) - Math.abs(Date.now() - lastFailureTimeMs));
}

/** Resolves with whether the kiosk was exited. */
export function exitKiosk(pin: string): KioskThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const {kiosk} = getState();
    if (getRemainingPinDelayMs(kiosk) > 0) {
      return false;
    }
    const isCorrect = await verifyStaffPin(
      pin,
      kiosk.staffPins[kiosk.activeEvent?.orgId ?? '']?.pinHash ?? '',
    );
    // The failure is stored before it is reported, so a restart cannot skip the delay.
    await dispatch(
      saveKioskState(({failedAttemptCount}) =>
        isCorrect
          ? {activeEvent: null, failedAttemptCount: 0}
          : {failedAttemptCount: failedAttemptCount + 1, lastFailureTimeMs: Date.now()},
      ),
    );
    return isCorrect;
  };
}
