import type {ImageStyle, StyleProp} from 'react-native';

export interface ImageViewProps {
  uri: string;
  fit: 'cover' | 'contain';
  /** Omitted for a decorative image. */
  label?: string;
  style: StyleProp<ImageStyle>;
}

/** Mounted only while open. Values are wall-clock times, `YYYY-MM-DDTHH:mm`, in no time zone. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
