import type {ComponentType} from 'react';
import type {LocalFile} from './files';

export interface PdfViewProps {
  /** A file on the phone. */
  uri: string;
  onError(error: unknown): void;
}

export interface PdfService {
  /** Fills its parent with the document's scrolling pages. */
  PdfView: ComponentType<PdfViewProps>;
  /** Asks where to keep a copy of `file`. Returns false when the user cancels. */
  saveFile(file: LocalFile): Promise<boolean>;
}
