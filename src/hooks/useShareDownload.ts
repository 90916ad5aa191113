import type {UrlArguments} from '../../domain/api/route';
import {downloadFile, type DownloadRoute} from '../api/fileTransfers';
import {useServices} from '../services/context';
import {useAppDispatch} from '../store/hooks';
import {useAsyncAction, type AsyncAction, type ErrorDisplay} from './useAsyncAction';

/** An action that downloads a file and opens the share sheet with it. */
export function useShareDownload(
  route: DownloadRoute,
  urlArguments: UrlArguments,
  fileName: string,
  errorDisplay?: ErrorDisplay,
): AsyncAction {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  return useAsyncAction(
    async () => files.shareFile(await dispatch(downloadFile(route, urlArguments, fileName))),
    errorDisplay,
  );
}
