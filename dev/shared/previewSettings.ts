export const PREVIEW_BASE_PATH = '/app/';
export const OAUTH_RETURN_PATH = '/dev/oauth-return';
export const SCHEDULED_NOTIFICATIONS_KEY = 'scheduledNotifications';

/** Per-browser settings that the dev panel keeps in cookies. The first value is the default. */
export const PREVIEW_SETTINGS = {
  alarms: ['exact', 'inexact'],
  camera: ['panel', 'webcam', 'denied'],
  printer: ['ready', 'failing', 'off', 'denied'],
  network: ['online', 'slow', 'stalled', 'offline'],
  notifications: ['granted', 'undetermined', 'denied'],
  payment: ['succeed', 'decline', 'pending'],
  wallet: ['installed', 'missing'],
} as const;

export type PreviewSettingName = keyof typeof PREVIEW_SETTINGS;
export type PreviewSetting<Name extends PreviewSettingName> = (typeof PREVIEW_SETTINGS)[Name][number];

export function formatSettingCookie(name: PreviewSettingName, value: string): string {
  return `turnout_${name}=${value}`;
}

export function readPreviewSetting<Name extends PreviewSettingName>(
  cookies: string | undefined,
  name: Name,
): PreviewSetting<Name> {
  const values: readonly PreviewSetting<Name>[] = PREVIEW_SETTINGS[name];
  return (
    values.find(value => cookies?.split('; ').includes(formatSettingCookie(name, value))) ??
    PREVIEW_SETTINGS[name][0]
  );
}

export interface RecordedSms {
  id: number;
  to: string;
  body: string;
}

export interface ReceivedEmail {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
  attachments: {filename: string; base64: string}[];
}
