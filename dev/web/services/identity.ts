import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {base64urlnopad} from '@scure/base';
import type {IdentityService} from '../../../src/services/identity';
import {OAUTH_RETURN_PATH} from '../../shared/previewSettings';
import {presentWebSheet} from './systemSheet';

export const browserIdentity: IdentityService = {
  async authorize(authorizationUrl) {
    const state = base64urlnopad.encode(randomBytes(16));
    const codeVerifier = base64urlnopad.encode(randomBytes(32));
    const request = new URLSearchParams({
      redirect_uri: location.origin + OAUTH_RETURN_PATH,
      state,
      code_challenge: base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier))),
      code_challenge_method: 'S256',
    });
    const returnUrl = await presentWebSheet('Sign in', `${authorizationUrl}?${request}`);
    const response = returnUrl ? Object.fromEntries(new URL(returnUrl).searchParams) : null;
    if (!response || response.error === 'access_denied') {
      return null;
    }
    if (!response.code || response.state !== state) {
      throw new Error(`authorization failed: error=${response.error}`);
    }
    return {authorizationCode: response.code, codeVerifier};
  },
};
