export const APP_LINK_PREFIX = 'turnout://';

/** A scheme of its own, because Android hands every URL of this scheme to the sign-in library. */
export const OAUTH_REDIRECT_URL = 'org.turnout.auth://callback';

/** The link path that closes the payment sheet. */
export const PAYMENT_RETURN_PATH = 'payment-return';

/** Extracts the link path, such as `e/LIGHTS`, from an app URL, a universal link or an `/open` link. */
export function parseLinkPath(url: string): string {
  const path = url.replace(APP_LINK_PREFIX, '').replace(/^https?:\/\/[^/]+\//, '');
  return /^open\?path=([^&]*)/.exec(path)?.[1]?.replace(/%2F/gi, '/') ?? path;
}
