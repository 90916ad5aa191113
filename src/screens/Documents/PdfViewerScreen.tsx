import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import Share2 from 'lucide-react-native/icons/share-2';
import {useEffect, useEffectEvent, useState} from 'react';
import {downloadFile} from '../../api/fileTransfers';
import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {EmptyState, ErrorState, LoadingState} from '../../components/StateViews';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {ScreenParams, ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/context';
import type {LocalFile} from '../../services/files';
import {useAppDispatch} from '../../store/hooks';

function FileActions({file}: {file: LocalFile}) {
  const {files, pdf} = useServices();
  const saving = useAsyncAction(async () => (await pdf.saveFile(file)) && showToast('Saved'));
  const sharing = useAsyncAction(() => files.shareFile(file));
  return (
    <Row>
      <Button
        grow
        variant="secondary"
        icon={Download}
        label="Save"
        isLoading={saving.isRunning}
        onPress={saving.run}
      />
      <Button grow icon={Share2} label="Share" isLoading={sharing.isRunning} onPress={sharing.run} />
    </Row>
  );
}

function PdfPages({file}: {file: LocalFile}) {
  const {PdfView} = useServices().pdf;
  const [isUnreadable, setIsUnreadable] = useState(false);
  return isUnreadable ? (
    <EmptyState
      icon={FileX}
      title="We can’t show this file"
      message="Save or share it to open it in another app."
    />
  ) : (
    <PdfView uri={file.uri} onError={() => setIsUnreadable(true)} />
  );
}

function PdfDownload({title, path, fileName}: ScreenParams['PdfViewer']) {
  const dispatch = useAppDispatch();
  const [file, setFile] = useState<LocalFile>();
  const download = useAsyncAction(
    async () => setFile(await dispatch(downloadFile({path, responseType: 'application/pdf'}, {}, fileName))),
    'inline',
  );
  const startDownload = useEffectEvent(download.run);
  useEffect(() => {
    startDownload();
  }, []);
  const placeholder = download.error ? (
    <ErrorState error={download.error} onRetry={download.run} />
  ) : (
    <LoadingState />
  );
  return (
    <Screen title={title} layout="fill" width="wide" footer={file && <FileActions file={file} />}>
      {file ? <PdfPages file={file} /> : placeholder}
    </Screen>
  );
}

export function PdfViewerScreen({route: {params}}: ScreenProps<'PdfViewer'>) {
  return <PdfDownload key={params.path} {...params} />;
}
