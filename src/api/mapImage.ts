import type {StoredImage} from '../../domain/api/files';
import {SERVER_TIME_HEADER} from '../../domain/api/system';
import {useLocalRecord} from '../hooks/useLocalRecord';
import {useServices} from '../services/context';
import {getCurrentUserStorage} from '../store/authThunks';
import type {AppThunk} from '../store/dependencies';
import {saveLocalRecord} from '../store/localRecordsSlice';
import type {RecordFormat} from '../store/recordStorage';

const DOWNLOAD_TIMEOUT_MS = 50_000;

/** Data URIs by `<event ID>/<file ID>`. An image cache would not do: the system may empty it at any time. */
const MAP_IMAGE_RECORD: RecordFormat<string> = {name: 'mapImage', kind: 'cache', version: 1};

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Downloads `mapImage` unless it is stored, and removes the event's earlier floor plans. */
export function storeMapImage(
  eventId: string,
  mapImage: StoredImage | null | undefined,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {httpClient}) => {
    const userStorage = dispatch(getCurrentUserStorage());
    const storedIds = (await userStorage?.listRecordIds(MAP_IMAGE_RECORD)) ?? [];
    const recordId = `${eventId}/${mapImage?.id}`;
    if (mapImage && !storedIds.includes(recordId)) {
      const {status, headers, data} = await httpClient.get<Blob>(mapImage.url, {
        responseType: 'blob',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      if (status !== 200 || !headers[SERVER_TIME_HEADER]) {
        throw new Error(`map image download failed: status=${status} eventId=${eventId}`);
      }
      const dataUri = await readAsDataUri(data);
      if (userStorage === dispatch(getCurrentUserStorage())) {
        await dispatch(saveLocalRecord(MAP_IMAGE_RECORD, dataUri, recordId));
      }
    }
    for (const staleId of storedIds.filter(id => id.startsWith(eventId) && id !== recordId)) {
      await dispatch(saveLocalRecord(MAP_IMAGE_RECORD, null, staleId));
    }
  };
}

/** The stored copy of `mapImage`, else its URL; undefined while storage is being read. */
export function useMapImageUri(eventId: string, mapImage: StoredImage): string | undefined {
  const {serverUrl} = useServices();
  const dataUri = useLocalRecord(MAP_IMAGE_RECORD, `${eventId}/${mapImage.id}`);
  return dataUri === null ? serverUrl + mapImage.url : dataUri;
}
