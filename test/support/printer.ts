import type {Page} from '@playwright/test';

/** Call before loading the app. Returns an array that receives a PNG of each badge that the preview's printer prints. */
export async function collectPrintedBadges(page: Page) {
  const badges = [];
  await page.exposeFunction('recordBadge', dataUrl =>
    badges.push(Buffer.from(dataUrl.split(',')[1], 'base64')),
  );
  await page.addInitScript('addEventListener("badgeprint", event => recordBadge(event.detail))');
  return badges;
}
