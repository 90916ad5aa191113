import {scheduleRoutes} from '../../../domain/api/schedule';
import {sendDownload} from '../../http/download';
import {handleRoute} from '../../http/handler';
import {getVisibleEvent} from '../events/service';
import {createSubscription, exportSchedule, getSubscription, renderSubscribedCalendar} from './calendar';
import {deleteSubscription, listScheduleItems} from './queries';
import {changeScheduleItem, syncSchedule} from './service';

export const routes = [
  handleRoute(scheduleRoutes.addScheduleItem, ({context, user, params}) =>
    changeScheduleItem(context, user.id, {...params, isRemoved: false}),
  ),

  handleRoute(scheduleRoutes.removeScheduleItem, ({context, user, params}) =>
    changeScheduleItem(context, user.id, {...params, isRemoved: true}),
  ),

  handleRoute(scheduleRoutes.listScheduleItems, async ({context, user, params}) => {
    const event = await getVisibleEvent(context, params.id, user.id);
    const items = await listScheduleItems(context.db, user.id);
    return {items: items.filter(item => item.eventId === event.id && !item.isRemoved)};
  }),

  handleRoute(scheduleRoutes.syncSchedule, ({context, user, body}) =>
    syncSchedule(context, user.id, body.changes),
  ),

  handleRoute(scheduleRoutes.exportSchedule, async ({context, user, params, response}) => {
    const {fileName, content} = await exportSchedule(context, {userId: user.id, eventId: params.id});
    sendDownload(response, fileName, content);
  }),

  handleRoute(scheduleRoutes.getCalendarSubscription, ({context, user, params}) =>
    getSubscription(context, {userId: user.id, eventId: params.id}),
  ),

  handleRoute(scheduleRoutes.createCalendarSubscription, ({context, user, params}) =>
    createSubscription(context, {userId: user.id, eventId: params.id}),
  ),

  handleRoute(scheduleRoutes.revokeCalendarSubscription, ({context, user, params}) =>
    deleteSubscription(context.db, {userId: user.id, eventId: params.id}),
  ),

  handleRoute(scheduleRoutes.getSubscribedCalendar, async ({context, params, response}) => {
    const content = await renderSubscribedCalendar(context, params.token);
    response.type('ics').send(content);
  }),
];
