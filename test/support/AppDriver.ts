import {readFile} from 'node:fs/promises';
import {expect, type Locator, type Page} from '@playwright/test';
import {serveBundleOffline} from './browser';

/** Operates the app in one browser page. Locators match only what is visible, since covered screens stay mounted. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly serverUrl: string,
    private readonly query = 'app',
  ) {}

  /** Loads the app, or follows a link in the running app. */
  async openLink(linkPath = '') {
    await this.page.goto(`${this.serverUrl}/app/?${this.query}#${linkPath}`);
  }

  /** Starts the app with the session of `client`, a result of `api.createUser`. */
  async signIn({token, user}, linkPath = '') {
    const authSession = encodeURIComponent(JSON.stringify({token, user}));
    await this.page.goto(`${this.serverUrl}/app/?${this.query}&authSession=${authSession}#${linkPath}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  getText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getButton(name, options = {}) {
    return this.page.getByRole('button', {name, exact: true, ...options});
  }

  getField(name) {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  getScanResult() {
    return this.page.getByRole('status', {name: 'Scan result'});
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  /** A tab of the tab bar or of a segmented control. */
  openTab(name) {
    return this.page.getByRole('tab', {name}).click();
  }

  chooseOption(name) {
    return this.page.getByRole('radio', {name}).last().click();
  }

  confirmDialog(name) {
    return this.page.getByRole('alertdialog').getByRole('button', {name, exact: true}).click();
  }

  /** `value` is `YYYY-MM-DDTHH:mm`, or `YYYY-MM-DD` for a date. */
  async pickDate(label, value) {
    await this.tapButton(new RegExp(`^${label}:`));
    await this.page.locator('.system-sheet input').fill(value);
    await this.page.locator('.system-sheet form button').click();
  }

  async pickFile(buttonName, file) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonName),
    ]);
    await fileChooser.setFiles(file);
  }

  /** Taps a button and returns the file that it downloads. */
  async downloadFile(buttonName) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapButton(buttonName)]);
    return {fileName: download.suggestedFilename(), content: await readFile(await download.path())};
  }

  /** Changes a setting of the dev panel, before or after the app has loaded. */
  async setPreviewSetting(name, value) {
    await this.page.context().addCookies([{name: `turnout_${name}`, value, url: this.serverUrl}]);
    await this.page.evaluate(() => window.dispatchEvent(new Event('previewsettingchange')));
  }

  /** Disconnects the phone. The app's bundle still loads, so the app can restart. */
  async disableNetwork() {
    await serveBundleOffline(this.page.context(), this.serverUrl);
    await this.page.context().setOffline(true);
  }

  /** The page inside the payment or sign-in sheet. */
  getWebSheet() {
    return this.page.frameLocator('iframe[name=web-sheet]');
  }

  async submitCard(outcome = 'succeed') {
    await this.setPreviewSetting('payment', outcome);
    await this.getWebSheet().getByRole('button', {name: /^Pay/}).click();
    await this.page.locator('iframe[name=web-sheet]').waitFor({state: 'detached'});
  }

  /** Makes the app refetch, as its return to the foreground does. */
  resumeApp() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** Repeats `resumeApp`, which fetches nothing while an earlier request for the same data is in flight. */
  resumeAppUntil(locator: Locator, state: 'visible' | 'hidden' = 'visible') {
    return expect(async () => {
      await this.resumeApp();
      await locator.waitFor({state, timeout: 2000});
    }).toPass({timeout: 20_000});
  }
}
