import {notificationRoutes} from '../../../domain/api/notifications';
import {hashText} from '../../crypto';
import {buildSequencePage} from '../../db/pagination';
import {handleRoute} from '../../http/handler';
import {getPreferences, setEmailPreference, setSmsPreference} from './preferenceQueries';
import {listNotifications, markNotificationsRead} from './queries';

export const routes = [
  handleRoute(notificationRoutes.listNotifications, async ({context: {db}, user, query}) =>
    buildSequencePage(await listNotifications(db, user.id, query.cursor)),
  ),

  handleRoute(notificationRoutes.markNotificationsRead, ({context: {db, clock}, user, body}) =>
    markNotificationsRead(db, user.id, body.ids, clock.getCurrentTime()),
  ),

  handleRoute(notificationRoutes.openStream, ({context, user, response}) =>
    context.streams.openStream(user.id, response),
  ),

  handleRoute(notificationRoutes.getPreferences, ({context, user}) => getPreferences(context.db, user.id)),

  handleRoute(
    notificationRoutes.updatePreferences,
    async ({context: {db}, user, body: {allowsSms, organization}}) => {
      if (allowsSms !== undefined) {
        await setSmsPreference(db, user.id, allowsSms);
      }
      if (organization && user.email) {
        await setEmailPreference(db, organization.id, hashText(user.email), organization.allowsEmail);
      }
      return getPreferences(db, user.id);
    },
  ),
];
