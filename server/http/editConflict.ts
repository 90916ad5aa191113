import {ConflictError} from './errors';

/** Throws 409 when an edit states a `baseVersion` other than `currentVersion`. `entityName` is shown to the user. */
export function assertCurrentVersion(
  baseVersion: number | undefined,
  currentVersion: number,
  entityName: string,
): void {
  if (baseVersion !== undefined && baseVersion !== currentVersion) {
    throw new ConflictError(
      'edit_conflict',
      `Someone else changed this ${entityName} while you were editing.`,
    );
  }
}
