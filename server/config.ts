import {z} from 'zod';
import {APP_LINK_PREFIX, OAUTH_REDIRECT_URL} from '../domain/appLinks';
import {DEFAULT_SMS_DAILY_QUOTA} from '../domain/sms';
import {readEnvironment, readOptionalEnvironment} from './environment';

export interface ServerConfig {
  /** The server's public origin, without a trailing slash. */
  publicUrl: string;
  /** Prefix that turns a link path, such as `e/LIGHTS`, into a URL that opens the app. */
  appLinkPrefix: string;
  /** The only URL to which sign-in with Apple or Google returns. */
  oauthRedirectUrl: string;
  secretKey: string;
  trustedProxyCount: number;
  termsUrl: string | null;
  privacyUrl: string | null;
  /** Where organizers write to arrange a paid plan. */
  operatorEmail: string | null;
  /** The app's store listings, offered by the pages that link into the app. */
  appStoreUrl?: string;
  playStoreUrl?: string;
  /** The SMS segments that one organization may send in a UTC day. */
  smsDailyQuota: number;
  /** Team ID and bundle ID, joined by a dot, of the iOS app that opens this server's links. */
  iosAppId?: string;
  androidApp?: {packageName: string; certificateFingerprints: string[]};
}

export function readServerConfig(): ServerConfig {
  const environment = readEnvironment(
    z.object({
      PUBLIC_URL: z.url(),
      SECRET_KEY: z.string().min(32),
      TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
      TERMS_URL: z.url().optional(),
      PRIVACY_URL: z.url().optional(),
      SMS_DAILY_QUOTA: z.coerce.number().pipe(z.int32().min(0)).default(DEFAULT_SMS_DAILY_QUOTA),
      OPERATOR_EMAIL: z.email().optional(),
      APP_STORE_URL: z.url().optional(),
      PLAY_STORE_URL: z.url().optional(),
      IOS_APP_ID: z
        .string()
        .regex(/^[A-Z0-9]{10}\.[\w.-]+$/)
        .optional(),
    }),
  );
  const android = readOptionalEnvironment(
    z.object({ANDROID_PACKAGE_NAME: z.string(), ANDROID_CERTIFICATE_FINGERPRINTS: z.string()}),
  );
  return {
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    appLinkPrefix: APP_LINK_PREFIX,
    oauthRedirectUrl: OAUTH_REDIRECT_URL,
    secretKey: environment.SECRET_KEY,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    termsUrl: environment.TERMS_URL ?? null,
    privacyUrl: environment.PRIVACY_URL ?? null,
    operatorEmail: environment.OPERATOR_EMAIL ?? null,
    appStoreUrl: environment.APP_STORE_URL,
    playStoreUrl: environment.PLAY_STORE_URL,
    smsDailyQuota: environment.SMS_DAILY_QUOTA,
    iosAppId: environment.IOS_APP_ID,
    androidApp: android
      ? {
          packageName: android.ANDROID_PACKAGE_NAME,
          certificateFingerprints: android.ANDROID_CERTIFICATE_FINGERPRINTS.split(/\s*,\s*/),
        }
      : undefined,
  };
}
