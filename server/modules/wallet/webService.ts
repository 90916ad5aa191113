import type {ChangedPasses} from '../../../domain/api/wallet';
import type {AppContext} from '../../context';
import {areSecretsEqual} from '../../crypto';
import {requireFound, UnauthenticatedError, ValidationError} from '../../http/errors';
import {consumeRateLimit} from '../../http/rateLimit';
import {deriveAuthenticationToken} from './passContent';
import {preparePass, requireWallet, type PreparedPass} from './passes';
import {findIssuedPass, findPassSource} from './passQueries';
import {
  insertRegistration,
  listChangedRegistrations,
  scheduleSignal,
  waitForPendingUpdates,
  type RegistrationKey,
} from './registrationQueries';

const MAX_DEVICE_IDENTIFIER_LENGTH = 128;
const REGISTRATION_RATE_LIMIT = {requestCount: 30, windowSeconds: 24 * 60 * 60};
const SNAPSHOT_PATTERN = /^\d+:\d+:[\d,]*$/;

function isOwnPassType(context: AppContext, passTypeIdentifier: string): boolean {
  return passTypeIdentifier === requireWallet(context).certificate.passTypeIdentifier;
}

export function authenticatePassRequest(
  context: AppContext,
  {passTypeIdentifier, serialNumber}: {passTypeIdentifier: string; serialNumber: string},
  authorization = '',
): void {
  const expected = `ApplePass ${deriveAuthenticationToken(context.config, serialNumber)}`;
  if (!isOwnPassType(context, passTypeIdentifier) || !areSecretsEqual(authorization, expected)) {
    throw new UnauthenticatedError('This pass isn’t recognized.');
  }
}

export async function prepareIssuedPass(context: AppContext, serialNumber: string): Promise<PreparedPass> {
  const {id, revision} = requireFound(await findIssuedPass(context.db, serialNumber));
  return preparePass(context, requireFound(await findPassSource(context.db, id, revision)));
}

/** Returns false when the device was already registered for the pass. */
export async function registerDevice(
  context: AppContext,
  {deviceIdentifier, serialNumber}: RegistrationKey,
  pushToken: string,
): Promise<boolean> {
  const {db, clock} = context;
  if (deviceIdentifier.length > MAX_DEVICE_IDENTIFIER_LENGTH) {
    throw new ValidationError({deviceIdentifier: `Use at most ${MAX_DEVICE_IDENTIFIER_LENGTH} characters.`});
  }
  await consumeRateLimit(context, `wallet registration ${serialNumber}`, REGISTRATION_RATE_LIMIT);
  const ticket = requireFound(await findIssuedPass(db, serialNumber));
  const isNew = await insertRegistration(db, ticket.id, {deviceIdentifier, serialNumber, pushToken});
  // The file that the device added may predate a change whose trigger ran before this registration existed.
  await waitForPendingUpdates(db, ticket.id);
  if ((await prepareIssuedPass(context, serialNumber)).version > 1) {
    await scheduleSignal(db, {deviceIdentifier, serialNumber}, clock.getCurrentTime());
  }
  return isNew;
}

/** A `tag` that is absent or of another format lists every pass of the device. */
export async function listChangedPasses(
  context: AppContext,
  {deviceIdentifier, passTypeIdentifier}: {deviceIdentifier: string; passTypeIdentifier: string},
  tag = '',
): Promise<ChangedPasses> {
  return isOwnPassType(context, passTypeIdentifier)
    ? listChangedRegistrations(context.db, deviceIdentifier, SNAPSHOT_PATTERN.test(tag) ? tag : null)
    : {serialNumbers: [], lastUpdated: tag};
}
