import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useContext, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {fileRoutes} from '../../../domain/api/files';
import {buildRoutePath} from '../../../domain/api/route';
import {getErrorMessage} from '../../api/apiError';
import {uploadFile} from '../../api/fileTransfers';
import {colors, radii} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../services/context';
import type {ImageViewProps} from '../../services/views';
import {useAppDispatch} from '../../store/hooks';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Column, Row} from '../Layout';
import {ProgressBar} from '../ProgressBar';
import {RemoteImage} from '../RemoteImage';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {UploadListenerContext} from './uploadContext';

const PREVIEW_HEIGHT = 80;

/** Picks and uploads an image. The value is its file ID; `getFileId` gives that of a URL in a response. */
export function ImageField({
  value,
  onChange,
  error,
  aspectRatio = 1,
  fit,
  ...frameProps
}: FieldProps<string | null> & {aspectRatio?: number; fit?: ImageViewProps['fit']}) {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  const [progress, setProgress] = useState<number | null>(null);

  const upload = useAsyncAction(async () => {
    const file = await files.pickImage();
    if (file) {
      setProgress(0);
      const image = await dispatch(
        uploadFile(fileRoutes.uploadImage, {}, file, {onProgress: setProgress}),
      ).finally(() => setProgress(null));
      onChange(image.id);
    }
  }, 'inline');
  const isUploading = progress !== null;
  const reportUpload = useContext(UploadListenerContext);
  useEffect(() => {
    reportUpload?.(isUploading);
    return () => reportUpload?.(false);
  }, [reportUpload, isUploading]);

  return (
    <FieldFrame {...frameProps} error={upload.error ? getErrorMessage(upload.error) : error}>
      <Row>
        <Touchable
          aria-label={`Choose ${frameProps.label.toLowerCase()}`}
          onPress={upload.run}
          style={[styles.preview, {width: PREVIEW_HEIGHT * aspectRatio}]}>
          {value ? (
            <RemoteImage
              fit={fit}
              url={buildRoutePath(fileRoutes.getFile, {params: {id: value}})}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon icon={ImagePlus} size={26} color="textAccent" />
          )}
        </Touchable>
        <Column grow>
          {progress === null ? (
            <Row gap="xxs" wrap>
              <Button
                isCompact
                variant="secondary"
                label={value ? 'Replace' : 'Add a picture'}
                onPress={upload.run}
              />
              {value ? (
                <Button isCompact variant="dangerText" label="Remove" onPress={() => onChange(null)} />
              ) : null}
            </Row>
          ) : (
            <ProgressBar label="Uploading" fraction={progress} />
          )}
        </Column>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primarySurface,
  },
});
