import axios from 'axios';
import {REQUEST_TIMEOUT_MS} from '../../../src/api/httpClient';
import type {FileService, PickedFile} from '../../../src/services/files';

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, byteCount: file.size}
          : null,
      );
    });
    input.click();
  });
}

export const browserFiles: FileService = {
  pickImage: () => pickFile('image/*'),
  pickDocument: type => pickFile(type === 'pdf' ? 'application/pdf' : ''),

  async uploadFile(request, file, {onProgress, signal}) {
    const form = new FormData();
    form.append('file', await (await fetch(file.uri)).blob(), file.name);
    const {status, data} = await axios.request<string>({
      ...request,
      data: form,
      signal,
      responseType: 'text',
      validateStatus: () => true,
      onUploadProgress: ({progress = 0}) => onProgress?.(progress),
    });
    return {status, bodyText: data};
  },

  async downloadFile({url, headers}) {
    const response = await fetch(url, {headers, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
    return response.ok
      ? {uri: URL.createObjectURL(await response.blob())}
      : {status: response.status, bodyText: await response.text()};
  },

  openFile: file => browserFiles.shareFile(file).then(() => true),

  shareFile: async ({uri, name}) =>
    Object.assign(document.createElement('a'), {href: uri, download: name}).click(),
};
