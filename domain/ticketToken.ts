import {ed25519} from '@noble/curves/ed25519.js';
import {bytesToHex, concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import {base64urlnopad} from '@scure/base';

const FORMAT_VERSION = 1;
const PAYLOAD_BYTE_COUNT = 25;
/** 89 bytes in base64url; the last character carries four bits and two zero padding bits. */
const TOKEN_PATTERN = /^[\w-]{118}[AEIMQUYcgkosw048]$/;

interface TicketClaims {
  /** Six bytes, in hex, that identify the event's signing key. */
  keyId: string;
  ticketId: string;
  revision: number;
}

export interface ParsedTicketToken extends TicketClaims {
  payload: Uint8Array;
  signature: Uint8Array;
}

/** Encodes format version (1 byte), key ID (6), ticket ID (16), revision (2) and Ed25519 signature (64). */
export function encodeTicketToken(
  claims: TicketClaims,
  signPayload: (payload: Uint8Array) => Uint8Array,
): string {
  const revisionHex = claims.revision.toString(16).padStart(4, '0');
  const payload = concatBytes(
    Uint8Array.of(FORMAT_VERSION),
    hexToBytes(claims.keyId + claims.ticketId.replaceAll('-', '') + revisionHex),
  );
  return base64urlnopad.encode(concatBytes(payload, signPayload(payload)));
}

/** Returns null when `token` is not a ticket token. Does not verify the signature. */
export function parseTicketToken(token: string): ParsedTicketToken | null {
  const bytes = TOKEN_PATTERN.test(token) ? base64urlnopad.decode(token) : null;
  if (bytes?.[0] !== FORMAT_VERSION) {
    return null;
  }
  return {
    keyId: bytesToHex(bytes.subarray(1, 7)),
    ticketId: bytesToHex(bytes.subarray(7, 23)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    revision: parseInt(bytesToHex(bytes.subarray(23, PAYLOAD_BYTE_COUNT)), 16),
    payload: bytes.subarray(0, PAYLOAD_BYTE_COUNT),
    signature: bytes.subarray(PAYLOAD_BYTE_COUNT),
  };
}

/** `publicKey` is the event's raw 32-byte Ed25519 key. */
export function verifyTicketSignature(
  {signature, payload}: ParsedTicketToken,
  publicKey: Uint8Array,
): boolean {
  return ed25519.verify(signature, payload, publicKey, {zip215: false});
}

/** Builds the curve's lookup table, which the first verification would otherwise wait for. */
export function prepareSignatureVerification(): void {
  ed25519.Point.BASE.multiply(BigInt(2));
}
