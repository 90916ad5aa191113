import {HOUR_MS} from '../../domain/time';
import type {AppThunk} from './dependencies';
import type {RecordFormat} from './recordStorage';

const PENDING_LINK_RECORD: RecordFormat<{linkPath: string; expiresAtMs: number}> = {
  name: 'pendingLink',
  kind: 'cache',
  version: 1,
};

/** The system can terminate the app while the user reads the sign-in email. */
export function storePendingLinkPath(linkPath: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {deviceStorage}) =>
    deviceStorage.writeRecord(PENDING_LINK_RECORD, {linkPath, expiresAtMs: Date.now() + HOUR_MS});
}

/** Returns the stored path while it is unexpired and `isSigningIn`, and otherwise removes it. */
export function restorePendingLinkPath(isSigningIn: boolean): AppThunk<Promise<string | undefined>> {
  return async (_dispatch, _getState, {deviceStorage}) => {
    const pendingLink = await deviceStorage.readRecord(PENDING_LINK_RECORD);
    if (pendingLink && (!isSigningIn || pendingLink.expiresAtMs < Date.now())) {
      await deviceStorage.removeRecord(PENDING_LINK_RECORD);
      return undefined;
    }
    return pendingLink?.linkPath;
  };
}
