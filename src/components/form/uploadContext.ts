import {createContext} from 'react';

/** Tells a form whether its `ImageField` is uploading, during which a submission would omit the image. */
export const UploadListenerContext = createContext<((isUploading: boolean) => void) | null>(null);
