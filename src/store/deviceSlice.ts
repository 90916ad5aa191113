import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RecordFormat} from './recordStorage';

export interface DeviceState {
  /** True while the server's `/health` is unreachable. */
  isOffline: boolean;
  isForeground: boolean;
  /** Server time minus this phone's time, as last observed. */
  serverTimeOffsetMs: number;
}

export const SERVER_TIME_OFFSET_RECORD: RecordFormat<number> = {
  name: 'serverTimeOffset',
  kind: 'cache',
  version: 1,
};

const initialState: DeviceState = {isOffline: false, isForeground: true, serverTimeOffsetMs: 0};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    updateDeviceState(state, {payload}: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, payload);
    },
  },
});

export const {updateDeviceState} = deviceSlice.actions;

export function getServerTimeMs({device}: {device: DeviceState}): number {
  return Date.now() + device.serverTimeOffsetMs;
}
