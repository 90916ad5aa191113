import {SCHEDULED_NOTIFICATIONS_KEY} from '../../dev/shared/previewSettings';

/** What the app has scheduled in the browser, soonest first. Each falls due by the page's clock. */
export function listScheduledNotifications({page}) {
  return page.evaluate(key => JSON.parse(localStorage.getItem(key) ?? '[]'), SCHEDULED_NOTIFICATIONS_KEY);
}

export function getNotificationBanner({page}, titlePrefix = '') {
  return page.getByRole('button', {name: `Notification: ${titlePrefix}`});
}
