import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import type {AppContext} from '../../context';
import {getVisibleEvent} from '../events/service';

export interface Viewer {
  id: string | null;
  isOrganizer: boolean;
}

/** Sees every field, and has no bid or raffle entry. */
export const SYSTEM_VIEWER: Viewer = {id: null, isOrganizer: true};

/** Throws 404 when the event is not visible to `userId`. */
export async function getViewer(context: AppContext, eventId: string, userId: string): Promise<Viewer> {
  const {viewerRoles} = await getVisibleEvent(context, eventId, userId);
  return {id: userId, isOrganizer: hasAnyRole(viewerRoles, ORGANIZER_ROLES)};
}
