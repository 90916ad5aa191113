import {useLocalRecord} from '../../hooks/useLocalRecord';
import {LEAD_QUEUE_RECORD, type QueuedCapture} from '../../sync/leadQueue';

/** The queued captures of one scanned code: the scan itself and its notes. */
export interface QueuedScan extends Pick<QueuedCapture, 'id' | 'scannedAt' | 'ticket' | 'rejectionMessage'> {
  captureIds: string[];
  notes: string[];
}

export function useQueuedScans(sponsorId: string): QueuedScan[] {
  const scans = new Map<string, QueuedScan>();
  for (const capture of useLocalRecord(LEAD_QUEUE_RECORD) ?? []) {
    if (capture.sponsorId === sponsorId) {
      const key = JSON.stringify([capture.ticket, capture.rejectionMessage]);
      const scan: QueuedScan = scans.get(key) ?? {...capture, captureIds: [], notes: []};
      scans.set(key, {
        ...scan,
        captureIds: [...scan.captureIds, capture.id],
        notes: scan.notes.concat(capture.note || []),
      });
    }
  }
  return [...scans.values()].reverse();
}
