import {useSyncExternalStore} from 'react';
import {readPreviewSetting, type PreviewSetting, type PreviewSettingName} from '../../shared/previewSettings';

function subscribeToSettings(listener: () => void): () => void {
  window.addEventListener('previewsettingchange', listener);
  return () => window.removeEventListener('previewsettingchange', listener);
}

export function usePreviewSetting<Name extends PreviewSettingName>(name: Name): PreviewSetting<Name> {
  return useSyncExternalStore(subscribeToSettings, () => readPreviewSetting(document.cookie, name));
}
