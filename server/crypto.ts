import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';
import {CODE_ALPHABET} from '../domain/codes';
import type {ServerConfig} from './config';

type KeyConfig = Pick<ServerConfig, 'secretKey'>;

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(length: number, alphabet = CODE_ALPHABET): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function hashText(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}

/** Compares in constant time. */
export function areSecretsEqual(left: string, right: string): boolean {
  return timingSafeEqual(hashText(left), hashText(right));
}

/** A stable, unguessable 256-bit value for `subject`, in base64url. Values of different purposes are unrelated. */
export function deriveSecret(config: KeyConfig, purpose: string, subject = ''): string {
  return createHmac('sha256', config.secretKey).update(`${purpose}\0${subject}`).digest('base64url');
}

function deriveEncryptionKey(config: KeyConfig): Buffer {
  return Buffer.from(deriveSecret(config, 'encryption'), 'base64url');
}

/** AES-256-GCM; the result is nonce, ciphertext, tag. */
export function encryptText(config: KeyConfig, text: string): Buffer {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv('aes-256-gcm', deriveEncryptionKey(config), nonce);
  return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

export function decryptText(config: KeyConfig, encrypted: Buffer): string {
  const nonce = encrypted.subarray(0, NONCE_BYTE_COUNT);
  const decipher = createDecipheriv('aes-256-gcm', deriveEncryptionKey(config), nonce);
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTE_COUNT));
  const ciphertext = encrypted.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
