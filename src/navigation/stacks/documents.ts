import {PdfViewerScreen} from '../../screens/Documents/PdfViewerScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    /** `path` is relative to the server: a file URL from a response, or the result of `buildRoutePath`. */
    PdfViewer: {title: string; path: string; fileName: string};
  }
}

export const documentScreens = [defineScreen('PdfViewer', PdfViewerScreen)];
