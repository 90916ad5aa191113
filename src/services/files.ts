export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile extends LocalFile {
  byteCount: number | null;
}

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

export interface UploadOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

interface TransferResponse {
  status: number;
  bodyText: string;
}

/** A picker returns null when the user cancels. A transfer rejects only when no response arrives. */
export interface FileService {
  pickImage(): Promise<PickedFile | null>;
  pickDocument(type: 'pdf' | 'any'): Promise<PickedFile | null>;
  /** Sends `file` as the multipart part `file`. */
  uploadFile(
    request: TransferRequest & {method: 'POST' | 'PUT'},
    file: PickedFile,
    options: UploadOptions,
  ): Promise<TransferResponse>;
  /** Returns the URI of a temporary copy on success, else the error response. */
  downloadFile(request: TransferRequest, fileName: string): Promise<{uri: string} | TransferResponse>;
  /** Hands `file` to the app that opens its type. Returns false when the phone has none. */
  openFile(file: LocalFile): Promise<boolean>;
  shareFile(file: LocalFile): Promise<void>;
}
