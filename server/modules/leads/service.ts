import {randomUUID} from 'node:crypto';
import type {
  CapturedLead,
  Lead,
  LeadCapture,
  LeadNoteUpdate,
  TicketReference,
} from '../../../domain/api/leads';
import type {RateLimitRule} from '../../../domain/api/route';
import {hashTicketToken} from '../../../domain/leads';
import {normalizeSearchText, splitSearchTerms} from '../../../domain/text';
import {parseTicketToken} from '../../../domain/ticketToken';
import type {AppContext} from '../../context';
import {areSecretsEqual} from '../../crypto';
import {mapConstraintErrors, type Database} from '../../db/query';
import {ConflictError, ForbiddenError, requireFound, ValidationError} from '../../http/errors';
import {consumeRateLimit} from '../../http/rateLimit';
import {getLeadSharing} from '../leadSharing/queries';
import {authorizeRep} from '../sponsors/service';
import {
  findLead,
  findScannedTicket,
  getScanningEntitlement,
  replaceLeadNote,
  upsertLead,
  type ScannedTicket,
} from './queries';

/** Counted per sponsor and before the lookup, so that neither more reps nor a correct guess bypasses it. */
const CODE_LOOKUP_RATE_LIMIT: RateLimitRule = {requestCount: 300, windowSeconds: 15 * 60};

class LeadNotSharedError extends ConflictError {
  constructor() {
    super('lead_not_shared', 'This guest doesn’t share their details with sponsors.');
  }
}

/** Unknown, forged, void and superseded references all get the same error. */
async function resolveTicket(
  db: Database,
  eventId: string,
  reference: TicketReference,
): Promise<ScannedTicket> {
  const ticket = await findScannedTicket(db, eventId, reference);
  const token = ticket && parseTicketToken(ticket.qrToken);
  if (!token || ('tokenHash' in reference && !areSecretsEqual(reference.tokenHash, hashTicketToken(token)))) {
    throw new ConflictError('invalid_ticket', 'This isn’t a current ticket for this event.');
  }
  return ticket;
}

/** Of several tickets in one account, the holder's own carry the account's name or, failing that, its given name. */
function isGuestTicket({holderName, accountName, heldTicketNames}: ScannedTicket): boolean {
  const names = heldTicketNames.map(normalizeSearchText);
  const [givenName = ''] = splitSearchTerms(accountName ?? '');
  const ownName =
    names.find(name => name === normalizeSearchText(accountName ?? '')) ??
    names.find(name => !givenName || splitSearchTerms(name).includes(givenName));
  return normalizeSearchText(holderName) !== ownName;
}

export async function captureLead(
  context: AppContext,
  sponsorId: string,
  repUserId: string,
  {ticket: reference, note = '', scannedAt}: LeadCapture,
): Promise<CapturedLead> {
  const {db, clock} = context;
  const sponsorMembershipId = await authorizeRep(db, sponsorId, repUserId);
  const {eventId, leadScanning} = await getScanningEntitlement(db, sponsorId);
  if (!leadScanning) {
    throw new ForbiddenError('Your package doesn’t include lead scanning.');
  }
  if ('code' in reference) {
    await consumeRateLimit(context, `lead code ${sponsorId}`, CODE_LOOKUP_RATE_LIMIT);
  }
  const ticket = await resolveTicket(db, eventId, reference);
  const {holderUserId} = ticket;
  // A ticket without an account has no holder who could have received the notice.
  if (!holderUserId || !(await getLeadSharing(db, eventId, holderUserId)).isSharing) {
    throw new LeadNotSharedError();
  }
  const newId = randomUUID();
  const now = clock.getCurrentTime();
  const {id} = await mapConstraintErrors(
    upsertLead(db, {
      id: newId,
      sponsorId,
      sponsorMembershipId,
      ticketId: ticket.id,
      holderUserId,
      personId: isGuestTicket(ticket) ? ticket.id : holderUserId,
      name: ticket.holderName,
      note,
      createdAt: scannedAt && new Date(scannedAt) < now ? new Date(scannedAt) : now,
    }),
    {
      leads_holder: () => new LeadNotSharedError(),
      leads_note_length: () =>
        new ValidationError({note: 'This lead’s notes are full. Shorten them under Leads.'}),
    },
  );
  const lead = await findLead(db, sponsorId, id);
  if (!lead) {
    throw new LeadNotSharedError();
  }
  return {...lead, isNew: id === newId};
}

export async function updateLeadNote(
  db: Database,
  sponsorId: string,
  leadId: string,
  update: LeadNoteUpdate,
): Promise<Lead> {
  await replaceLeadNote(db, sponsorId, leadId, update);
  const lead = requireFound(await findLead(db, sponsorId, leadId), 'This lead is no longer on your list.');
  if (lead.note !== update.note) {
    throw new ConflictError('edit_conflict', 'A colleague just changed this note.');
  }
  return lead;
}
