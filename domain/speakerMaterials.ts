import type {SpeakerDetail, SpeakerSession} from './api/speakerPortal';
import {DAY_MS} from './time';

function listSessionsWithoutSlides({sessions}: SpeakerDetail): SpeakerSession[] {
  return sessions.filter(session => !session.isCancelled && !session.slidesUrl);
}

/** "bio", "slides" or "bio and slides"; empty when nothing is missing. */
export function describeMissingMaterials(speaker: SpeakerDetail): string {
  return [speaker.bio === '' && 'bio', listSessionsWithoutSlides(speaker).length > 0 && 'slides']
    .filter(Boolean)
    .join(' and ');
}

export function canRemindSpeaker(speaker: SpeakerDetail, currentTimeMs: number): boolean {
  const isReachable = speaker.email !== null || speaker.userId !== null;
  const wasRecentlyReminded =
    speaker.remindedAt !== null && currentTimeMs - Date.parse(speaker.remindedAt) < DAY_MS;
  return isReachable && !wasRecentlyReminded && describeMissingMaterials(speaker) !== '';
}
