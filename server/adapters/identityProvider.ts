export interface AuthorizationRequest {
  redirectUri: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface ExternalIdentity {
  subject: string;
  /** Null unless the provider verified the address. */
  verifiedEmail: string | null;
  name: string | null;
  /** Set only when the provider requires revocation at account deletion. */
  refreshToken: string | null;
}

export interface IdentityProvider {
  buildAuthorizationUrl(request: AuthorizationRequest): string;
  exchangeCode(code: string, request: AuthorizationRequest): Promise<ExternalIdentity>;
  revokeToken(refreshToken: string): Promise<void>;
}
