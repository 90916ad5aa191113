import {authorize} from 'react-native-app-auth';
import {OAUTH_REDIRECT_URL} from '../../domain/appLinks';
import type {IdentityService} from '../services/identity';

/**
 * AppAuth reports a closed browser as general error -3 on iOS. Android reports "User cancelled flow", or
 * "Data intent is null" when the app's launcher icon closes the browser.
 */
const CANCELLATION_PATTERN = /access_denied|error -3|cancel|data intent is null/i;

export const nativeIdentity: IdentityService = {
  async authorize(authorizationUrl) {
    try {
      const {authorizationCode, codeVerifier = ''} = await authorize({
        clientId: 'turnout',
        redirectUrl: OAUTH_REDIRECT_URL,
        scopes: ['email'],
        // The library requires a token endpoint, but does not call it when the exchange is skipped.
        serviceConfiguration: {authorizationEndpoint: authorizationUrl, tokenEndpoint: authorizationUrl},
        skipCodeExchange: true,
        usePKCE: true,
        useNonce: false,
      });
      return {authorizationCode, codeVerifier};
    } catch (error) {
      const {code, message} = error as Error & {code?: string};
      if (CANCELLATION_PATTERN.test(`${code} ${message}`)) {
        return null;
      }
      throw error;
    }
  },
};
