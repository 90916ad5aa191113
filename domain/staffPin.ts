import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {z} from 'zod';
import {MINUTE_MS} from './time';

/** Bounded by Hermes, which has no JIT. The delay after failed attempts is what protects so short a secret. */
const PBKDF2_ITERATION_COUNT = 2000;
const UNDELAYED_ATTEMPT_COUNT = 3;
const INITIAL_DELAY_MS = 15_000;
const MAX_DELAY_MS = 15 * MINUTE_MS;

export const MAX_STAFF_PIN_LENGTH = 6;
export const STAFF_PIN_HASH_PATTERN = /^pbkdf2-sha256\$[\w-]{16,64}\$[0-9a-f]{64}$/;

export const staffPinSchema = z.string().regex(/^\d{4,6}$/, 'Use 4 to 6 digits.');

export const staffPinFormSchema = z
  .object({pin: staffPinSchema, repeatedPin: z.string()})
  .refine(({pin, repeatedPin}) => pin === repeatedPin, {
    path: ['repeatedPin'],
    error: 'The PINs don’t match.',
  });

export async function hashStaffPin(pin: string, salt: string): Promise<string> {
  const digest = await pbkdf2Async(sha256, pin, salt, {c: PBKDF2_ITERATION_COUNT, dkLen: 32});
  return ['pbkdf2-sha256', salt, bytesToHex(digest)].join('$');
}

export async function verifyStaffPin(pin: string, pinHash: string): Promise<boolean> {
  return (await hashStaffPin(pin, pinHash.split('$')[1] ?? '')) === pinHash;
}

/** 15 seconds after the third failure, doubling with each further one up to 15 minutes. */
export function calculatePinDelayMs(failedAttemptCount: number): number {
  const exponent = failedAttemptCount - UNDELAYED_ATTEMPT_COUNT;
  return exponent < 0 ? 0 : Math.min(INITIAL_DELAY_MS * 2 ** exponent, MAX_DELAY_MS);
}
