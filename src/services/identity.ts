import type {AuthorizationGrant} from '../../domain/api/oauth';

export interface IdentityService {
  /** Runs an authorization code flow with PKCE against `authorizationUrl`. Returns null when the user cancels. */
  authorize(authorizationUrl: string): Promise<AuthorizationGrant | null>;
}
