import {createPrivateKey, generateKeyPairSync, randomBytes, sign} from 'node:crypto';
import {encodeTicketToken} from '../../../domain/ticketToken';
import type {AppContext} from '../../context';
import {decryptText, encryptText} from '../../crypto';
import {getSigningKey, insertSigningKey} from './queries';

type TicketSigner = (ticketId: string, revision: number) => string;

export async function createSigningKey({db, config}: AppContext, eventId: string): Promise<void> {
  const {publicKey, privateKey} = generateKeyPairSync('ed25519', {
    publicKeyEncoding: {type: 'spki', format: 'der'},
    privateKeyEncoding: {type: 'pkcs8', format: 'der'},
  });
  // Both DER encodings end with the raw 32-byte key.
  await insertSigningKey(db, {
    eventId,
    keyId: randomBytes(6),
    publicKey: publicKey.subarray(-32),
    encryptedPrivateKey: encryptText(config, privateKey.subarray(-32).toString('base64url')),
  });
}

/** Returns a function that makes QR tokens with the event's Ed25519 key. */
export async function loadTicketSigner({db, config}: AppContext, eventId: string): Promise<TicketSigner> {
  const {keyId, publicKey, encryptedPrivateKey} = await getSigningKey(db, eventId);
  const privateKey = createPrivateKey({
    format: 'jwk',
    key: {
      kty: 'OKP',
      crv: 'Ed25519',
      x: publicKey.toString('base64url'),
      d: decryptText(config, encryptedPrivateKey),
    },
  });
  return (ticketId, revision) =>
    encodeTicketToken({keyId: keyId.toString('hex'), ticketId, revision}, payload =>
      sign(null, payload, privateKey),
    );
}
