import {randomUUID} from 'node:crypto';
import {checkInRoutes} from '../../../domain/api/checkIns';
import type {EventDetail} from '../../../domain/api/events';
import {addSeconds, HOUR_MS} from '../../../domain/time';
import type {SeedContext} from './seedContext';

const SCAN_METHODS = ['scan', 'scan', 'kiosk_scan', 'scan', 'search', 'kiosk_name'] as const;

/** Checks in the holders that `hasArrived` selects over the hour around the event's start, the first of them twice. */
async function seedArrivals(
  {logins: {staff}}: SeedContext,
  event: EventDetail,
  hasArrived: (holderName: string, index: number) => boolean,
): Promise<void> {
  const {items} = await staff.callRoute(checkInRoutes.listTicketChanges, {params: {id: event.id}});
  const tickets = items
    .sort((left, right) => left.holderName.localeCompare(right.holderName))
    .filter(({holderName, status}, index) => status === 'valid' && hasArrived(holderName, index));
  const openingTimeMs = Math.min(Date.parse(event.startsAt) - HOUR_MS / 2, Date.now() - HOUR_MS);
  const checkIns = [...tickets, ...tickets.slice(0, 1)].map((ticket, index) => ({
    id: randomUUID(),
    ticketId: ticket.id,
    // The inverse cosine makes arrivals peak in the middle of the period.
    at: addSeconds(
      openingTimeMs,
      (3000 * Math.acos(1 - (2 * index) / tickets.length)) / Math.PI,
    ).toISOString(),
    deviceId: 'seed',
    method: SCAN_METHODS[index % SCAN_METHODS.length],
  }));
  await staff.callRoute(checkInRoutes.mergeCheckIns, {body: {eventId: event.id, checkIns}});
}

export async function seedCheckIns(seed: SeedContext): Promise<void> {
  const attendeeName = seed.logins.attendee.user.name;
  const attendeeSurname = attendeeName.replace(/.* /, '');
  await seedArrivals(
    seed,
    seed.events.past,
    (holderName, index) => holderName === attendeeName || index % 5 > 0,
  );
  await seedArrivals(
    seed,
    seed.events.conference,
    (holderName, index) => !holderName.endsWith(attendeeSurname) && index % 3 === 1,
  );
}
