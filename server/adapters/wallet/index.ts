import {readFile} from 'node:fs/promises';
import type {Logger} from 'pino';
import {z} from 'zod';
import {DAY_MS} from '../../../domain/time';
import {ConfigurationError, readOptionalEnvironment} from '../../environment';
import {parsePassCertificate, type PassCertificate} from './passCertificate';
import {createPassSigner, type PassSigner} from './passSigner';
import {createPassUpdateNotifier, type PassUpdateNotifier} from './passUpdateNotifier';

const APPLE_PUSH_ORIGIN = 'https://api.push.apple.com';
const EXPIRY_WARNING_MS = 30 * DAY_MS;

export interface WalletAdapters {
  certificate: PassCertificate;
  signer: PassSigner;
  notifier: PassUpdateNotifier;
}

const environmentSchema = z.object({
  WALLET_PASS_TYPE_ID: z.string().startsWith('pass.'),
  WALLET_TEAM_ID: z.string(),
  WALLET_CERTIFICATE_FILE: z.string(),
  WALLET_KEY_FILE: z.string(),
  WALLET_KEY_PASSPHRASE: z.string().optional(),
  WALLET_WWDR_FILE: z.string(),
});

/** Returns null when passes are not configured. An expired certificate disables passes, not the server. */
export async function loadWalletAdapters(
  publicUrl: string,
  logger: Logger,
  now: Date,
): Promise<WalletAdapters | null> {
  const environment = readOptionalEnvironment(environmentSchema);
  if (!environment) {
    return null;
  }
  if (!publicUrl.startsWith('https:')) {
    throw new ConfigurationError(`wallet passes require an https PUBLIC_URL: publicUrl=${publicUrl}`);
  }
  const readVariableFile = (name: keyof typeof environment & `${string}_FILE`) =>
    readFile(environment[name]).catch((error: Error) => {
      throw new ConfigurationError(`cannot read ${name}: ${error.message}`);
    });
  const certificate = parsePassCertificate({
    passTypeIdentifier: environment.WALLET_PASS_TYPE_ID,
    teamIdentifier: environment.WALLET_TEAM_ID,
    certificate: await readVariableFile('WALLET_CERTIFICATE_FILE'),
    intermediateCertificate: await readVariableFile('WALLET_WWDR_FILE'),
    privateKey: await readVariableFile('WALLET_KEY_FILE'),
    passphrase: environment.WALLET_KEY_PASSPHRASE,
  });
  const {expiresAt} = certificate;
  if (expiresAt <= now) {
    logger.error(
      {expiresAt},
      'pass certificate expired: passes are disabled until WALLET_CERTIFICATE_FILE is renewed',
    );
  } else if (expiresAt.getTime() - now.getTime() < EXPIRY_WARNING_MS) {
    logger.warn({expiresAt}, 'pass certificate expires within 30 days: renew WALLET_CERTIFICATE_FILE');
  }
  return {
    certificate,
    signer: createPassSigner(certificate),
    notifier: createPassUpdateNotifier(certificate, {origin: APPLE_PUSH_ORIGIN}),
  };
}

export function canSignPasses(wallet: WalletAdapters | null, now: Date): wallet is WalletAdapters {
  return wallet !== null && wallet.certificate.expiresAt > now;
}

export async function closeWalletAdapters(wallet: WalletAdapters | null): Promise<void> {
  wallet?.notifier.close();
  await wallet?.signer.close();
}
