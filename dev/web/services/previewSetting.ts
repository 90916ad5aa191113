import {useSyncExternalStore} from 'react';
import {
  formatSettingCookie,
  readPreviewSetting,
  type PreviewSetting,
  type PreviewSettingName,
} from '../../shared/previewSettings';
import {getAppWindow} from '../shell/appFrame';

export function subscribeToSettings(listener: () => void): () => void {
  window.addEventListener('previewsettingchange', listener);
  return () => window.removeEventListener('previewsettingchange', listener);
}

export function usePreviewSetting<Name extends PreviewSettingName>(name: Name): PreviewSetting<Name> {
  return useSyncExternalStore(subscribeToSettings, () => readPreviewSetting(document.cookie, name));
}

/** Notifies both the dev panel and the app in its frame, whichever of them calls. */
export function writePreviewSetting(name: PreviewSettingName, value: string): void {
  document.cookie = `${formatSettingCookie(name, value)}; path=/`;
  for (const target of new Set([window, parent, getAppWindow()])) {
    target?.dispatchEvent(new Event('previewsettingchange'));
  }
}
