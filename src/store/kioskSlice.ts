import {createSlice, type PayloadAction, type ThunkDispatch, type UnknownAction} from '@reduxjs/toolkit';
import type {EventSummary} from '../../domain/api/events';
import type {AppThunk, CoreState, StoreDependencies} from './dependencies';

export const KIOSK_KEY = 'org.turnout.kiosk';

export type KioskEvent = Pick<EventSummary, 'id' | 'orgId'>;

interface StaffPin {
  pinHash: string;
  /** The hash that the server last had. It differs from `pinHash` until a new PIN is uploaded. */
  serverPinHash: string | null;
}

/** Mirrors the keychain entry under `KIOSK_KEY`. */
export interface KioskState {
  /** While set, the kiosk is the app's only screen. */
  activeEvent: KioskEvent | null;
  /** By organization ID. */
  staffPins: Record<string, StaffPin>;
  failedAttemptCount: number;
  /** In device time. */
  lastFailureTimeMs: number;
}

export type KioskThunk<Result = void> = AppThunk<Result, CoreState & {kiosk: KioskState}>;
export type KioskDispatch = ThunkDispatch<CoreState & {kiosk: KioskState}, StoreDependencies, UnknownAction>;

const initialState: KioskState = {
  activeEvent: null,
  staffPins: {},
  failedAttemptCount: 0,
  lastFailureTimeMs: 0,
};

export const kioskSlice = createSlice({
  name: 'kiosk',
  initialState,
  reducers: {setKioskState: (_state, {payload}: PayloadAction<KioskState>) => payload},
});

export const {setKioskState} = kioskSlice.actions;

export function selectIsKioskActive({kiosk}: {kiosk: KioskState}): boolean {
  return kiosk.activeEvent !== null;
}
