import {useServices} from '../services/context';
import type {ImageViewProps} from '../services/views';

interface RemoteImageProps extends Pick<ImageViewProps, 'label' | 'style'> {
  /** A file URL from the API, relative to the server. */
  url: string;
  fit?: ImageViewProps['fit'];
}

export function RemoteImage({url, fit = 'cover', ...props}: RemoteImageProps) {
  const {ImageView, serverUrl} = useServices();
  return <ImageView {...props} uri={serverUrl + url} fit={fit} />;
}
