import {useRef, useState} from 'react';
import {speakerPortalRoutes} from '../../../domain/api/speakerPortal';
import {baseApi} from '../../api/baseApi';
import {uploadFile} from '../../api/fileTransfers';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../services/context';
import {useAppDispatch} from '../../store/hooks';

/** Picks and uploads a PDF. `progress` is null while no upload runs. */
export function useSlidesUpload(params: {id: string; sessionId: string}) {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);

  const action = useAsyncAction(async () => {
    const file = await files.pickDocument('pdf');
    if (!file) {
      return;
    }
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    setProgress(0);
    try {
      await dispatch(
        uploadFile(speakerPortalRoutes.uploadSlides, {params}, file, {
          signal,
          onProgress: fraction => setProgress(current => (current === null ? null : fraction)),
        }),
      );
      showToast('Slides uploaded');
    } catch (error) {
      if (!signal.aborted) {
        // The upload continues when the user leaves the screen, where only a toast reaches them.
        showToast('The slides weren’t uploaded', {tone: 'danger'});
        throw error;
      }
    } finally {
      setProgress(null);
      dispatch(baseApi.util.invalidateTags(['Program']));
    }
  }, 'inline');

  return {
    progress,
    error: action.error,
    startUpload: action.run,
    cancelUpload: () => abortController.current?.abort(),
  };
}
