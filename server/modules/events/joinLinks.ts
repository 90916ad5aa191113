import {certificateRoutes} from '../../../domain/api/certificates';
import {buildRoutePath} from '../../../domain/api/route';
import type {ServerConfig} from '../../config';
import {deriveSecret} from '../../crypto';

export function signJoinLink(config: ServerConfig, eventId: string, userId: string): string {
  return deriveSecret(config, 'join link', `${eventId} ${userId}`);
}

/** A ticket holder's link to an online event, for use outside the app; following it records their attendance. */
export function buildPersonalJoinUrl(config: ServerConfig, eventId: string, userId: string): string {
  const query = {userId, signature: signJoinLink(config, eventId, userId)};
  return config.publicUrl + buildRoutePath(certificateRoutes.followJoinLink, {params: {id: eventId}, query});
}
