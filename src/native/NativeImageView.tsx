import {Image} from 'expo-image';
import type {ImageViewProps} from '../services/views';

export function NativeImageView({uri, fit, label, style}: ImageViewProps) {
  return (
    <Image
      source={{uri}}
      recyclingKey={uri}
      contentFit={fit}
      cachePolicy="memory-disk"
      accessible={Boolean(label)}
      alt={label}
      style={style}
    />
  );
}
