import {LRUCache} from 'lru-cache';
import {MEGABYTE} from '../../../domain/limits';
import {canSignPasses, type WalletAdapters} from '../../adapters/wallet';
import type {AppContext} from '../../context';
import {areSecretsEqual, hashText} from '../../crypto';
import {HttpError, NotFoundError, requireFound} from '../../http/errors';
import {derivePassLinkToken} from '../tickets/passLinks';
import {loadPassArtwork} from './passArtwork';
import {buildPassDocument} from './passContent';
import {isPassVoided} from './passFields';
import {findPassSource, recordPassVersion, type PassSource, type PassVersion} from './passQueries';

const UNAVAILABLE_MESSAGE = 'Wallet passes aren’t available right now.';

/** A pass whose content is known and which is signed only if its archive is needed. */
export interface PreparedPass extends PassVersion {
  loadArchive(): Promise<Buffer>;
}

/** Keyed by content hash, so an entry is never stale. Parallel requests for one key share one signing. */
const archiveCache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  maxSize: 24 * MEGABYTE,
  sizeCalculation: archive => archive.length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleValue, {context: signArchive}) => signArchive(),
});

export function requireWallet({wallet}: AppContext): WalletAdapters {
  return requireFound(wallet, UNAVAILABLE_MESSAGE);
}

export async function preparePass(context: AppContext, source: PassSource): Promise<PreparedPass> {
  const {certificate, signer} = requireWallet(context);
  const now = context.clock.getCurrentTime();
  const artwork = await loadPassArtwork(context, source);
  const documentJson = JSON.stringify(buildPassDocument(context.config, certificate, source, artwork.colors));
  const contentHash = hashText(certificate.fingerprint + artwork.key + documentJson).toString('base64url');
  return {
    ...(await recordPassVersion(context.db, source, contentHash, now)),
    async loadArchive() {
      if (!canSignPasses(context.wallet, now)) {
        throw new HttpError(503, 'pass_certificate_expired', UNAVAILABLE_MESSAGE);
      }
      return archiveCache.forceFetch(contentHash, {
        context: () => signer.signPass({...artwork.images, 'pass.json': Buffer.from(documentJson)}),
      });
    },
  };
}

export async function prepareHeldPass(
  context: AppContext,
  ticketId: string,
  userId: string,
): Promise<PreparedPass> {
  const source = await findPassSource(context.db, ticketId);
  // Compared on the row that supplies the token, since a transfer can commit after the route's authorization.
  if (source?.holderUserId !== userId) {
    throw new NotFoundError();
  }
  return preparePass(context, source);
}

export async function prepareLinkedPass(
  context: AppContext,
  ticketId: string,
  token: string,
): Promise<PreparedPass> {
  const source = await findPassSource(context.db, ticketId);
  if (
    !source ||
    isPassVoided(source) ||
    !areSecretsEqual(token, derivePassLinkToken(context.config, source))
  ) {
    throw new NotFoundError(
      'This link no longer works. The ticket may have been transferred, cancelled or refunded.',
    );
  }
  return preparePass(context, source);
}
