import type {TicketStatus} from './api/tickets';

export const CERTIFICATE_LOCK_MESSAGES = {
  survey_required: 'Submit the survey to unlock your certificate.',
  check_in_required: 'This ticket wasn’t checked in. If you attended, ask the organizer to check you in.',
  check_in_and_survey_required:
    'This ticket isn’t checked in, and the survey isn’t submitted. A certificate needs both.',
};

/** Returns what is missing for a certificate, or null when it is available. */
export function getCertificateLockReason(
  ticketStatus: TicketStatus,
  hasResponded: boolean,
): keyof typeof CERTIFICATE_LOCK_MESSAGES | null {
  if (ticketStatus === 'checked_in') {
    return hasResponded ? null : 'survey_required';
  }
  return hasResponded ? 'check_in_required' : 'check_in_and_survey_required';
}
