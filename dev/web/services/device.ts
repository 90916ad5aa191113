import {APP_LINK_PREFIX} from '../../../domain/appLinks';
import {showToast} from '../../../src/components/toast';
import type {
  ClipboardService,
  DisplayService,
  LinkService,
  SecureStorage,
} from '../../../src/services/device';

export const browserSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const browserClipboard: ClipboardService = {
  readText: () => navigator.clipboard.readText(),
  writeText: text => navigator.clipboard.writeText(text),
};

function setDocumentFlag(attributeName: string): () => void {
  document.documentElement.setAttribute(attributeName, '');
  return () => document.documentElement.removeAttribute(attributeName);
}

/** A page cannot set the brightness, so both requests are recorded as attributes of the document. */
export const browserDisplay: DisplayService = {
  maximizeBrightness: () => setDocumentFlag('data-full-brightness'),
  preventSleep: () => setDocumentFlag('data-sleep-prevented'),
  /** The browser's Back button stands for Android's. */
  blockBackNavigation() {
    const pushHistoryEntry = () => history.pushState(null, '');
    pushHistoryEntry();
    window.addEventListener('popstate', pushHistoryEntry);
    return () => window.removeEventListener('popstate', pushHistoryEntry);
  },
};

/** The URL's fragment carries a link path: `/app/#e/LIGHTS` stands for `turnout://e/LIGHTS`. */
export const browserLinks: LinkService = {
  subscribeToUrls(listener) {
    const consumeFragment = () => {
      const linkPath = location.hash.slice(1);
      if (linkPath) {
        history.replaceState(null, '', location.pathname + location.search);
        listener(APP_LINK_PREFIX + linkPath);
      }
    };
    consumeFragment();
    window.addEventListener('hashchange', consumeFragment);
    return () => window.removeEventListener('hashchange', consumeFragment);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied, ready to share');
  },
};
