import type {CheckInMethod, ScannerConfig} from '../../../domain/api/checkIns';
import type {LocalTicket} from '../../../domain/checkIn/pendingItems';
import {formatCount, joinDetails} from '../../../domain/text';
import {formatDay, formatDuration, formatTime, MINUTE_MS} from '../../../domain/time';
import type {ScanResultCardProps} from '../../components/scanner/ScanResultCard';
import type {ScanTone} from '../../components/scanner/scanTones';
import type {CheckInState, ScanResult} from '../../sync/checkIn/CheckInStore';

export const RESULT_TONES: Record<ScanResult['kind'], ScanTone> = {
  admitted: 'success',
  duplicate: 'warning',
  badge: 'warning',
  void: 'danger',
  transferred: 'danger',
  other_event: 'danger',
  not_a_ticket: 'danger',
  unsaved: 'danger',
};

export const METHOD_LABELS: Record<CheckInMethod, string> = {
  scan: 'Scanned',
  search: 'From search',
  walk_in: 'Walk-in',
  kiosk_scan: 'Kiosk',
  kiosk_name: 'Kiosk, by name',
  online: 'Joined online',
};

export const UNSYNCED_TICKET_TITLE = 'New ticket';

export function getTierName({tierNames}: ScannerConfig, {tierId = ''}: LocalTicket): string {
  return tierNames[tierId] ?? '';
}

/** "6:12 PM", or "6:12 PM on Thu, Mar 11" on another day. */
export function formatScanTime(instant: string, timezone: string, currentTimeMs: number): string {
  const day = formatDay(instant, timezone);
  return formatTime(instant, timezone) + (day === formatDay(currentTimeMs, timezone) ? '' : ` on ${day}`);
}

/** Fills in a result that was decided from the token alone, once `currentTicket` has been synced. */
export function completeScanResult(result: ScanResult, currentTicket: LocalTicket | undefined): ScanResult {
  if (!result.ticket || result.ticket.code || !currentTicket?.code) {
    return result;
  }
  if (currentTicket.status === 'void' || currentTicket.revision > result.ticket.revision) {
    return {kind: currentTicket.status === 'void' ? 'void' : 'transferred', ticket: currentTicket};
  }
  return {kind: result.kind, ticket: currentTicket};
}

export function describeScanResult(
  {kind, ticket}: ScanResult,
  config: ScannerConfig,
  currentTimeMs: number,
): ScanResultCardProps {
  const tone = RESULT_TONES[kind];
  if (!ticket) {
    return kind === 'other_event'
      ? {
          tone,
          status: 'Do not admit',
          title: 'Other event',
          detail: `This ticket is not for ${config.event.title}.`,
        }
      : {
          tone,
          status: 'Do not admit',
          title: 'Not a ticket',
          detail: 'Ask for their ticket, or search by name.',
        };
  }
  const checkedInStatus =
    ticket.checkedInAt &&
    `Already checked in at ${formatScanTime(ticket.checkedInAt, config.event.timezone, currentTimeMs)}`;
  const {status, note} = {
    admitted: {status: 'Checked in', note: ticket.code ? '' : 'Valid. Details will follow.'},
    duplicate: {status: checkedInStatus ?? 'Already checked in', note: ''},
    badge: {
      status: checkedInStatus ?? 'Not checked in',
      note: checkedInStatus ? 'Badge' : 'This is a badge. Scan their ticket.',
    },
    void: {status: 'Void ticket', note: 'Cancelled or refunded'},
    transferred: {status: 'This ticket was transferred to', note: 'Only the new holder’s code works'},
    unsaved: {status: 'Scan not saved', note: 'Free up storage on this phone, then scan again.'},
  }[kind];
  return {
    tone,
    status,
    title: ticket.holderName ?? UNSYNCED_TICKET_TITLE,
    detail: joinDetails(getTierName(config, ticket), note),
  };
}

/** "Offline · 3 scans queued · Synced 4 min ago" */
export function describeSyncState(
  {queueSize, header}: CheckInState,
  isOffline: boolean,
  currentTimeMs: number,
): string {
  const ageMs = currentTimeMs - (header?.syncedAtMs ?? 0);
  return joinDetails(
    isOffline && 'Offline',
    queueSize > 0 && `${formatCount(queueSize, 'scan')} queued`,
    `Synced ${ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`}`,
  );
}
