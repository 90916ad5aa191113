import type {ScannerConfig} from '../../../domain/api/checkIns';
import {joinDetails} from '../../../domain/text';
import type {ScanResult} from '../../sync/checkIn/CheckInStore';
import {formatScanTime, getTierName} from '../CheckIn/describeScan';

const STAFF_REFERRAL = 'Please see a member of our team.';

const REFUSALS = {
  badge: {title: 'That’s a name badge', message: 'Please scan your ticket, or find your name.'},
  void: {title: 'This ticket was cancelled', message: STAFF_REFERRAL},
  transferred: {title: 'This ticket was transferred', message: STAFF_REFERRAL},
  other_event: {
    title: 'This ticket is for another event',
    message: 'Please check that you have the right ticket open.',
  },
  not_a_ticket: {
    title: 'That isn’t a ticket',
    message: 'Please scan the QR code on your ticket, or find your name.',
  },
  unsaved: {title: 'We couldn’t check you in', message: STAFF_REFERRAL},
};

export function describeKioskResult(
  {kind, ticket}: ScanResult,
  config: ScannerConfig,
  currentTimeMs: number,
): {title: string; message: string} {
  const nameSuffix = ticket?.holderName ? `, ${ticket.holderName}` : '';
  if (kind === 'admitted') {
    return {
      title: `Welcome${nameSuffix}!`,
      message: `${joinDetails('You’re checked in', getTierName(config, ticket))}\nWe’re so glad you’re here.`,
    };
  }
  if (kind === 'duplicate' || (kind === 'badge' && ticket.checkedInAt)) {
    return {
      title: `Welcome back${nameSuffix}`,
      message: `Already checked in at ${formatScanTime(ticket.checkedInAt ?? '', config.event.timezone, currentTimeMs)}`,
    };
  }
  return REFUSALS[kind];
}
