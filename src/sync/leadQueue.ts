import {leadRoutes, type CapturedLead, type LeadCapture, type TicketReference} from '../../domain/api/leads';
import {isApiError} from '../api/apiError';
import {baseApi} from '../api/baseApi';
import {sendRequest} from '../api/sendRequest';
import {usePeriodicThunk} from '../hooks/usePeriodicThunk';
import {getCurrentUserStorage} from '../store/authThunks';
import type {AppThunk} from '../store/dependencies';
import {getServerTimeMs} from '../store/deviceSlice';
import {saveLocalRecord} from '../store/localRecordsSlice';
import {type RecordStorage, type RecordFormat} from '../store/recordStorage';
import {generateId} from '../utils/generateId';
import {SerialExecutor} from '../utils/SerialExecutor';

const FLUSH_INTERVAL_MS = 10_000;
/** Responses that a retry cannot change. */
const REJECTION_STATUSES = [403, 404, 409, 422];

export interface QueuedCapture extends LeadCapture {
  id: string;
  sponsorId: string;
  scannedAt: string;
  /** Set when the server rejected the capture, which then stays queued until the rep discards it. */
  rejectionMessage?: string;
}

export type CaptureOutcome =
  {kind: 'captured'; lead: CapturedLead} | {kind: 'queued'} | {kind: 'rejected'; message: string};

export const LEAD_QUEUE_RECORD: RecordFormat<QueuedCapture[]> = {name: 'leads', kind: 'queue', version: 1};

const queueExecutor = new SerialExecutor();
const uploadingIds = new Set<string>();

/** Writes nothing unless `storage` still belongs to the signed-in user. */
function updateQueue(
  storage: RecordStorage | undefined,
  transform: (captures: QueuedCapture[]) => QueuedCapture[],
): AppThunk<Promise<void>> {
  return dispatch =>
    queueExecutor.runTask(async () => {
      const captures = transform((await storage?.readRecord(LEAD_QUEUE_RECORD)) ?? []);
      if (storage === dispatch(getCurrentUserStorage())) {
        await dispatch(saveLocalRecord(LEAD_QUEUE_RECORD, captures.length > 0 ? captures : null));
      }
    });
}

/** Resolves once the capture is stored on the phone. */
export function enqueueCapture(
  sponsorId: string,
  ticket: TicketReference,
  note?: string,
): AppThunk<Promise<QueuedCapture>> {
  return async (dispatch, getState) => {
    const scannedAt = new Date(getServerTimeMs(getState())).toISOString();
    const capture = {id: generateId(), sponsorId, ticket, note, scannedAt};
    await dispatch(updateQueue(dispatch(getCurrentUserStorage()), captures => [...captures, capture]));
    return capture;
  };
}

export function discardCaptures(captureIds: readonly string[]): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      updateQueue(dispatch(getCurrentUserStorage()), captures =>
        captures.filter(({id}) => !captureIds.includes(id)),
      ),
    );
}

export function uploadCapture({id, sponsorId, ...body}: QueuedCapture): AppThunk<Promise<CaptureOutcome>> {
  return async dispatch => {
    const storage = dispatch(getCurrentUserStorage());
    uploadingIds.add(id);
    try {
      const {data} = await dispatch(
        sendRequest({route: leadRoutes.captureLead, params: {id: sponsorId}, body}),
      );
      await dispatch(discardCaptures([id]));
      return {kind: 'captured', lead: data as CapturedLead};
    } catch (error) {
      if (!isApiError(error) || !REJECTION_STATUSES.includes(error.status)) {
        return {kind: 'queued'};
      }
      const {message} = error;
      await dispatch(
        updateQueue(storage, captures =>
          captures.map(capture => (capture.id === id ? {...capture, rejectionMessage: message} : capture)),
        ),
      );
      return {kind: 'rejected', message};
    } finally {
      uploadingIds.delete(id);
    }
  };
}

/** Uploads captures in order, and stops at the first that must be retried or that another caller is uploading. */
function flushLeadQueue(): AppThunk<Promise<void>> {
  return async dispatch => {
    const storage = dispatch(getCurrentUserStorage());
    const captures = (await storage?.readRecord(LEAD_QUEUE_RECORD)) ?? [];
    let hasUploaded = false;
    for (const capture of captures.filter(({rejectionMessage}) => !rejectionMessage)) {
      if (
        uploadingIds.size > 0 ||
        storage !== dispatch(getCurrentUserStorage()) ||
        (await dispatch(uploadCapture(capture))).kind === 'queued'
      ) {
        break;
      }
      hasUploaded = true;
    }
    if (hasUploaded) {
      dispatch(baseApi.util.invalidateTags(['Sponsor']));
    }
  };
}

export function useLeadSync(): void {
  usePeriodicThunk(flushLeadQueue, FLUSH_INTERVAL_MS);
}
