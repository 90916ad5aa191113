import {errorCodes, isErrorWithCode, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';
import {MAX_IMAGE_EDGE} from '../../domain/limits';
import {REQUEST_TIMEOUT_MS} from '../api/httpClient';
import type {FileService} from '../services/files';

const NO_VIEWER_ERROR_CODE = Platform.OS === 'ios' ? 'EINVAL' : 'ENOAPP';

function getCachePath(fileName: string): string {
  return `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
}

function convertPathToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

export const nativeFiles: FileService = {
  async pickImage() {
    // The compatible representation converts HEIC, which the server cannot decode, to JPEG.
    const {assets, errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      // The picker encodes at full quality, so a larger photo can exceed the upload limit.
      maxWidth: MAX_IMAGE_EDGE,
      maxHeight: MAX_IMAGE_EDGE,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`image picker failed: errorCode=${errorCode}`);
    }
    const asset = assets?.[0];
    return asset?.uri
      ? {
          uri: asset.uri,
          name: asset.fileName ?? 'image',
          mimeType: asset.type ?? 'image/jpeg',
          byteCount: asset.fileSize ?? null,
        }
      : null;
  },

  async pickDocument(type) {
    try {
      const [document] = await pick({type: type === 'pdf' ? types.pdf : types.allFiles});
      const name = document.name ?? 'document';
      const [copy] = await keepLocalCopy({
        files: [{uri: document.uri, fileName: name}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`document copy failed: ${copy.copyError}`);
      }
      return {
        uri: copy.localUri,
        name,
        mimeType: document.type ?? 'application/octet-stream',
        byteCount: document.size,
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async uploadFile({method, url, headers}, file, {onProgress, signal}) {
    const task = BlobUtil.fetch(method, url, {...headers, 'Content-Type': 'multipart/form-data'}, [
      {
        name: 'file',
        // The library writes the name into a quoted header parameter without escaping it.
        filename: file.name.replace(/["\\\r\n]/g, encodeURIComponent),
        type: file.mimeType,
        data: BlobUtil.wrap(convertUriToPath(file.uri)),
      },
    ]);
    task.uploadProgress({interval: 100}, (sentBytes, totalBytes) =>
      onProgress?.(Number(sentBytes) / Number(totalBytes)),
    );
    signal?.addEventListener('abort', () => task.cancel());
    const response = await task;
    return {status: response.info().status, bodyText: await response.text()};
  },

  async downloadFile({url, headers}, fileName) {
    const task = BlobUtil.config({path: getCachePath(fileName)}).fetch('GET', url, headers);
    // On Android the library's `timeout` covers only the connection of a download, never a read.
    const startIdleTimer = () => setTimeout(() => task.cancel(), REQUEST_TIMEOUT_MS);
    let idleTimer = startIdleTimer();
    task.progress(() => {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
    });
    const response = await task.finally(() => clearTimeout(idleTimer));
    const {status} = response.info();
    return status === 200
      ? {uri: convertPathToUri(response.path())}
      : {status, bodyText: await BlobUtil.fs.readFile(response.path(), 'utf8')};
  },

  async openFile({uri, mimeType}) {
    const path = convertUriToPath(uri);
    try {
      await (Platform.OS === 'ios'
        ? BlobUtil.ios.openDocument(path)
        : BlobUtil.android.actionViewIntent(path, mimeType));
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === NO_VIEWER_ERROR_CODE) {
        return false;
      }
      throw error;
    }
  },

  async shareFile({uri, mimeType}) {
    await Share.open({url: uri, type: mimeType, failOnCancel: false});
  },
};
