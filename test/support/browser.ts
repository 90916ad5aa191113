import {existsSync} from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map(
  name => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export const PHONE_CONTEXT_OPTIONS = {
  viewport: {width: 390, height: 844},
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  permissions: ['clipboard-read', 'clipboard-write'],
};

export function getLaunchOptions(extraArguments = []) {
  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? [...searchPaths, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return {executablePath, args: ['--disable-gpu', '--disable-quic', ...extraArguments]};
}

/** Serves the app's bundle from Node, as a phone has it installed, so that it loads in an offline context. */
export function serveBundleOffline(context, serverUrl) {
  return context.route(`${serverUrl}/app/**`, async route => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('Content-Type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
}
