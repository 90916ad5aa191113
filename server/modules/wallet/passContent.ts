import {z} from 'zod';
import type {EventKind} from '../../../domain/api/events';
import {buildPassSerialNumber, WALLET_SERVICE_PATH} from '../../../domain/api/wallet';
import {formatTicketCode} from '../../../domain/codes';
import {passDocumentSchema, type PassDocument} from '../../../domain/passDocument';
import type {PassIdentifiers} from '../../adapters/wallet/passCertificate';
import type {ServerConfig} from '../../config';
import {deriveSecret} from '../../crypto';
import type {PassColors} from './passColors';
import {buildDateRelevance, formatExpirationDate, formatPassDate} from './passDates';
import {buildPassFields, isPassVoided} from './passFields';
import type {PassSource} from './passQueries';

const EVENT_TYPES: Record<EventKind, NonNullable<PassDocument['semantics']>['eventType']> = {
  conference: 'PKEventTypeConference',
  gala: 'PKEventTypeSocialGathering',
  meeting: 'PKEventTypeGeneric',
  webinar: 'PKEventTypeWorkshop',
  fundraiser: 'PKEventTypeSocialGathering',
};

export function deriveAuthenticationToken(config: ServerConfig, serialNumber: string): string {
  return deriveSecret(config, 'pass-authentication', serialNumber);
}

/** The barcode, and everything that makes the phone suggest the pass. A voided pass has none of it. */
function buildAdmissionProperties(source: PassSource): Partial<PassDocument> {
  const {title, latitude, longitude, timezone} = source;
  const venueLocation = latitude !== null && longitude !== null ? {latitude, longitude} : undefined;
  return {
    barcodes: [
      {
        format: 'PKBarcodeFormatQR',
        message: source.qrToken,
        messageEncoding: 'iso-8859-1',
        altText: formatTicketCode(source.code),
      },
    ],
    ...buildDateRelevance(source),
    locations: venueLocation && [{...venueLocation, relevantText: `Your ticket for ${title}`}],
    semantics: {
      eventName: title,
      eventType: EVENT_TYPES[source.kind],
      eventStartDate: formatPassDate(source.startsAt, timezone),
      eventEndDate: formatPassDate(source.endsAt, timezone),
      venueName: source.venue || undefined,
      venueLocation,
      attendeeName: source.holderName || undefined,
      admissionLevel: source.tierName,
    },
  };
}

/** The signing library accepts documents that iOS refuses, and drops invalid fields without an error. */
export function validatePassDocument(document: PassDocument): PassDocument {
  const {error} = passDocumentSchema.safeParse(document);
  if (error) {
    throw new Error(`invalid pass document: serialNumber=${document.serialNumber} ${z.prettifyError(error)}`);
  }
  return document;
}

export function buildPassDocument(
  config: ServerConfig,
  {passTypeIdentifier, teamIdentifier}: PassIdentifiers,
  source: PassSource,
  colors: PassColors,
): PassDocument {
  const serialNumber = buildPassSerialNumber(source);
  const voided = isPassVoided(source);
  return validatePassDocument({
    formatVersion: 1,
    passTypeIdentifier,
    teamIdentifier,
    serialNumber,
    organizationName: source.organizationName,
    description: `Ticket for ${source.title}`,
    logoText: source.organizationName,
    ...colors,
    groupingIdentifier: source.orderId,
    sharingProhibited: true,
    webServiceURL: config.publicUrl + WALLET_SERVICE_PATH,
    authenticationToken: deriveAuthenticationToken(config, serialNumber),
    voided,
    expirationDate: formatExpirationDate(source),
    ...(!voided && buildAdmissionProperties(source)),
    eventTicket: buildPassFields(source, config),
  });
}
