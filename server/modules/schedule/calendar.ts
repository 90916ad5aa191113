import {buildRoutePath} from '../../../domain/api/route';
import {scheduleRoutes} from '../../../domain/api/schedule';
import type {AppContext} from '../../context';
import {decryptText, encryptText, generateToken, hashText} from '../../crypto';
import {requireFound} from '../../http/errors';
import {renderCalendar} from '../../templates/calendar';
import {getVisibleEvent} from '../events/service';
import {
  findSubscribedSchedule,
  findSubscription,
  insertSubscription,
  listCalendarEntries,
  type ScheduleKey,
} from './queries';

export async function exportSchedule(
  context: AppContext,
  key: ScheduleKey,
): Promise<{fileName: string; content: string}> {
  const {title} = await getVisibleEvent(context, key.eventId, key.userId);
  return {
    fileName: `${title} schedule.ics`,
    content: renderCalendar(await listCalendarEntries(context.db, key), context.clock.getCurrentTime()),
  };
}

export async function renderSubscribedCalendar(context: AppContext, token: string): Promise<string> {
  const {db, clock} = context;
  const key = requireFound(
    await findSubscribedSchedule(db, hashText(token)),
    'This calendar link is no longer active.',
  );
  const {title} = await getVisibleEvent(context, key.eventId, key.userId);
  return renderCalendar(await listCalendarEntries(db, key), clock.getCurrentTime(), title);
}

export async function getSubscription(
  {db, config}: AppContext,
  key: ScheduleKey,
): Promise<{url: string | null}> {
  const subscription = await findSubscription(db, key);
  const token = subscription && decryptText(config, subscription.encryptedToken);
  return {
    url: token
      ? config.publicUrl + buildRoutePath(scheduleRoutes.getSubscribedCalendar, {params: {token}})
      : null,
  };
}

export async function createSubscription(
  context: AppContext,
  key: ScheduleKey,
): Promise<{url: string | null}> {
  await getVisibleEvent(context, key.eventId, key.userId);
  const token = generateToken();
  await insertSubscription(context.db, {
    ...key,
    tokenHash: hashText(token),
    encryptedToken: encryptText(context.config, token),
  });
  return getSubscription(context, key);
}
