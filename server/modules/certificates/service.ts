import {certificateRoutes} from '../../../domain/api/certificates';
import {buildRoutePath} from '../../../domain/api/route';
import {CERTIFICATE_LOCK_MESSAGES, getCertificateLockReason} from '../../../domain/certificates';
import type {AppContext} from '../../context';
import {generateCode} from '../../crypto';
import {ConflictError, requireFound} from '../../http/errors';
import {loadLetterhead} from '../organizations/letterhead';
import {findParticipation, getSurveyDefinition} from '../surveys/queries';
import {renderCertificatePdf} from './certificatePdf';
import {upsertCertificate} from './queries';

const CERTIFICATE_CODE_LENGTH = 16;

/** Throws 409 with what is missing while the certificate is locked. */
export async function issueCertificate(
  context: AppContext,
  eventId: string,
  ticketId: string,
  userId: string,
): Promise<Buffer> {
  const {db, config} = context;
  const {event, viewerTickets, viewerHasResponded} = requireFound(
    await findParticipation(db, eventId, userId),
  );
  const ticket = viewerTickets.find(({id}) => id === ticketId);
  if (!ticket) {
    throw new ConflictError('ticket_void', 'This ticket is void, so it has no certificate.');
  }
  const lockReason = getCertificateLockReason(ticket.status, viewerHasResponded);
  if (lockReason) {
    throw new ConflictError(lockReason, CERTIFICATE_LOCK_MESSAGES[lockReason]);
  }
  const {holderName} = ticket;
  const {creditHours} = await getSurveyDefinition(db, eventId);
  const {code} = await upsertCertificate(db, {
    ticketId,
    userId,
    holderName,
    code: generateCode(CERTIFICATE_CODE_LENGTH),
  });
  const verificationPath = buildRoutePath(certificateRoutes.getCertificatePage, {
    params: {code: code.replace(/.{4}(?=.)/g, '$&-')},
  });
  return renderCertificatePdf(
    {code, holderName, event, creditHours},
    await loadLetterhead(context, event.orgId),
    config.publicUrl + verificationPath,
  );
}
